import { routes, type NewCar } from "@shelfpark/contract";
import sharp from "sharp";
import { createApiClient } from "../../../app/src/api/client";
import { createQueryClient } from "../../../app/src/api/queryClient";
import { actionsOn } from "../../../app/src/services/collection/actions";
import { openCollection } from "../../../app/src/services/collection/collection";
import { openStorage } from "../../../app/src/services/storage/storage";
import { signUp, type Collector } from "../../support/collectors";
import type { Site } from "../../support/site";
import { deviceOn, newDisk, type Disk } from "./memoryDevice";
import { startProxy } from "./proxy";

/** Tests tell photos apart by their width. */
async function photoOfWidth(width: number) {
  const canvas = { width, height: 8, channels: 3, background: "red" } as const;
  return `data:image/jpeg;base64,${(await sharp({ create: canvas }).jpeg().toBuffer()).toString("base64")}`;
}

/** One run of the app's own collection code. Nothing is sent until a test flushes. */
export async function startApp(disk: Disk, serverUrl: string, owner: Collector) {
  const api = createApiClient({
    serverUrl,
    tokens: owner,
    loadTokens: async () => owner,
    saveTokens: async () => {},
    onRefused: () => {},
  });
  const waits: number[] = [];
  const events: unknown[] = [];
  const storage = openStorage(deviceOn(disk));
  const collection = openCollection({
    ownerId: owner.id,
    api,
    storage,
    queryClient: createQueryClient(),
    wait: async (milliseconds) => waits.push(milliseconds),
  });
  collection.onEvent((event) => events.push(event));
  await Promise.all([collection.queue.load(), collection.cache.restore()]);

  const actions = actionsOn(collection, "USD");
  const takePhoto = async (width: number) => actions.keepPhoto(await photoOfWidth(width));
  return {
    ...collection,
    ...actions,
    storage,
    waits,
    events,
    takePhoto,
    car: (id: string) => collection.view().car(id),
    cars: () => collection.view().shelf.cars,
    /** Saves a new car with a photo of each width, and gives its id. */
    async save(fields: Partial<NewCar> = {}, widths = [10]) {
      const photoKeys = await Promise.all(widths.map(takePhoto));
      return actions.addCar((await owner.carInput({ photoKeys, ...fields })) as NewCar);
    },
  };
}
export type App = Awaited<ReturnType<typeof startApp>>;

/** A new collector's phone, synced once, behind a network that the test controls. */
export async function newPhone(site: Site) {
  const owner = await signUp(site);
  const network = await startProxy(site.url);
  const disk = newDisk();
  const restart = () => startApp(disk, network.url, owner);
  const app = await restart();
  await app.cache.pull();
  network.requests.length = 0;

  const widthOf = async (key: string) =>
    (await sharp(await site.ctx.photos.get(key, "full.jpg")).metadata()).width;

  /** Oldest first, each with the widths of its photos. */
  async function onServer() {
    const cars = await site.db
      .selectFrom("cars")
      .selectAll()
      .where("ownerId", "=", owner.id)
      .orderBy("seq")
      .execute();
    return Promise.all(
      cars.map(async (car) => ({ ...car, widths: await Promise.all(car.photoKeys.map(widthOf)) })),
    );
  }

  const postCount = async () => (await owner.call(routes.getMe)).postCount;
  return { owner, network, disk, app, restart, onServer, postCount };
}
export type Phone = Awaited<ReturnType<typeof newPhone>>;
