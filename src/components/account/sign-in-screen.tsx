import { useState, type ReactNode } from 'react';

import { Screen, SheetHeader } from '@/components/ui/screen';
import { useCountdown } from '@/hooks/use-countdown';
import { useServices } from '@/hooks/use-services';

import { CodeForm } from './code-form';
import { EmailForm } from './email-form';

/** A signed-in user opens this sheet only to confirm their identity before setting a password. */
export function SignInScreen(): ReactNode {
  const [initialSession] = useState(useServices().session.getState);
  const [email, setEmail] = useState(initialSession.user?.email ?? '');
  const [isEnteringCode, setIsEnteringCode] = useState(false);
  const { remainingSeconds, startCountdown } = useCountdown();
  const isConfirming = initialSession.status === 'signedIn';
  const emailTitle = isConfirming ? 'Confirm it’s you' : 'Sign in';

  return (
    <Screen kind="sheet">
      <SheetHeader title={isEnteringCode ? 'Enter the code' : emailTitle} />
      {isEnteringCode ? (
        <CodeForm
          email={email}
          resendSeconds={remainingSeconds}
          onResendDelay={startCountdown}
          onChangeEmail={isConfirming ? undefined : () => setIsEnteringCode(false)}
        />
      ) : (
        <EmailForm
          defaultEmail={email}
          sessionStatus={initialSession.status}
          onResendDelay={startCountdown}
          onEnterCode={(codeEmail) => {
            setEmail(codeEmail);
            setIsEnteringCode(true);
          }}
        />
      )}
    </Screen>
  );
}
