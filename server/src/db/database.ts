import { Kysely, PostgresDialect, type Transaction as KyselyTransaction } from "kysely";
import pg from "pg";
import type { Logger } from "pino";
import type { Tables } from "./tables";

export type Database = Kysely<Tables>;
export type Transaction = KyselyTransaction<Tables>;

const types = new pg.TypeOverrides();
// Counts and sequence numbers stay far below 2^53. Money is NUMERIC, which stays a string.
types.setTypeParser(pg.types.builtins.INT8, Number);
// A day has no time zone, and a Date would give it one.
types.setTypeParser(pg.types.builtins.DATE, String);

export function createPool(url: string, log: Logger): pg.Pool {
  // Compiling a query costs more than any of ours takes to run.
  const pool = new pg.Pool({ connectionString: url, types, options: "-c jit=off" });
  const report = (err: Error): void => log.warn({ err }, "A database connection was lost");
  pool.on("error", report);
  pool.on("connect", (client) => client.on("error", report));
  return pool;
}

export function createDatabase(pool: pg.Pool): Database {
  return new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });
}

export function violates(error: unknown, constraint: string): boolean {
  return error instanceof pg.DatabaseError && error.constraint === constraint;
}
