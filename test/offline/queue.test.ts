import { routes } from "@shelfpark/contract";
import { updateUser } from "@shelfpark/server/models/accounts/users";
import { grantSubscription } from "@shelfpark/server/services/billing/subscriptions";
import { describe, expect, test } from "vitest";
import { OfflineError } from "../../app/src/api/errors";
import { addUnpostedCars, setPostCount } from "../support/collections";
import { signIn } from "../support/collectors";
import { siteForTests } from "../support/siteForTests";
import { newPhone, startApp, type Phone } from "./support/phone";

const site = await siteForTests();

/** Saves a car that reaches the server just as the signal goes, so that no reply comes. */
async function saveAndLoseReply({ app, network }: Phone) {
  const id = await app.save({}, [10]);
  network.fate = (request) =>
    (({ "POST /cars": "dropReply", "GET /health": "cut" }) as const)[request] ?? "pass";
  await expect(app.flush()).rejects.toThrow(OfflineError);
  network.fate = () => "pass";
  return id;
}

describe("a queued change", () => {
  test("shows at once and after a restart, and is sent in order", async () => {
    const { app, restart, onServer, owner } = await newPhone(site);
    const first = await app.save({ model: "First", owned: false });
    const second = await app.save({ model: "Second" }, []);
    const album = await app.createAlbum("Rally");
    await app.renameAlbum(album, "Group B");
    await app.editCars([first], ({ albumIds }) => ({ albumIds: [...albumIds, album] }));
    await app.requestManufacturer("Zylmex Minor");

    const later = await restart();
    const albumIds = [later.view().shelf.albums[0]!.id, album];
    expect(later.view()).toMatchObject({
      unsentCount: 4,
      queuedPosts: 1,
      requestedNames: ["Zylmex Minor"],
    });
    expect(later.cars()).toMatchObject([
      { id: second },
      { id: first, albumIds, pending: { state: "waiting", isNew: true } },
    ]);

    await later.flush();
    expect(await onServer()).toMatchObject([{ id: first, albumIds }, { id: second }]);
    expect(later.view()).toMatchObject({ unsentCount: 0, queuedPosts: 0, requestedNames: [] });
    expect(later.view().shelf.albums.at(-1)).toMatchObject({ id: album, name: "Group B" });
    expect((await owner.call(routes.listManufacturerRequests)).items).toMatchObject([
      { name: "Zylmex Minor" },
    ]);
  });

  test("tells its progress, and leaves the other cars the same objects", async () => {
    const { app } = await newPhone(site);
    const synced = await app.save();
    await app.flush();
    const before = app.car(synced);
    const id = await app.save({}, [10, 11]);
    const queued = app.car(id);
    await app.save();
    expect(app.car(id)).toBe(queued);

    const seen = new Set<string>();
    app.subscribe(() =>
      seen.add(`${app.car(id)!.pending?.state} ${app.car(id)!.pending?.progress}`),
    );
    await app.flush();
    expect([...seen]).toEqual(expect.arrayContaining(["uploading 0", "uploading 0.4"]));
    expect(app.car(id)!.pending).toBeUndefined();
    expect(app.car(synced)).toBe(before);
  });

  test("that is discarded before it is sent, or during its upload, uses no post", async () => {
    const { app, network, postCount } = await newPhone(site);
    await app.discard(await app.save());
    expect(app.view()).toMatchObject({ unsentCount: 0, shelf: { cars: [] } });

    const id = await app.save();
    network.fate = async (request) => {
      if (request === "POST /media") await app.discard(id);
      return "pass" as const;
    };
    await app.flush();
    expect([await postCount(), app.cars()]).toEqual([0, []]);
    expect([network.count("POST /media"), network.count("DELETE /media/")]).toEqual([1, 1]);
  });

  test("to a car whose reply was lost still takes effect", async () => {
    const phone = await newPhone(site);
    const { app } = phone;
    const edited = await saveAndLoseReply(phone);
    await app.editCars([edited], { color: "Teal", photoKeys: [await app.takePhoto(33)] });
    await app.flush();
    await app.discard(await saveAndLoseReply(phone));
    await app.flush();
    expect(await phone.onServer()).toMatchObject([{ id: edited, color: "Teal", widths: [33] }]);
  });

  test("to 1,000 cars writes each once and redraws once", async () => {
    const { app, owner, disk } = await newPhone(site);
    const ids = await addUnpostedCars(site, owner, 1000);
    await app.cache.pull();
    const counts = { writes: 0, redraws: 0 };
    disk.before = () => counts.writes++;
    app.subscribe(() => counts.redraws++);
    await app.editCars(ids, { storagePlace: "Attic" });
    expect(counts).toEqual({ writes: 1000, redraws: 1 });
    expect(app.cars().filter((car) => car.storagePlace === "Attic")).toHaveLength(1000);
  });
});

