import { useIsOnline } from "../services/connectivity";
import { isNotFound, OfflineError } from "./errors";

const offline = new OfflineError();

/** The failure that a screen shows in place of its data. A failed refetch keeps what is there. */
export function useBlockingError({
  data,
  error,
}: {
  data: unknown;
  error: Error | null;
}): Error | null {
  const isOnline = useIsOnline();
  if (!isOnline) return offline;
  return data === undefined || isNotFound(error) ? error : null;
}
