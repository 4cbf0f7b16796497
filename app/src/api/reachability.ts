import { routes } from "@shelfpark/contract";
import { focusManager, onlineManager } from "@tanstack/react-query";
import { ApiError } from "./errors";
import { contacts, send, type Call } from "./http";

const CHECK_TIMEOUT_MS = 5000;
const CHECK_INTERVAL_MS = 4000;

export function isReachable(call: Call): Promise<boolean> {
  return call(routes.health, { timeoutMs: CHECK_TIMEOUT_MS }).then(
    () => true,
    (error: unknown) => error instanceof ApiError && error.status < 500,
  );
}

/**
 * Counts a weak signal or a server that is down as offline, whatever the system says of its
 * network, and notices when that is over. Gives the function that stops.
 */
export function watchReachability(serverUrl: string): () => void {
  let isChecking = false;

  async function check(): Promise<void> {
    if (isChecking) return;
    isChecking = true;
    const isOnline = await isReachable((route, request) =>
      send(serverUrl, undefined, route, request),
    );
    isChecking = false;
    onlineManager.setOnline(isOnline);
  }

  const stopListening = contacts.subscribe((wasAnswered) => {
    if (wasAnswered) onlineManager.setOnline(true);
    else if (onlineManager.isOnline()) void check();
  });
  const timer = setInterval(() => {
    if (!onlineManager.isOnline() && focusManager.isFocused()) void check();
  }, CHECK_INTERVAL_MS);

  return () => {
    stopListening();
    clearInterval(timer);
  };
}
