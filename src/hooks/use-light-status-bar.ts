import { createContext, useEffect } from 'react';

import { useRequiredContext } from './use-services';

export const LightStatusBarContext = createContext<((isLight: boolean) => void) | null>(null);

/** While `isEnabled`, the status bar is light in both color schemes. Mount one caller at a time. */
export function useLightStatusBar(isEnabled: boolean): void {
  const setIsLight = useRequiredContext(LightStatusBarContext, 'RootStack');
  useEffect(() => {
    setIsLight(isEnabled);
    return () => setIsLight(false);
  }, [isEnabled, setIsLight]);
}
