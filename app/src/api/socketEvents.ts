import { createContext, useEffect, useEffectEvent } from "react";
import { useProvided } from "../utils/useProvided";
import type { Socket, SocketEvent, SocketListener } from "./socket";

export const SocketContext = createContext<Socket | undefined>(undefined);

export function useSocket(): Socket {
  return useProvided(SocketContext);
}

export function useSocketEvent<Type extends SocketEvent["type"]>(
  type: Type,
  listener: SocketListener<Type>,
): void {
  const socket = useSocket();
  const onEvent = useEffectEvent(listener);
  useEffect(() => socket.on(type, (event) => onEvent(event)), [socket, type]);
}
