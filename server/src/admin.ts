import { parseArgs } from "node:util";
import { emailSchema } from "@shelfpark/contract";
import { z } from "zod";
import { createDatabase, createPool, type Database } from "./db/database";
import { migrate } from "./db/migrate";
import { SetupError } from "./errors";
import { createLog } from "./log";
import { runProgram } from "./runProgram";
import { promoteToAdmin } from "./services/moderation/admins";
import { grantSubscription } from "./services/billing/subscriptions";
import { readDatabaseUrl } from "./settings";

const USAGE = `Usage:
  npm run admin -- promote EMAIL
  npm run admin -- grant EMAIL --until YYYY-MM-DD`;

/** Gives the work that the command line asks for, which says what it did. */
function readCommand(): (db: Database) => Promise<string> {
  const options = { until: { type: "string" } } as const;
  const { values, positionals } = parseArgs({ options, strict: false });
  const [command, address, ...extra] = positionals;
  const email = emailSchema.safeParse(address).data;
  const day = z.iso.date().safeParse(values.until).data;
  if (!email || extra.length > 0) throw new SetupError(USAGE);

  if (command === "promote") {
    return (db) => promoteToAdmin(db, email).then(() => `${email} is now an admin.`);
  }
  if (command === "grant" && day) {
    const until = new Date(`${day}T23:59:59Z`);
    return (db) =>
      grantSubscription(db, email, until).then(() => `${email} is subscribed through ${day}.`);
  }
  throw new SetupError(USAGE);
}

runProgram(async () => {
  const command = readCommand();
  const url = readDatabaseUrl(process.env);
  const log = createLog("warn");
  await migrate(url, log);
  const pool = createPool(url, log);
  console.log(await command(createDatabase(pool)));
  await pool.end();
});
