import type { AppServices } from './app-services';
import { locatePhone } from './place-loading';

/** Moves the current place to the phone's position in the background, without a permission prompt. */
export function refreshCurrentPlace(services: AppServices): void {
  if (services.location.getState().status !== 'locating')
    void locatePhone(services, { canPrompt: false });
}
