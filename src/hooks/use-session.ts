import type { SessionState } from '@/services/session';

import { useServices, useStore } from './use-services';

export function useSession(): SessionState {
  return useStore(useServices().session);
}
