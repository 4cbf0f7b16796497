import { routes } from "@shelfpark/contract";
import { describe, expect, onTestFinished, test, vi } from "vitest";
import { createQueryClient } from "../../app/src/api/queryClient";
import { thumbnailKeeper } from "../../app/src/services/collection/thumbnails";
import {
  persisted,
  persistQueries,
  restoreQueries,
} from "../../app/src/services/storage/persistedQueries";
import { openStorage } from "../../app/src/services/storage/storage";
import { openStoredValues } from "../../app/src/services/storage/storedValues";
import { addUnpostedCars, setPostCount } from "../support/collections";
import { siteForTests } from "../support/siteForTests";
import { deviceOn, failWhenFull, newDisk, type Disk } from "./support/memoryDevice";
import { newPhone } from "./support/phone";

const site = await siteForTests();

const keysOf = (disk: Disk, prefix: string) =>
  [...disk.texts.keys()].filter((key) => key.startsWith(prefix));

describe("the device's copy", () => {
  test("is whole offline, in entries under 1 MB, of which an edit rewrites one", async () => {
    const { app, owner, disk, network, restart } = await newPhone(site);
    await addUnpostedCars(site, owner, 100, {
      notes: "車".repeat(2000),
      privateNote: "車".repeat(4000),
    });
    const ids = await addUnpostedCars(site, owner, 1100);
    const newest = await owner.addCar();
    await app.cache.pull();
    const sizes = [...disk.texts.values()].map((text) => Buffer.byteLength(text));
    expect(Math.max(...sizes)).toBeLessThan(1_000_000);

    const chunks = keysOf(disk, "collection/chunk/");
    await owner.call(routes.updateCar, { params: { id: ids[500]! }, body: { color: "Red" } });
    await app.cache.pull();
    const after = keysOf(disk, "collection/chunk/");
    expect([after.length, after.filter((key) => !chunks.includes(key)).length]).toEqual([
      chunks.length,
      1,
    ]);

    await owner.call(routes.deleteCar, { params: { id: ids[7]! } });
    await app.cache.pull();
    network.fate = () => "cut";
    const later = await restart();
    const times = later.cars().map(({ createdAt }) => createdAt);
    expect(times).toEqual(times.toSorted().toReversed());
    expect([times.length, later.cars()[0]!.id, later.view().shelf.isComplete]).toEqual([
      1200,
      newest.id,
      true,
    ]);
    expect([later.car(ids[500]!)!.color, later.car(ids[7]!)]).toEqual(["Red", undefined]);
  });

  test.each(["collection/index", "collection/chunk/"])(
    "is downloaded again if %s is unreadable, and the queue is kept",
    async (part) => {
      const { app, disk, restart } = await newPhone(site);
      const synced = await app.save();
      await app.flush();
      const queued = await app.save();
      for (const key of keysOf(disk, part)) disk.texts.set(key, disk.texts.get(key)!.slice(0, 40));

      const later = await restart();
      expect(later.view().shelf).toMatchObject({ isComplete: false, cars: [{ id: queued }] });
      await later.cache.pull();
      expect((await restart()).view().shelf).toMatchObject({
        isComplete: true,
        cars: [{ id: queued }, { id: synced }],
      });
    },
  );

  test("has a thumbnail of every photo, covers first, and of none that is gone", async () => {
    const { app, disk } = await newPhone(site);
    await app.save({}, [10, 11]);
    await app.save({}, [12, 13]);
    await app.flush();
    const [newer, older] = app.cars().map(({ photoKeys }) => photoKeys.map((key) => `${key}.webp`));
    const keep = thumbnailKeeper(app.storage.thumbnails, site.url);
    await keep(app.cars(), new AbortController().signal);
    expect([...disk.thumbnails.keys()]).toEqual([newer![0], older![0], newer![1], older![1]]);
    await keep(app.cars().slice(1), new AbortController().signal);
    expect([...disk.thumbnails.keys()]).toEqual(older);
  });
});

