import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import * as z from 'zod';

import { AppText } from '@/components/ui/app-text';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { MessageCard } from '@/components/ui/message-card';
import { Screen } from '@/components/ui/screen';
import { MIN_PASSWORD_LENGTH, newPasswordSchema } from '@/domain/credentials';
import { useServices } from '@/hooks/use-services';
import { useSession } from '@/hooks/use-session';
import { setPassword } from '@/services/account';
import { hasStatus } from '@/services/api/api-error';
import { getTextFieldProps } from '@/utils/form-fields';
import { closeScreen } from '@/utils/navigation';

import { openSignIn } from './open-sign-in';
import { PasswordField } from './password-field';
import { RequestFailureBanner } from './request-failure-banner';
import { SignInPrompt } from './sign-in-prompt';

const formSchema = z.object({ password: newPasswordSchema });

export function SetPasswordScreen(): ReactNode {
  const services = useServices();
  const { user, token } = useSession();
  const [failure, setFailure] = useState<Error | null>(null);
  const { control, handleSubmit, setError } = useForm({
    defaultValues: { password: '' },
    resolver: zodResolver(formSchema),
  });
  const { mutate, variables, isPending, isSuccess } = useMutation({
    mutationFn: (request: { password: string; token: string }) => setPassword(services, request),
    gcTime: 0,
  });

  function handleError(error: Error): void {
    if (hasStatus(error, 401) || hasStatus(error, 403)) openSignIn();
    else if (hasStatus(error, 422)) setError('password', { message: error.fieldErrors.password });
    else setFailure(error);
  }

  function submitForm(): void {
    if (isPending) return;
    setFailure(null);
    void handleSubmit(({ password }) => {
      if (token === null) openSignIn();
      else mutate({ password, token }, { onError: handleError });
    })();
  }

  if (!user) return <SignInPrompt message="Sign in to set a password." />;
  if (isSuccess) {
    return (
      <Screen kind="pushed">
        <MessageCard
          icon="check"
          title="Password saved"
          message="Your other devices have been signed out."
        >
          <Button variant="primary" label="Done" onPress={closeScreen} />
        </MessageCard>
      </Screen>
    );
  }

  const hasNewSession = variables !== undefined && token !== null && token !== variables.token;
  return (
    <Screen kind="pushed">
      <AppText color="secondaryText">
        With a password, <AppText variant="bodyStrong">{user.email}</AppText> can sign in without a
        code. Saving it signs out your other devices.
      </AppText>
      {failure && <RequestFailureBanner error={failure} onRetry={submitForm} />}
      {hasNewSession && (
        <Banner tone="info" icon="check" message="Confirmed. Now save your password." />
      )}
      <Controller
        control={control}
        name="password"
        render={(controller) => (
          <PasswordField
            {...getTextFieldProps(controller)}
            label="New password"
            hint={`At least ${MIN_PASSWORD_LENGTH} characters.`}
            autoComplete="new-password"
            autoFocus
            returnKeyType="done"
            onSubmitEditing={submitForm}
          />
        )}
      />
      <Button variant="primary" label="Save password" isBusy={isPending} onPress={submitForm} />
    </Screen>
  );
}
