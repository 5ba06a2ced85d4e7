import { type Context, createContext, use } from "react";

/** A context that has no default, and the hook that reads it. */
export function createRequiredContext<Value>(name: string): [Context<Value | null>, () => Value] {
  const context = createContext<Value | null>(null);
  function useValue(): Value {
    const value = use(context);
    if (value === null) throw new Error(`No ${name} was provided.`);
    return value;
  }
  return [context, useValue];
}
