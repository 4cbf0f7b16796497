import { once } from "node:events";
import { createServer } from "node:net";
import { networkInterfaces } from "node:os";
import { SetupError } from "@shelfpark/server/errors";

export async function isPortFree(host: string, port: number): Promise<boolean> {
  const probe = createServer().listen(port, host);
  try {
    await once(probe, "listening");
  } catch {
    return false;
  }
  await once(probe.close(), "close");
  return true;
}

export async function requireFreePort(host: string, port: number, setting: string): Promise<void> {
  if (await isPortFree(host, port)) return;
  throw new SetupError(
    `Port ${port} is busy: stop what is using it, or set ${setting} to a free one.`,
  );
}

export function lanAddress(): string {
  const found = Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === "IPv4" && !entry.internal);
  const address = process.env.HOST ?? found?.address;
  if (!address) throw new SetupError("This machine is on no network: join the phone's Wi-Fi.");
  return address;
}
