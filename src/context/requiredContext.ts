import { createContext, useContext } from 'react';

/** A context, and a hook for it that throws outside its provider. */
export function createRequiredContext<Value>(providerName: string) {
  const Context = createContext<Value | undefined>(undefined);
  function useValue(): Value {
    const value = useContext(Context);
    if (value === undefined) {
      throw new Error(`${providerName} is missing`);
    }
    return value;
  }
  return [Context, useValue] as const;
}
