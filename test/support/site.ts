import { randomBytes, randomInt } from "node:crypto";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { startServer, type ServerOptions } from "@shelfpark/server/server";
import { readSettings, type Environment } from "@shelfpark/server/settings";
import { databaseUrlFor, dropDatabase, ensureDatabase } from "../../dev/server/databases";
import { startMailServer, type ReceivedMail } from "../../dev/server/mailServer";
import { isPortFree } from "../../dev/server/network";

/** Taken from below the range of outgoing connections, one of which could else grab it first. */
export async function freePort(): Promise<number> {
  // From above 10080, the last port that browsers and fetch refuse.
  const port = randomInt(10_100, 32_000);
  return (await isPortFree("127.0.0.1", port)) ? port : freePort();
}

/** What a server needs around it: a new database, a photo folder and a mail server. */
export async function prepareSurroundings() {
  const database = `shelfpark_test_${randomBytes(6).toString("hex")}`;
  await ensureDatabase(database);
  const mails: ReceivedMail[] = [];
  const mailServer = await startMailServer((mail) => mails.push(mail));
  const port = await freePort();
  const env = {
    DATABASE_URL: databaseUrlFor(database),
    SMTP_URL: mailServer.url,
    MAIL_FROM: "Shelfpark <hello@shelfpark.test>",
    AUTH_SECRET: randomBytes(32).toString("hex"),
    PUBLIC_URL: `http://127.0.0.1:${port}`,
    PORT: String(port),
    MEDIA_DIR: await mkdtemp(path.join(tmpdir(), "shelfpark-")),
    LOG_LEVEL: "error",
    // One account here does the work of thousands. The limit has tests of its own.
    REQUESTS_PER_MINUTE: "10000000",
  };
  return {
    env,
    url: env.PUBLIC_URL,
    mails,
    codeFor(email: string) {
      return mails.findLast((mail) => mail.recipients.includes(email))!.text!.match(/\d{8}/)![0];
    },
    async remove() {
      await mailServer.stop();
      await dropDatabase(database);
      await rm(env.MEDIA_DIR, { recursive: true, force: true });
    },
  };
}

type SiteOptions = Omit<ServerOptions, "settings"> & { env?: Environment };

/** The real server, in this process, in surroundings of its own. */
export async function startSite({ env, ...options }: SiteOptions = {}) {
  // The server passes these on to its workbook reader, which runs from source here.
  if (!process.execArgv.includes("--import=tsx")) process.execArgv.push("--import=tsx");
  const surroundings = await prepareSurroundings();
  const server = await startServer({
    settings: readSettings({ ...surroundings.env, ...env }),
    ...options,
  });
  return {
    ...surroundings,
    ctx: server.ctx,
    db: server.ctx.db,
    async stop() {
      await server.stop();
      await surroundings.remove();
    },
  };
}

export type Site = Awaited<ReturnType<typeof startSite>>;
