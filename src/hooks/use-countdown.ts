import { useEffect, useState } from 'react';

import { SECOND_MS } from '@/constants/time';

interface Countdown {
  remainingSeconds: number;
  startCountdown: (seconds: number) => void;
}

/** Counts against the clock, so it stays correct after time in the background. */
export function useCountdown(): Countdown {
  const [state, setState] = useState({ endMs: 0, remainingSeconds: 0 });

  useEffect(() => {
    if (state.remainingSeconds === 0) return;
    const timer = setTimeout(() => {
      const remainingSeconds = Math.max(0, Math.ceil((state.endMs - Date.now()) / SECOND_MS));
      setState({ ...state, remainingSeconds });
    }, SECOND_MS);
    return () => clearTimeout(timer);
  }, [state]);

  return {
    remainingSeconds: state.remainingSeconds,
    startCountdown: (seconds) =>
      setState({ endMs: Date.now() + seconds * SECOND_MS, remainingSeconds: seconds }),
  };
}
