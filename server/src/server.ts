import { createSecretKey } from "node:crypto";
import type { Context } from "./context";
import { createDatabase, createPool } from "./db/database";
import { migrate } from "./db/migrate";
import { createHttpApp } from "./httpApp";
import { createHttpServer, drain, listen } from "./httpServer";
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

export interface ServerOptions {
  settings: Settings;
  /** With none, only the operator can grant a subscription. */
  billing?: BillingProvider;
  /** The folder of the app's browser build, to serve under /app/. */
  browserBuild?: string;
}

interface RunningServer {
  ctx: Context;
  port: number;
  stop(): Promise<void>;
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

  const http = createHttpServer(createHttpApp(ctx, browserBuild));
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
