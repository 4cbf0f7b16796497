import { sql, type SelectQueryBuilder } from "kysely";

/** Few enough that even a PDF is done with them while they are cheap to collect. */
const QUERY_ROWS = 100;
/** Few enough that their text stays out of V8's space for large objects, which is rarely freed. */
const BATCH_ROWS = 50;
const STATEMENT_ROWS = 500;

/** Gives a long list in parts that suit one statement each. */
export function* batchesOf<Item>(items: readonly Item[]): Generator<Item[]> {
  for (let start = 0; start < items.length; start += STATEMENT_ROWS) {
    yield items.slice(start, start + STATEMENT_ROWS);
  }
}

/**
 * All of a query's rows in the order of `key`, which must be unique among them. They are read by
 * many small queries, each made when it is asked for, so a slow reader holds no connection.
 */
export async function* inBatches<Schema, From extends keyof Schema, Row>(
  query: SelectQueryBuilder<Schema, From, Row>,
  ...key: (keyof Row & string)[]
): AsyncGenerator<Row[]> {
  const columns = sql.join(key.map(sql.ref));
  const first = query.orderBy(columns).limit(QUERY_ROWS);
  for (let next = first; ;) {
    const rows = (await next.execute()) as Row[];
    const last = rows[QUERY_ROWS - 1];
    while (rows.length > 0) yield rows.splice(0, BATCH_ROWS);
    if (!last) return;
    next = first.where(sql<boolean>`(${columns}) > (${sql.join(key.map((name) => last[name]))})`);
  }
}
