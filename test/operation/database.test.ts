import { createDatabase, createPool, isOutage } from "@shelfpark/server/db/database";
import { sharedLookup } from "@shelfpark/server/db/sharedLookup";
import { createLog } from "@shelfpark/server/log";
import { sql } from "kysely";
import { expect, onTestFinished, test } from "vitest";
import { databaseUrlFor } from "../../dev/server/databases";
import { clusterForTest } from "../support/cluster";

function connect(url, limits?) {
  const pool = createPool(url, createLog("silent"), limits);
  onTestFinished(() => pool.end());
  return { pool, db: createDatabase(pool) };
}

test("a connection that has gone silent is dropped, and never handed to the next request", async () => {
  const { env } = await clusterForTest();
  const { pool, db } = connect(env.DATABASE_URL, { connections: 1, timeoutMs: 500 });
  const silence = sql`set statement_timeout = 0; select pg_sleep(60)`;
  await expect(db.transaction().execute((tx) => silence.execute(tx))).rejects.toSatisfy(isOutage);
  expect(pool.totalCount).toBe(0);
});

test("a missing socket and a read-only database are outages, and a bad query is not", async () => {
  const { db, env } = await clusterForTest();
  const stopped = connect(`postgres:///shelfpark?host=${env.MEDIA_DIR}`);
  await expect(sql`select`.execute(stopped.db)).rejects.toSatisfy(isOutage);
  const write = sql`set transaction read only; create table cars ()`;
  await expect(write.execute(db)).rejects.toSatisfy(isOutage);
  await expect(sql`select nothing`.execute(db)).rejects.not.toSatisfy(isOutage);
});

test("lookups share a query only until it is sent, and a failed one is forgotten", async () => {
  const { db } = connect(databaseUrlFor("postgres"), { connections: 1, timeoutMs: 0 });
  const sent = [];
  const late = [];
  const double = sharedLookup(async (_db, keys: number[]) => {
    if (sent.push([...keys]) === 1) late.push(double(db, 3), double(db, 4));
    if (keys.includes(0)) throw new Error("Lost");
    return keys.map((key) => key * 2);
  });
  expect(await Promise.all([double(db, 1), double(db, 2)])).toEqual([2, 4]);
  expect(await Promise.all(late)).toEqual([6, 8]);
  await expect(double(db, 0)).rejects.toThrow("Lost");
  expect(await double(db, 5)).toBe(10);
  expect(sent).toEqual([[1, 2], [3, 4], [0], [5]]);
});

test("a moment is read exactly, whatever the database's time zone", async () => {
  const { db } = connect(databaseUrlFor("postgres"), { connections: 1, timeoutMs: 0 });
  const moments = [
    "1970-01-01T00:00:00.000Z",
    "2026-03-04T23:59:59.500Z",
    "2026-12-01T00:00:00.020Z",
    "9999-12-31T23:59:59.007Z",
  ];
  for (const zone of ["UTC", "Asia/Kathmandu", "America/St_Johns", "Pacific/Kiritimati"]) {
    await sql`set time zone ${sql.lit(zone)}`.execute(db);
    const { rows } = await sql<{
      at: Date;
    }>`select unnest(${moments}::timestamptz[]) as at`.execute(db);
    expect(rows.map(({ at }) => at.toISOString())).toEqual(moments);
  }
});
