import { createContext, use, useSyncExternalStore, type Context } from 'react';

import type { AppServices } from '@/services/app-services';
import type { ReadonlyStore } from '@/services/store';

export const ServicesContext = createContext<AppServices | null>(null);

export function useRequiredContext<Value>(
  context: Context<Value | null>,
  providerName: string,
): Value {
  const value = use(context);
  if (value === null) throw new Error(`This hook must be called inside ${providerName}.`);
  return value;
}

export function useServices(): AppServices {
  return useRequiredContext(ServicesContext, 'AppProviders');
}

export function useStore<State>(store: ReadonlyStore<State>): State {
  return useSyncExternalStore(store.subscribe, store.getState);
}
