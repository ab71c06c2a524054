import { showTab } from '@/utils/navigation';

import { useServices } from './use-services';

/** The returned function shows Home from its top, where the status card is. */
export function useShowForecast(): () => void {
  const { isHomeScrollResetPending } = useServices();
  return () => {
    isHomeScrollResetPending.updateState(() => true);
    showTab('/');
  };
}
