import type { ReactNode } from 'react';

import { useAnnouncement } from '@/hooks/use-announcement';

import { AppText } from './app-text';

export function FieldError({ message }: { message?: string }): ReactNode {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <AppText role="alert" variant="secondary" color="errorText">
      {message}
    </AppText>
  );
}
