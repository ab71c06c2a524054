import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { TextField } from '@/components/ui/text-field';
import { TYPOGRAPHY } from '@/constants/theme';
import { CODE_LENGTH, extractCode, formatWaitTime } from '@/domain/credentials';
import { hasStatus } from '@/services/api/api-error';
import { closeScreen } from '@/utils/navigation';

import { RequestFailureBanner } from './request-failure-banner';
import { useCodeRequest, useSignIn } from './use-sign-in';

interface CodeFormProps {
  email: string;
  resendSeconds: number;
  onResendDelay: (seconds: number) => void;
  onChangeEmail?: () => void;
}

/** Signs in as soon as the last digit is typed, pasted or filled in. */
export function CodeForm({
  email,
  resendSeconds,
  onResendDelay,
  onChangeEmail,
}: CodeFormProps): ReactNode {
  const [code, setCode] = useState('');
  const codeRequest = useCodeRequest(onResendDelay);
  const signInRequest = useSignIn();
  const isCodeWrong = hasStatus(signInRequest.error, 401);

  function submitCode(completeCode: string): void {
    codeRequest.reset();
    signInRequest.mutate({ email, code: completeCode }, { onSuccess: closeScreen });
  }

  function changeCode(text: string): void {
    const nextCode = extractCode(text);
    // A repeat of the same code would use up one of its five attempts.
    if (nextCode === code || signInRequest.isPending) return;
    setCode(nextCode);
    signInRequest.reset();
    if (nextCode.length === CODE_LENGTH) submitCode(nextCode);
  }

  function resendCode(): void {
    signInRequest.reset();
    codeRequest.mutate(email, { onSuccess: () => setCode('') });
  }

  return (
    <>
      <AppText color="secondaryText">
        We sent it to <AppText variant="bodyStrong">{email}</AppText>. It is valid for 10 minutes.
      </AppText>
      {signInRequest.error && !isCodeWrong && (
        <RequestFailureBanner error={signInRequest.error} onRetry={() => submitCode(code)} />
      )}
      {codeRequest.error && <RequestFailureBanner error={codeRequest.error} onRetry={resendCode} />}
      {codeRequest.isSuccess && (
        <Banner tone="info" icon="mail" message="A new code is on its way." />
      )}
      <TextField
        label="Six-digit code"
        value={code}
        error={isCodeWrong ? 'That code is wrong or has expired.' : undefined}
        autoComplete="one-time-code"
        autoFocus
        inputMode="numeric"
        selectTextOnFocus
        style={styles.code}
        onChangeText={changeCode}
      />
      <Button
        variant="primary"
        label="Continue"
        disabled={code.length < CODE_LENGTH}
        isBusy={signInRequest.isPending}
        onPress={() => submitCode(code)}
      />
      <View>
        {resendSeconds > 0 ? (
          <AppText variant="secondary" color="secondaryText" style={styles.countdown}>
            Send a new code in {formatWaitTime(resendSeconds)}
          </AppText>
        ) : (
          <Button
            variant="link"
            label="Send a new code"
            disabled={signInRequest.isPending}
            isBusy={codeRequest.isPending}
            onPress={resendCode}
          />
        )}
        {onChangeEmail && (
          <Button
            variant="link"
            label="Use another address"
            disabled={signInRequest.isPending}
            onPress={onChangeEmail}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  code: {
    fontSize: TYPOGRAPHY.largeValue.fontSize,
    fontVariant: ['tabular-nums'],
    fontWeight: '600',
    letterSpacing: 8,
    textAlign: 'center',
  },
  countdown: { fontVariant: ['tabular-nums'], paddingVertical: 12, textAlign: 'center' },
});
