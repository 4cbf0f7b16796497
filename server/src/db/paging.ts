import { idSchema, type Page } from "@shelfpark/contract";
import { z } from "zod";
import { InputError } from "../errors";

/** The position in a list that is ordered by its `seq` column. */
export const seqPosition = z.int().min(0);

/** The position in a list that is ordered by a moment, given in milliseconds, and then by id. */
export const momentPosition = z.tuple([
  z
    .int()
    .min(0)
    .max(Date.UTC(9999, 0))
    .transform((milliseconds) => new Date(milliseconds)),
  idSchema,
]);

export function encodeCursor(position: unknown): string {
  return Buffer.from(JSON.stringify(position)).toString("base64url");
}

export function decodeCursor<Position>(
  cursor: string | undefined,
  schema: z.ZodType<Position>,
): Position | undefined {
  if (!cursor) return undefined;
  try {
    return schema.parse(JSON.parse(Buffer.from(cursor, "base64url").toString()));
  } catch {
    throw new InputError({ cursor: "That cursor doesn't belong to this list." });
  }
}

/** Makes a page of rows that were fetched with `limit + 1`: the extra row shows that more follow. */
export function toPage<Row, Item>(
  rows: Row[],
  limit: number,
  positionOf: (row: Row) => unknown,
  toItem: (row: Row) => Item,
): Page<Item> {
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit).map(toItem),
    nextCursor: last === undefined ? null : encodeCursor(positionOf(last)),
  };
}
