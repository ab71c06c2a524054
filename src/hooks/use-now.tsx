import { createContext, useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { AppState } from 'react-native';

import { MINUTE_MS } from '@/constants/time';

import { useRequiredContext } from './use-services';

const NowContext = createContext<number | null>(null);

export function NowProvider({ children }: PropsWithChildren): ReactNode {
  const [nowMs, setNowMs] = useState(() => Date.now());

  useEffect(() => {
    const updateNow = (): void => setNowMs(Date.now());
    const timer = setTimeout(updateNow, MINUTE_MS - (nowMs % MINUTE_MS));
    const subscription = AppState.addEventListener('change', updateNow);
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [nowMs]);

  return <NowContext value={nowMs}>{children}</NowContext>;
}

/** Returns the time in milliseconds. It updates at each whole minute and on resume. */
export function useNow(): number {
  return useRequiredContext(NowContext, 'NowProvider');
}
