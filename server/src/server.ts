import { createSecretKey } from "node:crypto";
import { once } from "node:events";
import { createServer, type Server } from "node:http";
import type { AddressInfo } from "node:net";
import { pino } from "pino";
import type { Context } from "./context";
import { createDatabase, createPool } from "./db/database";
import { migrate } from "./db/migrate";
import { SetupError } from "./errors";
import { createHttpApp } from "./httpApp";
import { startJobs } from "./jobs/runner";
import { createMailer } from "./mail/mailer";
import { startRealtime } from "./realtime/start";
import type { BillingProvider } from "./services/billingProvider";
import type { Settings } from "./settings";
import { createFolderStore } from "./storage/folderStore";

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

export async function startServer({
  settings,
  billing,
  browserBuild,
}: ServerOptions): Promise<RunningServer> {
  const log = pino({ level: settings.LOG_LEVEL });
  const pool = createPool(settings.DATABASE_URL, log);
  const ctx: Context = {
    settings,
    log,
    billing,
    db: createDatabase(pool),
    photos: createFolderStore(settings.MEDIA_DIR),
    mailer: createMailer(settings),
    secret: createSecretKey(settings.AUTH_SECRET, "utf8"),
  };

  await migrate(pool, log);
  const http = createServer(createHttpApp(ctx, browserBuild));
  const realtime = await startRealtime(ctx, http);
  const port = await listen(http, settings);
  const jobs = await startJobs(ctx, pool);

  return {
    ctx,
    port,
    async stop() {
      await Promise.all([once(http.close(), "close"), realtime.stop(), jobs.stop()]);
      await pool.end();
    },
  };
}
