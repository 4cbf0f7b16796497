import { execFileSync, spawn } from "node:child_process";
import { once } from "node:events";
import { rmSync } from "node:fs";
import { createInterface } from "node:readline";
import { setTimeout as sleep } from "node:timers/promises";
import { fileURLToPath } from "node:url";
import { parseEnv } from "node:util";
import type { Environment } from "@shelfpark/server/settings";
import manifest from "../../package.json" with { type: "json" };

const serverFolder = fileURLToPath(new URL("../../server", import.meta.url));
/** What `npm start` sets before its command. */
const START_ENV = parseEnv(manifest.scripts.start.split(" node ")[0]!);
const KEPT_LINES = 1000;
let build: string | undefined;

/** A build of its own, as other test files may be making theirs at the same moment. */
function buildServer() {
  const folder = `${serverFolder}/../node_modules/.cache/shelfpark-${process.pid}`;
  process.on("exit", () => rmSync(folder, { recursive: true, force: true }));
  execFileSync(process.execPath, ["--import", "tsx", "build.ts", folder], { cwd: serverFolder });
  return folder;
}

/** The production build in a process of its own. Several can share one `env` but for PORT. */
export async function startServerProcess(
  env: Environment,
  nodeArguments: string[] = [],
  folder = (build ??= buildServer()),
) {
  const child = spawn(process.execPath, [...nodeArguments, `${folder}/main.js`], {
    env: { ...process.env, ...START_ENV, ...env },
    stdio: ["ignore", "pipe", "inherit"],
  });
  const exited = once(child, "close");
  const log: string[] = [];
  createInterface(child.stdout).on("line", (line) => log.length < KEPT_LINES && log.push(line));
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
    /** The first lines that it logged. */
    log,
    /** Gives the exit code. */
    async stop(signal: NodeJS.Signals = "SIGTERM") {
      child.kill(signal);
      return (await exited)[0] as number | null;
    },
  };
}

export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;
