import { useCallback, useState, useSyncExternalStore, type SetStateAction } from "react";
import { useToast } from "../../components/Toast";
import { useAccount } from "../account";

/**
 * Like `useState`, for a JSON value kept on the device for this account and shared by all who use
 * its name. The setter resolves once the value is stored, or a toast has said that it couldn't be.
 */
export function useStoredState<Value>(
  name: string,
  initial: Value,
): [Value, (next: SetStateAction<Value>) => Promise<void>] {
  const { values } = useAccount();
  const toast = useToast();
  const [fallback] = useState(initial);

  const read = useCallback(() => {
    const stored = values.get(name) as Value | undefined;
    return stored === undefined ? fallback : stored;
  }, [values, name, fallback]);

  const write = useCallback(
    (next: SetStateAction<Value>) =>
      values.set(name, next instanceof Function ? next(read()) : next).catch(toast.showError),
    [values, name, read, toast],
  );

  return [useSyncExternalStore(values.subscribe, read), write];
}
