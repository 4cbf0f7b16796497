import { sql, type RawBuilder } from "kysely";

/** `column = any(values)`: one parameter however long the list, and fine with an empty one. */
export function isAmong(column: string, values: readonly unknown[]): RawBuilder<boolean> {
  return sql<boolean>`${sql.ref(column)} = any(${values})`;
}

/** A moment before now on the database's clock, which every server process shares. */
export function ago(interval: string): RawBuilder<Date> {
  return sql<Date>`now() - ${interval}::interval`;
}

export const today = sql<string>`(clock_timestamp() at time zone 'utc')::date`;
