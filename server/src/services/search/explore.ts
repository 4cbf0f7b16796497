import {
  handleSchema,
  type Car,
  type CarSearchQuery,
  type Page,
  type User,
  type UserSearchQuery,
} from "@shelfpark/contract";
import type { Context } from "../../context";
import { pageNewestFirst } from "../../db/newestFirst";
import { decodeCursor, toPage } from "../../db/paging";
import { searchListings } from "../../models/search/carSearch";
import { selectUsersByHandle } from "../../models/search/userSearch";
import { toCar } from "../cars/carViews";
import { listingFilter } from "./searchTokens";
import { toUser } from "../accounts/userViews";

export function searchCars(
  ctx: Context,
  viewerId: string,
  query: CarSearchQuery,
): Promise<Page<Car>> {
  return pageNewestFirst(
    query,
    (window) => searchListings(ctx.db, viewerId, listingFilter(query), window),
    (row) => toCar(ctx, viewerId, row),
  );
}

export async function searchUsers(
  ctx: Context,
  viewerId: string,
  { q, cursor, limit }: UserSearchQuery,
): Promise<Page<User>> {
  const rows = await selectUsersByHandle(ctx.db, viewerId, {
    beginning: q.replace(/^@/, "").toLowerCase(),
    after: decodeCursor(cursor, handleSchema),
    limit: limit + 1,
  });
  return toPage(
    rows,
    limit,
    (row) => row.handle?.toLowerCase(),
    (row) => toUser(ctx, row),
  );
}
