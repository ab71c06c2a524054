import { usePathname } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';

/** Makes the status bar light while Home's scene is under it, which includes behind the Summary sheet. */
export function SceneStatusBar(): ReactNode {
  const pathname = usePathname();
  return pathname === '/' || pathname === '/summary' ? <StatusBar style="light" /> : null;
}
