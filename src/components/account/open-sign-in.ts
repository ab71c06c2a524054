import { router } from 'expo-router';

/** Opens the sheet over the current screen, which keeps its state. */
export function openSignIn(): void {
  router.navigate('/sign-in');
}
