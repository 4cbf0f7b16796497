import { createDatabase, createPool } from "@shelfpark/server/db/database";
import { createLog } from "@shelfpark/server/log";
import type { Environment } from "@shelfpark/server/settings";
import { onTestFinished } from "vitest";
import { startServerProcess, type ServerProcess } from "./serverProcess";
import { freePort, prepareSurroundings } from "./site";

/** Surroundings for one test, in which it starts server processes as it likes. */
export async function clusterForTest() {
  const surroundings = await prepareSurroundings();
  const pool = createPool(surroundings.env.DATABASE_URL, createLog("silent"));
  const started: ServerProcess[] = [];
  onTestFinished(async () => {
    await Promise.all([pool.end(), ...started.map((server) => server.stop("SIGKILL"))]);
    await surroundings.remove();
  });

  async function start(env: Environment = {}) {
    const server = await startServerProcess({ ...surroundings.env, ...env });
    started.push(server);
    return server;
  }

  return {
    ...surroundings,
    db: createDatabase(pool),
    start,
    /** Both at the same moment. The first is the one at the site's address. */
    startTwo: async (env: Environment = {}) =>
      Promise.all([start(env), start({ ...env, PORT: String(await freePort()) })]),
  };
}
