import type { SyncPage } from "@shelfpark/contract";
import { z } from "zod";
import type { Context } from "../../context";
import { decodeCursor, encodeCursor } from "../../db/paging";
import { selectAlbums } from "../../models/cars/albums";
import { findOwnCars } from "../../models/cars/cars";
import { selectChanges, selectEpoch } from "../../models/cars/changes";
import { toAlbumInfo } from "./albums";
import { toOwnCar } from "./carViews";
import { requireAccount } from "../accounts/profile";

const SYNC_PAGE_SIZE = 1000;
const LAST_ID = "ffffffff-ffff-ffff-ffff-ffffffffffff";

// One revision can span pages, as an import's does, so a position names a car too.
const positionSchema = z.object({
  revision: z.int(),
  id: z.guid(),
  albumsRevision: z.int(),
  epoch: z.string().optional(),
});
const START: z.output<typeof positionSchema> = { revision: 0, id: LAST_ID, albumsRevision: -1 };

export function syncCollection(
  ctx: Context,
  ownerId: string,
  cursor: string | undefined,
): Promise<SyncPage> {
  const asked = decodeCursor(cursor, positionSchema);
  // One snapshot for all reads, or a write between two of them would be skipped for good.
  const snapshot = ctx.db.transaction().setIsolationLevel("repeatable read");

  return snapshot.execute(async (tx) => {
    const { revision, albumsRevision } = await requireAccount(tx, ownerId);
    const epoch = await selectEpoch(tx);
    // A device from another epoch, or ahead of the server, has outlived a restore from backup.
    const from = asked?.epoch === epoch && asked.revision <= revision ? asked : START;

    const changes = await selectChanges(tx, ownerId, from, SYNC_PAGE_SIZE);
    const idsOf = (deleted: boolean): string[] =>
      changes.filter((change) => change.deleted === deleted).map(({ id }) => id);
    const cars = await findOwnCars(tx, ownerId, idsOf(false));
    const albums = from.albumsRevision === albumsRevision ? null : await selectAlbums(tx, ownerId);

    const lastOfFullPage = changes[SYNC_PAGE_SIZE - 1];
    const reached = lastOfFullPage ?? { revision, id: LAST_ID };
    return {
      reset: from === START,
      cars: cars.map((car) => toOwnCar(ctx, car)),
      deletedCarIds: idsOf(true),
      albums: albums && albums.map(toAlbumInfo),
      cursor: encodeCursor({ revision: reached.revision, id: reached.id, albumsRevision, epoch }),
      hasMore: lastOfFullPage !== undefined,
    };
  });
}
