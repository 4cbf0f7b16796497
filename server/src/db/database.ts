import { Kysely, PostgresDialect, type Transaction as KyselyTransaction } from "kysely";
import pg from "pg";
import type { Logger } from "pino";
import { pooledClient } from "./pooledClient";
import type { Tables } from "./tables";

export type Database = Kysely<Tables>;
export type Transaction = KyselyTransaction<Tables>;

const types = new pg.TypeOverrides();
// Counts and sequence numbers stay far below 2^53. Money is NUMERIC, which stays a string.
types.setTypeParser(pg.types.builtins.INT8, Number);
// A day has no time zone, and a Date would give it one.
types.setTypeParser(pg.types.builtins.DATE, String);
// Node reads PostgreSQL's format itself, in under half the time that pg's parser takes.
types.setTypeParser(pg.types.builtins.TIMESTAMPTZ, (text) => new Date(text));

interface PoolLimits {
  connections: number;
  /** How long a statement, or a pause inside a transaction, may last. 0 is for ever. */
  timeoutMs: number;
}

const CONNECT_TIMEOUT_MS = 20_000;

export function createPool(
  url: string,
  log: Logger,
  { connections, timeoutMs }: PoolLimits = { connections: 4, timeoutMs: 0 },
): pg.Pool {
  const pool = new pg.Pool({
    connectionString: url,
    // A server that has gone silent can't enforce its own limit.
    Client: pooledClient(timeoutMs * 2),
    types,
    max: connections,
    application_name: "shelfpark",
    // Compiling a query costs more than any of ours takes to run.
    options: "-c jit=off",
    keepAlive: true,
    keepAliveInitialDelayMillis: 30_000,
    // A new connection has to plan its statements and fill its caches afresh.
    idleTimeoutMillis: 60_000,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    statement_timeout: timeoutMs,
    idle_in_transaction_session_timeout: timeoutMs,
  });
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

/** The database is away or overloaded, so the same request may well succeed later. */
export function isOutage(error: unknown): boolean {
  // SQLSTATEs: connection, rollback, resources, operator intervention, and a demoted primary.
  if (error instanceof pg.DatabaseError) return /^(08|40|53|57|25006)/.test(error.code ?? "");
  const { code = "", syscall, message } = error as NodeJS.ErrnoException;
  return (
    syscall === "getaddrinfo" ||
    syscall === "connect" ||
    /^(ECONN|EPIPE|ETIMEDOUT)|UNREACH$/.test(code) ||
    // pg gives its own connection errors no code.
    /^Connection terminated|not queryable|timeout/.test(message)
  );
}
