import { use, type Context } from "react";

export function useProvided<Value>(context: Context<Value | undefined>): Value {
  const value = use(context);
  if (value === undefined) throw new Error("A hook was used outside its provider.");
  return value;
}
