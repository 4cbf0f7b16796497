import { useCallback, useState } from "react";

export interface Selection {
  /** Undefined while no cars are being selected. */
  ids: ReadonlySet<string> | undefined;
  /** Also begins the selecting. */
  toggle(car: { id: string }): void;
  add(cars: readonly { id: string }[]): void;
  /** Begins the selecting anew, with no car. */
  start(): void;
  stop(): void;
}

export function useSelection(): Selection {
  const [ids, setIds] = useState<ReadonlySet<string>>();
  const toggle = useCallback(({ id }: { id: string }) => {
    setIds((current) => {
      const next = new Set(current);
      if (!next.delete(id)) next.add(id);
      return next;
    });
  }, []);
  const start = useCallback(() => setIds(new Set()), []);
  const stop = useCallback(() => setIds(undefined), []);
  return {
    ids,
    toggle,
    add: (cars) => setIds(new Set([...(ids ?? []), ...cars.map(({ id }) => id)])),
    start,
    stop,
  };
}
