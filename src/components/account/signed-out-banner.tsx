import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/banner';

import { openSignIn } from './open-sign-in';

export function SignedOutBanner({ onDismiss }: { onDismiss?: () => void }): ReactNode {
  return (
    <Banner
      tone="info"
      icon="account"
      message="You were signed out"
      action={{ label: 'Sign in', onPress: openSignIn }}
      onDismiss={onDismiss}
    />
  );
}
