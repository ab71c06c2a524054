import { useEffect, useState } from 'react';

import { SECOND_MS } from '@/constants/time';
import type { MapFailure } from '@/services/platform-adapters';

/** Mapbox reports no load errors on Android, where only this timeout detects a failure. */
const LOAD_TIMEOUT_MS = 10 * SECOND_MS;

/** `incomplete` means that the map is usable, but some tiles failed. */
type MapStatus = 'loading' | 'ready' | 'incomplete' | MapFailure;

interface MapStatusControls {
  status: MapStatus;
  reportLoad: () => void;
  reportError: (failure: MapFailure) => void;
  dismissTileError: () => void;
  retryLoad: () => void;
}

export function useMapStatus(): MapStatusControls {
  const [status, setStatus] = useState<MapStatus>('loading');

  useEffect(() => {
    if (status !== 'loading') return;
    const timer = setTimeout(() => setStatus('loadFailed'), LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [status]);

  return {
    status,
    reportLoad: () => setStatus((previous) => (previous === 'loading' ? 'ready' : previous)),
    reportError: (failure) =>
      setStatus((previous) =>
        previous === 'ready' || previous === 'incomplete' ? 'incomplete' : failure,
      ),
    dismissTileError: () => setStatus('ready'),
    retryLoad: () => setStatus('loading'),
  };
}
