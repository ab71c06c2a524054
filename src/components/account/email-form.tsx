import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import * as z from 'zod';

import { AppText } from '@/components/ui/app-text';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { TextField } from '@/components/ui/text-field';
import { emailSchema } from '@/domain/credentials';
import { useIsOffline } from '@/hooks/use-connection';
import { hasStatus } from '@/services/api/api-error';
import type { SessionState } from '@/services/session';
import { getTextFieldProps } from '@/utils/form-fields';
import { closeScreen } from '@/utils/navigation';

import { PasswordField } from './password-field';
import { RequestFailureBanner } from './request-failure-banner';
import { useCodeRequest, useSignIn } from './use-sign-in';

const CODE_INTRODUCTIONS: Record<SessionState['status'], string> = {
  signedOut: 'We’ll e-mail you a six-digit code. If you’re new, it creates your account.',
  expired: 'Your session has ended. We’ll e-mail you a six-digit code to sign in again.',
  signedIn: 'Setting a password needs a new code. We’ll e-mail you one.',
};

const codeRequestSchema = z.object({ email: emailSchema, password: z.string() });
const passwordSignInSchema = codeRequestSchema.extend({
  password: z.string().min(1, 'Enter your password.'),
});

interface EmailFormProps {
  defaultEmail: string;
  sessionStatus: SessionState['status'];
  onResendDelay: (seconds: number) => void;
  onEnterCode: (email: string) => void;
}

/** Asks for the address, then either sends a code or signs in with a password. */
export function EmailForm({
  defaultEmail,
  sessionStatus,
  onResendDelay,
  onEnterCode,
}: EmailFormProps): ReactNode {
  const isOffline = useIsOffline();
  const [usesPassword, setUsesPassword] = useState(false);
  const [failure, setFailure] = useState<Error | null>(null);
  const codeRequest = useCodeRequest(onResendDelay);
  const signInRequest = useSignIn();
  const { control, handleSubmit, setError, setFocus } = useForm({
    defaultValues: { email: defaultEmail, password: '' },
    resolver: zodResolver(usesPassword ? passwordSignInSchema : codeRequestSchema),
  });
  const isBusy = codeRequest.isPending || signInRequest.isPending;
  const isEmailFixed = sessionStatus === 'signedIn';

  function showError(error: Error): void {
    if (hasStatus(error, 401)) {
      setError('password', { message: 'The e-mail address or password is wrong.' });
    } else if (hasStatus(error, 422) && error.fieldErrors.email) {
      setError('email', { message: error.fieldErrors.email });
    } else {
      setFailure(error);
    }
  }

  function submitForm(): void {
    if (isBusy) return;
    setFailure(null);
    void handleSubmit(({ email, password }) => {
      if (usesPassword) {
        signInRequest.mutate({ email, password }, { onSuccess: closeScreen, onError: showError });
      } else {
        codeRequest.mutate(email, { onSuccess: () => onEnterCode(email), onError: showError });
      }
    })();
  }

  return (
    <>
      <AppText color="secondaryText">
        {usesPassword
          ? 'If you have no password, or have forgotten it, use a code.'
          : CODE_INTRODUCTIONS[sessionStatus]}
      </AppText>
      {failure && <RequestFailureBanner error={failure} onRetry={submitForm} />}
      {isOffline && !failure && (
        <Banner tone="warning" icon="offline" message="You’re offline. Connect to sign in." />
      )}
      <Controller
        control={control}
        name="email"
        render={(controller) => (
          <TextField
            {...getTextFieldProps(controller)}
            label="E-mail address"
            placeholder="name@example.com"
            autoCapitalize="none"
            autoComplete="email"
            autoCorrect={false}
            autoFocus={!isEmailFixed}
            inputMode="email"
            readOnly={isEmailFixed}
            returnKeyType={usesPassword ? 'next' : 'send'}
            submitBehavior="submit"
            textContentType={usesPassword ? 'username' : 'emailAddress'}
            onSubmitEditing={usesPassword ? () => setFocus('password') : submitForm}
          />
        )}
      />
      {usesPassword && (
        <Controller
          control={control}
          name="password"
          render={(controller) => (
            <PasswordField
              {...getTextFieldProps(controller)}
              label="Password"
              autoComplete="current-password"
              returnKeyType="go"
              onSubmitEditing={submitForm}
            />
          )}
        />
      )}
      <Button
        variant="primary"
        label={usesPassword ? 'Sign in' : 'Send code'}
        isBusy={isBusy}
        onPress={submitForm}
      />
      {!usesPassword && hasStatus(failure, 429) && (
        <Button
          label="I already have a code"
          onPress={() => void handleSubmit(({ email }) => onEnterCode(email))()}
        />
      )}
      {!isEmailFixed && (
        <Button
          variant="link"
          label={usesPassword ? 'Use a code instead' : 'Use a password instead'}
          disabled={isBusy}
          onPress={() => {
            setFailure(null);
            setUsesPassword(!usesPassword);
          }}
        />
      )}
    </>
  );
}
