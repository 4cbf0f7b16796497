import type { Car, OwnCar } from "@shelfpark/contract";
import type { Context } from "../../context";
import type { ShownCarRow, ViewedCarRow } from "../../models/cars/carReads";
import { publicPhoto, signedPhoto } from "../media/photoAccess";
import { toUserSummary } from "../accounts/userViews";

// Fields are named one by one, so that a new column stays private until it is added here.
function toPublicFields(ctx: Context, car: ShownCarRow): Omit<Car, "owner" | "liked"> {
  const toPhoto = car.removed ? signedPhoto : publicPhoto;
  return {
    id: car.id,
    ownerId: car.ownerId,
    photoKeys: car.photoKeys,
    photos: car.photoKeys.map((key) => toPhoto(ctx, key)),
    manufacturerId: car.manufacturerId,
    scaleId: car.scaleId,
    make: car.make,
    model: car.model,
    year: car.year,
    series: car.series,
    castingName: car.castingName,
    color: car.color,
    condition: car.condition,
    packaging: car.packaging,
    owned: car.owned,
    currentValue: car.currentValue,
    currency: car.currency,
    notes: car.notes,
    forSale: car.forSale,
    askingPrice: car.askingPrice,
    openToTrades: car.openToTrades,
    itemNumber: car.itemNumber,
    releaseYear: car.releaseYear,
    chaseKind: car.chaseKind,
    variation: car.variation,
    quantity: car.quantity,
    likeCount: car.likeCount,
    commentCount: car.commentCount,
    createdAt: car.createdAt.toISOString(),
    updatedAt: car.updatedAt.toISOString(),
  };
}

export function toOwnCar(ctx: Context, car: ShownCarRow): OwnCar {
  return Object.assign(toPublicFields(ctx, car), {
    purchasePrice: car.purchasePrice,
    purchaseDate: car.purchaseDate,
    storagePlace: car.storagePlace,
    privateNote: car.privateNote,
    private: car.private,
    albumIds: car.albumIds,
    requestedManufacturer: car.requestedManufacturer,
    sales: car.sales,
    removed: car.removed,
  });
}

export function toCar(ctx: Context, viewerId: string, car: ViewedCarRow): Car {
  const owner = toUserSummary(ctx, {
    id: car.ownerId,
    handle: car.ownerHandle,
    avatarKey: car.ownerAvatarKey,
    country: car.ownerCountry,
  });
  const { liked } = car;
  if (car.ownerId === viewerId) return Object.assign(toOwnCar(ctx, car), { owner, liked });
  return Object.assign(toPublicFields(ctx, car), {
    currentValue: car.ownerHidesValues ? null : car.currentValue,
    askingPrice: car.forSale ? car.askingPrice : null,
    owner,
    liked,
  });
}
