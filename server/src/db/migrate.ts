import { runMigrations } from "graphile-worker";
import { Migrator } from "kysely";
import type { Logger } from "pino";
import { SetupError } from "../errors";
import { workerLogger } from "../jobs/workerLogger";
import { createDatabase, createPool } from "./database";
import * as accounts from "./migrations/001_accounts";
import * as catalog from "./migrations/002_catalog";
import * as collections from "./migrations/003_collections";
import * as search from "./migrations/004_search";
import * as social from "./migrations/005_social";
import * as chat from "./migrations/006_chat";
import * as boards from "./migrations/007_boards";
import * as moderation from "./migrations/008_moderation";
import * as subscriptions from "./migrations/009_subscriptions";
import * as imports from "./migrations/010_imports";
import * as offers from "./migrations/011_offers";
import * as jobRunners from "./migrations/012_jobRunners";
import * as importedRevisions from "./migrations/013_importedRevisions";
import * as deletedAccounts from "./migrations/014_deletedAccounts";
import * as readMessageNotifications from "./migrations/015_readMessageNotifications";

const migrations = {
  "001_accounts": accounts,
  "002_catalog": catalog,
  "003_collections": collections,
  "004_search": search,
  "005_social": social,
  "006_chat": chat,
  "007_boards": boards,
  "008_moderation": moderation,
  "009_subscriptions": subscriptions,
  "010_imports": imports,
  "011_offers": offers,
  "012_jobRunners": jobRunners,
  "013_importedRevisions": importedRevisions,
  "014_deletedAccounts": deletedAccounts,
  "015_readMessageNotifications": readMessageNotifications,
};

/** Safe to run from several processes at once: they take turns. */
export async function migrate(databaseUrl: string, log: Logger): Promise<void> {
  const pool = createPool(databaseUrl, log);
  const turn = await pool.connect().catch((cause: NodeJS.ErrnoException) => {
    const reason = cause.message || cause.code;
    throw new SetupError(`Can't open the database (${reason}): check DATABASE_URL.`, { cause });
  });
  try {
    await turn.query("select pg_advisory_lock(hashtext('shelfpark.migrate'))");
    await runMigrations({ pgPool: pool, logger: workerLogger(log) });
    const provider = { getMigrations: () => Promise.resolve(migrations) };
    const { error } = await new Migrator({ db: createDatabase(pool), provider }).migrateToLatest();
    if (error) throw error;
  } finally {
    // Closing the connection gives the lock back.
    turn.release(true);
    await pool.end();
  }
}
