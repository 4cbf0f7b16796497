import type { Context } from "../../context";
import { RuleError } from "../../errors";
import { deleteLike, insertLike } from "../../models/social/likes";
import { notify } from "./notifications";
import { reactToCar } from "./reactions";

export function likeCar({ db }: Context, viewerId: string, carId: string): Promise<void> {
  return reactToCar(db, viewerId, carId, async (tx, { ownerId }) => {
    if (ownerId === viewerId) throw new RuleError("own_car", "You can't like your own car.");
    const isNew = await insertLike(tx, viewerId, carId);
    if (isNew) await notify(tx, ownerId, { type: "like", actorId: viewerId, targetId: carId });
  });
}

export function unlikeCar({ db }: Context, viewerId: string, carId: string): Promise<void> {
  return reactToCar(db, viewerId, carId, (tx) => deleteLike(tx, viewerId, carId));
}
