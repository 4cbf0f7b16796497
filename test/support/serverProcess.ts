import { spawn } from "node:child_process";
import { once } from "node:events";
import { setTimeout as sleep } from "node:timers/promises";
import { fileURLToPath } from "node:url";
import type { Environment } from "@shelfpark/server/settings";

const entry = fileURLToPath(new URL("../../server/src/main.ts", import.meta.url));

/** The production entry point in a process of its own. Several can share one `env` but for PORT. */
export async function startServerProcess(env: Environment, nodeArguments: string[] = []) {
  const child = spawn(process.execPath, ["--import", "tsx", ...nodeArguments, entry], {
    env: { ...process.env, ...env },
    stdio: ["ignore", "inherit", "inherit"],
  });
  const exited = once(child, "exit");
  const url = `http://127.0.0.1:${env.PORT}`;
  const killNow = () => child.kill("SIGKILL");
  process.on("exit", killNow);
  void exited.then(() => process.off("exit", killNow));

  const isReady = () =>
    fetch(`${url}/ready`).then(
      ({ ok }) => ok,
      () => false,
    );
  while (!(await isReady())) {
    if (child.exitCode !== null) throw new Error(`The server exited with ${child.exitCode}`);
    await sleep(100);
  }

  return {
    url,
    pid: child.pid!,
    /** Gives the exit code. */
    async stop(signal: NodeJS.Signals = "SIGTERM") {
      child.kill(signal);
      return (await exited)[0] as number | null;
    },
  };
}

export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;
