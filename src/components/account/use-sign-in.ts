import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { CODE_INTERVAL_SECONDS } from '@/domain/credentials';
import { useServices } from '@/hooks/use-services';
import { signIn } from '@/services/account';
import { requestCode, type Credentials } from '@/services/api/account-api';
import { hasStatus } from '@/services/api/api-error';

export function useSignIn(): UseMutationResult<void, Error, Credentials> {
  const services = useServices();
  return useMutation({ mutationFn: (credentials) => signIn(services, credentials), gcTime: 0 });
}

/** Sends a code to an address, and reports how long the server will refuse to send another. */
export function useCodeRequest(
  onResendDelay: (seconds: number) => void,
): UseMutationResult<void, Error, string> {
  const { api } = useServices();
  return useMutation({
    mutationFn: (email) => requestCode(api, email),
    onSuccess: () => onResendDelay(CODE_INTERVAL_SECONDS),
    onError: (error) => {
      if (hasStatus(error, 429)) onResendDelay(error.retryAfterSeconds ?? CODE_INTERVAL_SECONDS);
    },
  });
}
