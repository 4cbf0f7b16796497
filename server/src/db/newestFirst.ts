import type { Page, PageQuery } from "@shelfpark/contract";
import { decodeCursor, seqPosition, toPage } from "./paging";

/** Asks for up to `limit` rows whose `seq` is below `before`, highest first. */
export interface SeqWindow {
  before: number;
  limit: number;
}

/** A page of a list that runs down its `seq` column. */
export async function pageNewestFirst<Row extends { seq: number }, Item>(
  { cursor, limit }: PageQuery,
  select: (window: SeqWindow) => Promise<Row[]>,
  toItem: (row: Row) => Item,
): Promise<Page<Item>> {
  const before = decodeCursor(cursor, seqPosition) ?? Number.MAX_SAFE_INTEGER;
  return toPage(await select({ before, limit: limit + 1 }), limit, (row) => row.seq, toItem);
}
