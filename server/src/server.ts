import { createSecretKey } from "node:crypto";
import { once } from "node:events";
import { createServer, type Server } from "node:http";
import type { AddressInfo } from "node:net";
import type { Context } from "./context";
import { createDatabase, createPool } from "./db/database";
import { migrate } from "./db/migrate";
import { SetupError } from "./errors";
import { createHttpApp } from "./httpApp";
import { startJobs } from "./jobs/runner";
import { createLog } from "./log";
import { createMailer } from "./mail/mailer";
import { startRealtime } from "./realtime/start";
import type { BillingProvider } from "./services/billing/billingProvider";
import type { Settings } from "./settings";
import { openPhotoStore } from "./storage/openPhotoStore";

// Jobs have connections of their own, so that a long one starves no request.
const REQUEST_POOL = { connections: 10, timeoutMs: 30_000 };
const JOB_POOL = { connections: 4, timeoutMs: 15 * 60_000 };
const DRAIN_MS = 20_000;

export interface ServerOptions {
  settings: Settings;
  /** With none, only the operator can grant a subscription. */
  billing?: BillingProvider;
  /** The folder of the app's browser build, to serve under /app/. */
  browserBuild?: string;
}

export interface RunningServer {
  ctx: Context;
  port: number;
  stop(): Promise<void>;
}

async function listen(http: Server, { HOST, PORT }: Settings): Promise<number> {
  await once(http.listen(PORT, HOST), "listening").catch((cause: NodeJS.ErrnoException) => {
    const advice = "stop what is using it, or set PORT and HOST";
    throw new SetupError(`Can't listen on ${HOST}:${PORT} (${cause.code}): ${advice}.`, { cause });
  });
  return (http.address() as AddressInfo).port;
}

/** Lets requests under way finish, and cuts those that are still open at the deadline. */
async function drain(http: Server): Promise<void> {
  const sweep = setInterval(() => http.closeIdleConnections(), 50);
  const deadline = setTimeout(() => http.closeAllConnections(), DRAIN_MS);
  await once(http.close(), "close");
  clearInterval(sweep);
  clearTimeout(deadline);
}

export async function startServer({
  settings,
  billing,
  browserBuild,
}: ServerOptions): Promise<RunningServer> {
  const log = createLog(settings.LOG_LEVEL);
  await migrate(settings.DATABASE_URL, log);

  const pool = createPool(settings.DATABASE_URL, log, REQUEST_POOL);
  const jobPool = createPool(settings.DATABASE_URL, log, JOB_POOL);
  const ctx: Context = {
    settings,
    log,
    billing,
    db: createDatabase(pool),
    photos: await openPhotoStore(settings),
    mailer: createMailer(settings),
    secret: createSecretKey(settings.AUTH_SECRET, "utf8"),
  };

  // Longer than a proxy keeps an idle connection, so that it never reuses one that we closed.
  const http = createServer({ keepAliveTimeout: 125_000 }, createHttpApp(ctx, browserBuild));
  const realtime = await startRealtime(ctx, http);
  const jobs = await startJobs({ ...ctx, db: createDatabase(jobPool) }, jobPool);
  // Last, so that a process which answers is one that has started.
  const port = await listen(http, settings);

  return {
    ctx,
    port,
    async stop() {
      await Promise.all([drain(http), realtime.stop(), jobs.stop()]);
      await Promise.all([pool.end(), jobPool.end()]);
    },
  };
}
