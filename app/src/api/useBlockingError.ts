import { useIsOnline } from "../services/connectivity";
import { ApiError, OfflineError } from "./errors";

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
  const isGone = error instanceof ApiError && error.status === 404;
  return data === undefined || isGone ? error : null;
}
