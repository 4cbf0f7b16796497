import {
  handleSchema,
  type Car,
  type CarSearchQuery,
  type Page,
  type User,
  type UserSearchQuery,
} from "@shelfpark/contract";
import type { Context } from "../../context";
import { decodeCursor, seqPosition, toPage } from "../../db/paging";
import { searchListings } from "../../models/search/carSearch";
import { selectUsersByHandle } from "../../models/search/userSearch";
import { toCar } from "../cars/carViews";
import { tokenGroups } from "./searchTokens";
import { toUser } from "../accounts/userViews";

export async function searchCars(
  ctx: Context,
  viewerId: string,
  query: CarSearchQuery,
): Promise<Page<Car>> {
  const rows = await searchListings(ctx.db, {
    viewerId,
    before: decodeCursor(query.cursor, seqPosition) ?? Number.MAX_SAFE_INTEGER,
    limit: query.limit + 1,
    groups: tokenGroups(query),
    following: query.following,
    wishlist: query.wishlist,
  });
  return toPage(
    rows,
    query.limit,
    (row) => row.postSeq,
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
