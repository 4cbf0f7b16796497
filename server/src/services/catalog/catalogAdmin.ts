import {
  OTHER_MANUFACTURER_ID,
  type Manufacturer,
  type NewManufacturer,
  type Scale,
} from "@shelfpark/contract";
import type { Context } from "../../context";
import type { Transaction } from "../../db/database";
import { ApiError, InputError, NotFoundError, RuleError } from "../../errors";
import { enqueue } from "../../jobs/job";
import { logAdminAction } from "../../models/moderation/adminLog";
import { findManufacturers, type ManufacturerRow } from "../../models/catalog/catalog";
import {
  insertManufacturer,
  insertScale,
  lockCatalog,
  updateManufacturerActive,
} from "../../models/catalog/catalogWrites";
import {
  findRequest,
  settleRequests,
  type RequestRow,
} from "../../models/catalog/manufacturerRequests";
import { alreadySettled } from "../moderation/admins";
import { toScale } from "./catalog";
import { moveWaitingCarsJob } from "./waitingCars";

function alreadyListed(field: string, message: string): ApiError {
  return new ApiError(409, "already_listed", message, { [field]: message });
}

/** If `change` leaves a manufacturer active, requests for it are approved and its cars move. */
async function changeManufacturer(
  ctx: Context,
  change: (tx: Transaction) => Promise<ManufacturerRow>,
): Promise<Manufacturer> {
  const { id, name, country, active } = await ctx.db.transaction().execute(async (tx) => {
    await lockCatalog(tx);
    const changed = await change(tx);
    if (changed.active) {
      await settleRequests(tx, [changed.nameKey], {
        status: "approved",
        manufacturerId: changed.id,
      });
      await enqueue(tx, moveWaitingCarsJob, { manufacturerId: changed.id });
    }
    return changed;
  });
  // The cars have moved when the reply leaves. The queued job is for a server that dies first.
  if (active) await moveWaitingCarsJob.run(ctx, { manufacturerId: id });
  return { id, name, country, active };
}

async function requirePendingRequest(tx: Transaction, id: string): Promise<RequestRow> {
  const request = await findRequest(tx, id);
  if (!request) throw new NotFoundError("request");
  if (request.status !== "pending") throw alreadySettled();
  return request;
}

export function approveRequest(
  ctx: Context,
  adminId: string,
  requestId: string,
  correction: Partial<NewManufacturer>,
): Promise<Manufacturer> {
  return changeManufacturer(ctx, async (tx) => {
    const { name, nameKey, userId } = await requirePendingRequest(tx, requestId);
    const wanted = { name, ...correction };
    const listed =
      (await insertManufacturer(tx, wanted)) ??
      (await updateManufacturerActive(tx, wanted.name, true));
    if (listed.id === OTHER_MANUFACTURER_ID) {
      throw new InputError({ name: "To leave its cars under Other, reject the request." });
    }
    await settleRequests(tx, [nameKey], { status: "approved", manufacturerId: listed.id });
    const catalogName = listed.name;
    await logAdminAction(tx, {
      action: "approve_request",
      adminId,
      userId,
      requestId,
      catalogName,
    });
    return listed;
  });
}

export function rejectRequest({ db }: Context, adminId: string, requestId: string): Promise<void> {
  return db.transaction().execute(async (tx) => {
    await lockCatalog(tx);
    const { nameKey, userId } = await requirePendingRequest(tx, requestId);
    await settleRequests(tx, [nameKey], { status: "rejected" });
    await logAdminAction(tx, { action: "reject_request", adminId, userId, requestId });
  });
}

export function addManufacturer(
  ctx: Context,
  adminId: string,
  manufacturer: NewManufacturer,
): Promise<Manufacturer> {
  return changeManufacturer(ctx, async (tx) => {
    const added = await insertManufacturer(tx, manufacturer);
    if (!added) throw alreadyListed("name", "That manufacturer is already in the catalog.");
    await logAdminAction(tx, { action: "add_manufacturer", adminId, catalogName: added.name });
    return added;
  });
}

export function setManufacturerActive(
  ctx: Context,
  adminId: string,
  id: string,
  active: boolean,
): Promise<Manufacturer> {
  return changeManufacturer(ctx, async (tx) => {
    const [manufacturer] = await findManufacturers(tx, [id]);
    if (!manufacturer) throw new NotFoundError("manufacturer");
    if (manufacturer.active === active) return manufacturer;
    if (id === OTHER_MANUFACTURER_ID) {
      throw new RuleError("other_stays", "Other stays active, for cars whose maker isn't listed.");
    }
    const action = active ? "reactivate_manufacturer" : "deactivate_manufacturer";
    await logAdminAction(tx, { action, adminId, catalogName: manufacturer.name });
    return updateManufacturerActive(tx, manufacturer.name, active);
  });
}

export function addScale({ db }: Context, adminId: string, ratio: number): Promise<Scale> {
  return db.transaction().execute(async (tx) => {
    const added = await insertScale(tx, ratio);
    if (!added) throw alreadyListed("ratio", "That scale is already in the catalog.");
    const scale = toScale(added);
    await logAdminAction(tx, { action: "add_scale", adminId, catalogName: scale.label });
    return scale;
  });
}
