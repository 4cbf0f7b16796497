import { once } from "node:events";
import { createServer, request as forward } from "node:http";
import type { AddressInfo } from "node:net";
import { onTestFinished } from "vitest";

/** What becomes of a request: `cut` never reaches the server, and `dropReply` does. */
type Fate =
  | "pass"
  | "cut"
  | "dropReply"
  | { status: number; headers?: Record<string, string>; body?: string };

/** The network between one device and the server. */
export async function startProxy(serverUrl: string) {
  const proxy = {
    url: "",
    /** Such as "POST /cars", in order. */
    requests: [] as string[],
    fate: (() => "pass") as (request: string) => Fate | Promise<Fate>,
    count: (request: string) => proxy.requests.filter((seen) => seen.startsWith(request)).length,
    /** Gives the next requests that start like `request` these fates, and passes all others. */
    next(request: string, ...fates: Fate[]) {
      proxy.fate = (seen) => (seen.startsWith(request) && fates.shift()) || "pass";
    },
  };

  const server = createServer(async (incoming, outgoing) => {
    const { method, url, headers } = incoming;
    const name = `${method} ${url!.split("?")[0]}`;
    proxy.requests.push(name);
    const fate = await proxy.fate(name);
    if (fate === "cut") return incoming.socket.destroy();
    if (typeof fate === "object") {
      await once(incoming.resume(), "end");
      return outgoing.writeHead(fate.status, fate.headers).end(fate.body);
    }
    const onward = forward(serverUrl + url, { method, headers, agent: false }, (reply) => {
      if (fate === "pass") return reply.pipe(outgoing.writeHead(reply.statusCode!, reply.headers));
      reply.resume();
      incoming.socket.destroy();
    });
    incoming.pipe(onward.on("error", () => incoming.socket.destroy()));
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  onTestFinished(() => server.close().closeAllConnections());
  proxy.url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return proxy;
}
