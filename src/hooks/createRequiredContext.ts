import { createContext, useContext, type Provider } from 'react';
import { useStore, type StoreApi } from 'zustand';

/** Returns a provider and a hook that throws outside it. */
export function createRequiredContext<Value>(name: string): [Provider<Value | null>, () => Value] {
  const Context = createContext<Value | null>(null);

  function useRequiredContext(): Value {
    const value = useContext(Context);
    if (value === null) throw new Error(`${name} has no provider`);
    return value;
  }

  return [Context.Provider, useRequiredContext];
}

type StoreContext<State> = [
  Provider: Provider<StoreApi<State> | null>,
  useSelector: <Selection>(selector: (state: State) => Selection) => Selection,
  useStoreApi: () => StoreApi<State>,
];

/** Returns a provider, a subscribing selector hook, and a hook for the store itself. */
export function createStoreContext<State>(name: string): StoreContext<State> {
  const [StoreProvider, useStoreApi] = createRequiredContext<StoreApi<State>>(name);

  function useSelector<Selection>(selector: (state: State) => Selection): Selection {
    return useStore(useStoreApi(), selector);
  }

  return [StoreProvider, useSelector, useStoreApi];
}
