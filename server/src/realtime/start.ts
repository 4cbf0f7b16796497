import type { Server } from "node:http";
import type { Duplex } from "node:stream";
import type { Context } from "../context";

export interface Realtime {
  stop(): Promise<void>;
}

export async function startRealtime({ log }: Context, http: Server): Promise<Realtime> {
  const refuse = (_request: unknown, socket: Duplex): void => {
    log.debug("A socket was refused");
    socket.destroy();
  };
  http.on("upgrade", refuse);
  return { stop: async () => void http.off("upgrade", refuse) };
}
