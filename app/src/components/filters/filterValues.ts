/** A filter that asks for nothing is undefined, never blank or an empty list. */
export interface FilterProps<Value> {
  value: Value | undefined;
  error?: string;
  onChange(value: Value | undefined): void;
}

export function toggled<Value>(chosen: Value[] | undefined, value: Value): Value[] | undefined {
  if (!chosen?.includes(value)) return [...(chosen ?? []), value];
  return chosen.length > 1 ? chosen.filter((other) => other !== value) : undefined;
}
