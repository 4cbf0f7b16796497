import { z } from "zod";

export const PAGE_SIZE = 24;

/** A badge shows "99+" from here on, so counting stops. */
export const MAX_BADGE_COUNT = 100;

/** Spread into the query of every paged route. */
export const pageFields = {
  cursor: z.string().max(1000).optional(),
  limit: z.coerce.number<number>().int().min(1).max(100).default(PAGE_SIZE),
};
export const pageQuery = z.strictObject(pageFields);
export type PageQuery = z.output<typeof pageQuery>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function pageOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}
