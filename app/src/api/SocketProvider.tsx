import { focusManager, onlineManager } from "@tanstack/react-query";
import { useEffect, useMemo, type ReactElement, type ReactNode } from "react";
import { useAccount } from "../services/account";
import { openWebSocket } from "../services/platform/webSocket";
import { meKey } from "./me";
import { Socket } from "./socket";
import { SocketContext } from "./socketEvents";

export function SocketProvider({ children }: { children: ReactNode }): ReactElement {
  const { api, queryClient } = useAccount();
  const socket = useMemo(
    () =>
      new Socket({
        dial: () => api.withToken(async (token) => openWebSocket(api.serverUrl, token)),
        // Also how the app learns that it was signed out or suspended from elsewhere.
        checkAccess: () => queryClient.refetchQueries({ queryKey: meKey, exact: true }),
      }),
    [api, queryClient],
  );

  useEffect(() => {
    const follow = (): void => (onlineManager.isOnline() ? socket.start() : socket.stop());
    const subscriptions = [
      onlineManager.subscribe(follow),
      focusManager.subscribe((isFocused) => isFocused && follow()),
    ];
    follow();
    return () => {
      for (const unsubscribe of subscriptions) unsubscribe();
      socket.stop();
    };
  }, [socket]);

  return <SocketContext value={socket}>{children}</SocketContext>;
}
