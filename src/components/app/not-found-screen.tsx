import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { MessageCard } from '@/components/ui/message-card';
import { Screen } from '@/components/ui/screen';

export function NotFoundScreen(): ReactNode {
  return (
    <Screen kind="pushed">
      <MessageCard
        icon="search"
        title="This page doesn’t exist"
        message="The link may be old or mistyped."
      >
        <Button
          variant="primary"
          label="Go to the forecast"
          onPress={() => router.dismissTo('/')}
        />
      </MessageCard>
    </Screen>
  );
}
