import { usePathname } from 'expo-router';

import { useLightStatusBar } from '@/hooks/use-light-status-bar';

/** Makes the status bar light while Home's scene is under it, which includes behind the Summary sheet. */
export function SceneStatusBar(): null {
  const pathname = usePathname();
  useLightStatusBar(pathname === '/' || pathname === '/summary');
  return null;
}
