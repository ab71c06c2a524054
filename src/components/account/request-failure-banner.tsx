import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/banner';
import { formatWaitTime } from '@/domain/credentials';
import { ApiError, describeError, hasStatus } from '@/services/api/api-error';

interface RequestFailureBannerProps {
  error: unknown;
  /** A sentence that says what did not happen. */
  consequence?: string;
  onRetry: () => void;
}

/** Says why a call failed, and offers a retry unless the server has named a time to wait. */
export function RequestFailureBanner({
  error,
  consequence = '',
  onRetry,
}: RequestFailureBannerProps): ReactNode {
  const waitSeconds = hasStatus(error, 429) ? error.retryAfterSeconds : null;
  if (waitSeconds !== null) {
    const reason = `Too many attempts. Try again in ${formatWaitTime(waitSeconds)}.`;
    return <Banner tone="warning" icon="clock" message={`${consequence} ${reason}`.trim()} />;
  }
  return (
    <Banner
      tone="error"
      icon={error instanceof ApiError && error.kind === 'network' ? 'offline' : 'error'}
      message={`${consequence} ${describeError(error)}`.trim()}
      action={{ label: 'Retry', onPress: onRetry }}
    />
  );
}
