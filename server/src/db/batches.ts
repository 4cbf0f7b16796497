import { sql, type SelectQueryBuilder } from "kysely";

/** Few enough that turning them into a file holds up no other request. */
const BATCH_ROWS = 50;

/**
 * All of a query's rows in the order of `key`, which must be unique among them. Each batch is a
 * query of its own, made when it is asked for, so a slow reader holds no connection.
 */
export async function* inBatches<Schema, From extends keyof Schema, Row>(
  query: SelectQueryBuilder<Schema, From, Row>,
  ...key: (keyof Row & string)[]
): AsyncGenerator<Row[]> {
  const columns = sql.join(key.map(sql.ref));
  const first = query.orderBy(columns).limit(BATCH_ROWS);
  for (let next = first; ;) {
    const rows = (await next.execute()) as Row[];
    if (rows.length > 0) yield rows;
    const last = rows[BATCH_ROWS - 1];
    if (!last) return;
    next = first.where(sql<boolean>`(${columns}) > (${sql.join(key.map((name) => last[name]))})`);
  }
}
