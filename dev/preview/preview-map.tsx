import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';

import type { MapViewProps } from '@/services/platform-adapters';

import type * as OutlineMapModule from './outline-map';

/**
 * The browser's stand-in for Mapbox. Its outlines load on first use, and fail offline as tiles do.
 * Opening /map?noToken shows the screen of a build without a Mapbox token.
 */
export function PreviewMap(props: MapViewProps): ReactNode {
  const [mapModule, setMapModule] = useState<typeof OutlineMapModule | null>(null);
  const reportLoad = useEffectEvent(props.onLoad);
  const reportError = useEffectEvent(props.onError);

  useEffect(() => {
    if (new URLSearchParams(location.search).has('noToken')) {
      reportError('noToken');
      return;
    }
    import('./outline-map')
      .then((loadedModule) => {
        setMapModule(loadedModule);
        reportLoad();
      })
      .catch(() => reportError('loadFailed'));
  }, []);

  // A new center resets the pan and zoom.
  return mapModule && <mapModule.OutlineMap key={JSON.stringify(props.center)} {...props} />;
}
