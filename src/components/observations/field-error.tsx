import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/app-text';

/** The error of a control that is not a text field. */
export function FieldError({ message }: { message?: string }): ReactNode {
  if (!message) return null;
  return (
    <AppText role="alert" aria-live="polite" variant="secondary" color="errorText">
      {message}
    </AppText>
  );
}
