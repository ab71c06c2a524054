import type { Settings } from '@/domain/settings';

import { useServices, useStore } from './use-services';

export function useSettings(): Settings {
  return useStore(useServices().settings);
}

/** The change applies at once. SaveFailureBanner reports a failed write. */
export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  const { settings } = useServices();
  return (changes) => void settings.updateState((state) => ({ ...state, ...changes }));
}
