import { userInfo } from "node:os";
import { SetupError } from "@shelfpark/server/errors";
import pg from "pg";

/** DATABASE_URL, or the local server under the user's own name, as `psql` would have it. */
export function developmentDatabaseUrl(): string {
  const user = encodeURIComponent(process.env.PGUSER ?? userInfo().username);
  return process.env.DATABASE_URL ?? `postgres://${user}@127.0.0.1:5432/shelfpark_dev`;
}

/** Another database on the same server. */
export function databaseUrlFor(name: string): string {
  const url = new URL(developmentDatabaseUrl());
  url.pathname = `/${name}`;
  return url.href;
}

async function onServer<Result>(work: (client: pg.Client) => Promise<Result>): Promise<Result> {
  const client = new pg.Client({
    connectionString: databaseUrlFor("postgres"),
    connectionTimeoutMillis: 30_000,
  });
  await client.connect().catch((cause: NodeJS.ErrnoException) => {
    const problem = `Can't reach PostgreSQL at ${client.host}:${client.port}`;
    const advice = "start it, or set DATABASE_URL to a server where you may create databases";
    throw new SetupError(`${problem} (${cause.message || cause.code}): ${advice}.`, { cause });
  });
  try {
    return await work(client);
  } finally {
    await client.end();
  }
}

/** Returns false if the database was there already. */
export function ensureDatabase(name: string): Promise<boolean> {
  return onServer(async (client) => {
    const { rowCount } = await client.query("select from pg_database where datname = $1", [name]);
    if (rowCount) return false;
    await client.query(
      `create database ${pg.escapeIdentifier(name)} template template0 encoding 'UTF8'`,
    );
    return true;
  });
}

export async function dropDatabase(name: string): Promise<void> {
  await onServer((client) =>
    client.query(`drop database if exists ${pg.escapeIdentifier(name)} with (force)`),
  );
}
