import { once } from "node:events";
import { connect, createServer, type AddressInfo, type Socket } from "node:net";
import { pipeline } from "node:stream";

/** Stands between the server and a local service, so that a test can take that service away. */
export async function startRelay(serviceUrl: string) {
  const { protocol, hostname, port } = new URL(serviceUrl);
  const open = new Set<Socket>();
  let isUp = true;
  const relay = createServer((client) => {
    if (!isUp) return void client.resetAndDestroy();
    open.add(client);
    pipeline(client, connect(Number(port), hostname), client, () => open.delete(client));
  });
  await once(relay.listen(0, "127.0.0.1"), "listening");

  function cut() {
    isUp = false;
    for (const socket of open) socket.destroy();
  }

  return {
    url: `${protocol}//127.0.0.1:${(relay.address() as AddressInfo).port}`,
    cut,
    mend: () => void (isUp = true),
    stop() {
      cut();
      relay.close();
    },
  };
}