test("a full disk refuses a save in plain words, and what was queued still goes out", async () => {
  const { app, disk, onServer } = await newPhone(site);
  const queued = await app.save();
  disk.before = failWhenFull;
  await expect(app.takePhoto(10)).rejects.toThrow("no room to save on this device");
  await expect(app.save({}, [])).rejects.toThrow("no room to save on this device");

  await app.flush();
  expect(await onServer()).toMatchObject([{ id: queued, widths: [10] }]);
  expect(app.cars()).toMatchObject([{ id: queued }]);
  expect(app.events).toContainEqual({ type: "problem", message: expect.stringContaining("full") });
});

test("on a full disk a parked car holds up no other, and is not sent again and again", async () => {
  const { app, disk, owner, network } = await newPhone(site);
  await setPostCount(site, owner, 50);
  const ids = [await app.save(), await app.save({}, [])];
  disk.before = failWhenFull;
  await app.flush();
  await app.flush();
  expect(ids.map((id) => app.car(id)!.pending?.state)).toEqual(["needsSubscription", undefined]);
  expect(network.count("POST /media")).toBe(1);

  await setPostCount(site, owner, 49);
  await app.retry(ids[0]!);
  await app.flush();
  expect(keysOf(disk, "queue/")).toEqual([]);
});

test("a change in a format that isn't known stays on the device and holds up no other", async () => {
  const { disk, restart, onServer } = await newPhone(site);
  disk.texts.set("queue/0000000001-later", '{"version":99,"value":{}}');
  const app = await restart();
  await app.save();
  await app.flush();
  expect([(await onServer()).length, keysOf(disk, "queue/")]).toEqual([
    1,
    ["queue/0000000001-later"],
  ]);
});

describe("a kept photo", () => {
  test("stays usable for a form that was open while its car went up", async () => {
    const { app, network, onServer } = await newPhone(site);
    const id = await app.save({}, [11]);
    const [inForm] = app.car(id)!.photoKeys;
    await app.flush();
    await app.dropPhoto(inForm!);
    await app.editCars([id], { photoKeys: [await app.takePhoto(12), inForm!] });
    await app.flush();
    expect([(await onServer())[0]!.widths, network.count("POST /media")]).toEqual([[12, 11], 2]);
  });

  test("goes a day after nothing names it, and never while a change or a draft does", async () => {
    const { app, disk } = await newPhone(site);
    await app.save();
    await app.flush();
    const [queued] = app.car(await app.save())!.photoKeys;
    const drafted = await app.takePhoto(10);
    await openStoredValues(app.storage).set("draft", { photoKeys: [drafted] });
    await app.dropPhoto(queued!);
    await app.dropPhoto(await app.takePhoto(10));
    await app.photos.sweep();
    expect(disk.photos.size).toBe(3);

    const clock = vi.spyOn(Date, "now").mockReturnValue(Date.now() + 25 * 3_600_000);
    onTestFinished(() => clock.mockRestore());
    await app.photos.sweep();
    expect([...disk.photos.keys()]).toEqual([`${queued}.jpg`, `${drafted}.jpg`]);
  });
});

test("only a query marked as persisted comes back after a restart, and is then refetched", async () => {
  const storage = openStorage(deviceOn(newDisk()));
  const before = createQueryClient();
  persistQueries(storage, before);
  await before.fetchQuery({ ...persisted, queryKey: ["stats"], queryFn: () => "12.50" });
  await before.fetchQuery({ queryKey: ["feed"], queryFn: () => "cars" });

  const after = createQueryClient();
  await restoreQueries(storage, after);
  expect(after.getQueriesData({ stale: true })).toEqual([[["stats"], "12.50"]]);
});

test("wiping an account leaves nothing, even with a sync under way", async () => {
  const { app, owner, disk } = await newPhone(site);
  await app.save();
  await owner.addCar();
  await Promise.all([app.cache.pull(), app.storage.wipe()]);
  expect([disk.texts.size, disk.photos.size]).toEqual([0, 0]);
});
