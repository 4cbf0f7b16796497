import {
  MAX_PENDING_REQUESTS,
  nameKey,
  type ManufacturerRequest,
  type Page,
  type PageQuery,
  type RequestGroup,
} from "@shelfpark/contract";
import type { Context } from "../../context";
import type { Transaction } from "../../db/database";
import { pageNewestFirst } from "../../db/newestFirst";
import { decodeCursor, seqPosition, toPage } from "../../db/paging";
import { IdTakenError, RuleError } from "../../errors";
import { holdCatalog } from "../../models/catalog/catalogWrites";
import {
  countPendingRequests,
  findEqualRequest,
  findRequest,
  insertRequest,
  selectOwnRequests,
  selectRequestGroups,
  type RequestGroupRow,
  type RequestRow,
} from "../../models/catalog/manufacturerRequests";
import { findListedNames } from "../../models/catalog/waitingCars";
import { lockAccount } from "../accounts/profile";

interface NewRequest {
  id?: string;
  name: string;
}

function toRequest(request: RequestRow): ManufacturerRequest {
  const { id, userId, name, status, manufacturerId, createdAt } = request;
  return { id, userId, name, status, manufacturerId, createdAt: createdAt.toISOString() };
}

function toRequestGroup({ userHandle, requestCount, ...oldest }: RequestGroupRow): RequestGroup {
  return { ...toRequest(oldest), userHandle, requestCount };
}

async function fileRequest(
  tx: Transaction,
  userId: string,
  input: NewRequest,
): Promise<RequestRow> {
  const key = nameKey(input.name);
  await holdCatalog(tx);
  const manufacturerId = (await findListedNames(tx, [key])).get(key) ?? null;
  const status = manufacturerId ? "approved" : "pending";
  const fields = { userId, nameKey: key, status, manufacturerId } as const;

  const equal = await findEqualRequest(tx, fields);
  if (equal) return equal;
  if (!manufacturerId && (await countPendingRequests(tx, userId)) >= MAX_PENDING_REQUESTS) {
    const message = `You have ${MAX_PENDING_REQUESTS} requests waiting. Try again once they're reviewed.`;
    throw new RuleError("too_many_pending", message);
  }
  const request = await insertRequest(tx, { ...input, ...fields });
  if (!request) throw new IdTakenError("request");
  return request;
}

export function requestManufacturer(
  { db }: Context,
  userId: string,
  input: NewRequest,
): Promise<ManufacturerRequest> {
  return db.transaction().execute(async (tx) => {
    await lockAccount(tx, userId);
    const sentBefore = input.id ? await findRequest(tx, input.id) : undefined;
    if (sentBefore?.userId === userId) return toRequest(sentBefore);
    return toRequest(await fileRequest(tx, userId, input));
  });
}

export function listOwnRequests(
  { db }: Context,
  userId: string,
  query: PageQuery,
): Promise<Page<ManufacturerRequest>> {
  return pageNewestFirst(query, (window) => selectOwnRequests(db, userId, window), toRequest);
}

export async function listRequestQueue(
  { db }: Context,
  { cursor, limit }: PageQuery,
): Promise<Page<RequestGroup>> {
  const rows = await selectRequestGroups(db, decodeCursor(cursor, seqPosition), limit);
  return toPage(rows, limit, ({ seq }) => seq, toRequestGroup);
}
