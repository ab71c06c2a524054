import { router } from 'expo-router';

/** Goes back, or to Home from a screen that a link opened. */
export function closeScreen(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** Closes every pushed screen and sheet, and selects a tab. */
export function showTab(path: '/' | '/places' | '/observe' | '/settings'): void {
  if (router.canDismiss()) router.dismissAll();
  router.navigate(path);
}