describe("a failure", () => {
  test("of an upload is retried 3 times, then parks that car and no other", async () => {
    const { app, network, restart, onServer } = await newPhone(site);
    const [failing, next] = [await app.save(), await app.save()];
    network.next("POST /media", { status: 500 }, "cut", { status: 503 }, { status: 502 });
    await app.flush();
    expect(app.waits).toEqual([500, 1000, 2000]);
    expect(await onServer()).toMatchObject([{ id: next }]);

    const later = await restart();
    expect(later.car(failing)!.pending).toMatchObject({ state: "failed" });
    await later.retry(failing);
    await later.flush();
    expect(await onServer()).toHaveLength(2);
  });

  test.each([
    ["no signal", "cut"],
    ["a server that is down", { status: 502 }],
    ["a Wi-Fi sign-in page", { status: 200, body: "<html>Welcome</html>" }],
    ["a proxy's refusal", { status: 403, body: "Forbidden" }],
  ] as const)("from %s uses no retries", async (_, fate) => {
    const { app, network } = await newPhone(site);
    const id = await app.save();
    network.fate = () => fate;
    await expect(app.flush()).rejects.toThrow(OfflineError);
    expect([app.waits, app.car(id)!.pending!.state]).toEqual([[], "waiting"]);
  });

  test("from a busy server waits as long as it asks, and uses no retries", async () => {
    const { app, network, onServer } = await newPhone(site);
    await app.save();
    const busy = { status: 429, headers: { "retry-after": "7" } };
    network.next("POST /cars", busy, busy, busy, busy, { status: 408 });
    await app.flush();
    expect(app.waits).toEqual([7000, 7000, 7000, 7000, 5000]);
    expect([(await onServer()).length, network.count("POST /media")]).toEqual([1, 1]);
  });

  test("from a suspension or a sign-out keeps the car for the account's return", async () => {
    const { app, owner, disk, onServer } = await newPhone(site);
    const id = await app.save();
    await updateUser(site.db, owner.id, { suspendedAt: new Date() });
    await expect(app.flush()).rejects.toMatchObject({ code: "suspended" });
    await updateUser(site.db, owner.id, { suspendedAt: null });
    await owner.call(routes.signOut);
    await expect(app.flush()).rejects.toMatchObject({ status: 401 });

    const back = await startApp(disk, site.url, { ...owner, ...(await signIn(site, owner.email)) });
    await back.flush();
    expect(await onServer()).toMatchObject([{ id, widths: [10] }]);
  });

  test("at the quota parks the post until there is a subscription", async () => {
    const { app, owner, network, postCount } = await newPhone(site);
    await setPostCount(site, owner, 49);
    const [fiftieth, over, unposted] = [await app.save(), await app.save(), await app.save({}, [])];
    await app.flush();
    const states = [fiftieth, over, unposted].map((id) => app.car(id)!.pending?.state);
    expect(states).toEqual([undefined, "needsSubscription", undefined]);
    expect(app.events).toContainEqual({ type: "quotaReached", carId: over });

    await grantSubscription(site.db, owner.email, new Date("2100-01-01"));
    await app.retry(over);
    await app.flush();
    expect([await postCount(), network.count("POST /media")]).toEqual([51, 2]);
  });

  test("that is a refusal keeps its reason, and an edit mends it or a discard undoes it", async () => {
    const { app, onServer } = await newPhone(site);
    const id = await app.save({ forSale: true });
    await app.flush();
    expect(app.car(id)!.pending).toMatchObject({
      state: "refused",
      reason: "Enter an asking price.",
    });
    await app.editCars([id], { askingPrice: "40.00" });
    await app.flush();
    expect(await onServer()).toMatchObject([{ askingPrice: "40.00", widths: [10] }]);

    await app.editCars([id], { askingPrice: null });
    await app.flush();
    await app.discard(id);
    expect(app.view()).toMatchObject({
      unsentCount: 0,
      shelf: { cars: [{ askingPrice: "40.00" }] },
    });
  });

  test("because an upload was swept sends the photo again", async () => {
    const { app, owner, network, onServer } = await newPhone(site);
    await app.save({}, [21, 22]);
    network.fate = (request) => (request === "POST /media" ? "pass" : "cut");
    await expect(app.flush()).rejects.toThrow(OfflineError);
    await site.db.deleteFrom("media").where("ownerId", "=", owner.id).execute();
    network.fate = () => "pass";
    await app.flush();
    expect(await onServer()).toMatchObject([{ widths: [21, 22] }]);
  });
});

describe("with another device", () => {
  test("the last arrival wins, field by field", async () => {
    const { app, owner } = await newPhone(site);
    const id = await app.save({ notes: "Old" });
    await app.flush();
    await app.editCars([id], { color: "Red", series: "Here", notes: "Old" });
    await owner.call(routes.updateCar, { params: { id }, body: { color: "Blue", notes: "There" } });
    await app.flush();
    expect(app.car(id)).toMatchObject({ color: "Red", series: "Here", notes: "There" });
  });

  test("an album or photo deleted there costs no car and no new photo", async () => {
    const { app, owner, onServer } = await newPhone(site);
    const [gone, kept] = [await app.createAlbum("Gone"), await app.createAlbum("Kept")];
    const id = await app.save({}, [11, 12]);
    await app.flush();
    const { photoKeys } = app.car(id)!;
    await owner.call(routes.deleteAlbum, { params: { id: gone } });
    await owner.call(routes.updateCar, { params: { id }, body: { photoKeys: photoKeys.slice(1) } });

    await app.editCars([id], { photoKeys: [...photoKeys, await app.takePhoto(13)] });
    await app.save({ albumIds: [gone, kept] });
    await app.renameAlbum(gone, "Still gone");
    await app.flush();
    expect(await onServer()).toMatchObject([{ widths: [12, 13] }, { albumIds: [kept] }]);
    expect(app.view().unsentCount).toBe(0);
  });

  test("an edit of a car deleted there is parked with its photo and the reason", async () => {
    const { app, owner, restart } = await newPhone(site);
    const id = await app.save();
    await app.flush();
    const photoKeys = [await app.takePhoto(15)];
    await app.editCars([id], { photoKeys });
    await owner.call(routes.deleteCar, { params: { id } });
    await app.flush();
    await app.cache.pull();

    const later = await restart();
    const pending = { state: "refused", reason: "This car was deleted on another device." };
    expect(later.cars()).toMatchObject([{ id, photoKeys, pending }]);
    await later.discard(id);
    expect(later.cars()).toEqual([]);
  });
});
