import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { MessageCard } from '@/components/ui/message-card';
import { Screen } from '@/components/ui/screen';

import { openSignIn } from './open-sign-in';

/** Replaces a pushed screen that needs an account. */
export function SignInPrompt({ message }: { message: string }): ReactNode {
  return (
    <Screen kind="pushed">
      <MessageCard icon="account" title="You’re not signed in" message={message}>
        <Button variant="primary" label="Sign in" onPress={openSignIn} />
      </MessageCard>
    </Screen>
  );
}
