/** Observable state that services update outside React and that components read with useStore. */
export interface Store<State> {
  getState: () => State;
  updateState: (update: (state: State) => State) => void;
  subscribe: (listener: () => void) => () => void;
}

export type ReadonlyStore<State> = Omit<Store<State>, 'updateState'>;

export function createStore<State>(initialState: State): Store<State> {
  let state = initialState;
  const listeners = new Set<() => void>();
  return {
    getState: () => state,
    updateState: (update) => {
      const nextState = update(state);
      if (Object.is(nextState, state)) return;
      state = nextState;
      for (const listener of listeners) listener();
    },
    subscribe: (listener) => {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
