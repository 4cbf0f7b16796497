import { get as httpGet, type IncomingMessage } from "node:http";
import { buffer } from "node:stream/consumers";
import { EXPORT_FORMATS, EXPORT_MEDIA_TYPES, routes } from "@shelfpark/contract";
import { updateUser } from "@shelfpark/server/models/accounts/users";
import { EXPORTS_PER_ACCOUNT, withExport } from "@shelfpark/server/services/exporting/exports";
import { openSource } from "@shelfpark/server/services/exporting/source";
import { writeWorkbook } from "@shelfpark/server/services/exporting/workbook";
import { StoreError } from "@shelfpark/server/storage/photoStore";
import { strFromU8, unzipSync } from "fflate";
import Papa from "papaparse";
import readExcelFile from "read-excel-file/node";
import { afterEach, describe, expect, test, vi } from "vitest";
import { busyCollector } from "../support/busyCollector";
import { addUnpostedCars, setPostCount } from "../support/collections";
import { signIn, signUp, type Collector } from "../support/collectors";
import { exported, storeCars } from "../support/exports";
import { report } from "../support/reportable";
import { siteForTests } from "../support/siteForTests";

const site = await siteForTests();
afterEach(() => vi.restoreAllMocks());

/** Leaves the body unread. */
function requestZip({ accessToken }: Collector) {
  const headers = { authorization: `Bearer ${accessToken}` };
  return new Promise<IncomingMessage>((resolve) =>
    httpGet(`${site.url}/export?format=zip`, { headers }, resolve),
  );
}

const rowsOf = (csv: Uint8Array | string) =>
  Papa.parse<Record<string, string>>(Buffer.from(csv).toString(), {
    header: true,
    skipEmptyLines: true,
  }).data;

test("every format is free, also when suspended, past the quota or without a profile", async () => {
  const ann = await signUp(site);
  await ann.addCar();
  await setPostCount(site, ann, 50);
  await updateUser(site.db, ann.id, { suspendedAt: new Date() });
  const nameless = await signIn(site, "nameless@example.test");

  for (const format of EXPORT_FORMATS) {
    for (const [who, name] of [
      [ann, ann.handle],
      [nameless, "account"],
    ] as const) {
      const response = await who.send(routes.exportCollection, { query: { format } });
      expect(Object.fromEntries(response.headers)).toMatchObject({
        "cache-control": "no-store",
        "content-type": expect.stringContaining(EXPORT_MEDIA_TYPES[format]),
        "content-disposition": expect.stringMatching(
          `^attachment; filename=shelfpark-${name}-[\\d-]{10}\\.${format}$`,
        ),
      });
      expect((await response.arrayBuffer()).byteLength).toBeGreaterThan(200);
    }
  }
  const refusal = await ann.refusal(routes.exportCollection, { query: { format: "doc\r\nX: 1" } });
  expect(refusal).toMatchObject({
    status: 400,
    fields: { format: expect.stringContaining("csv") },
  });
});

test("text that looks like a formula stays text, and a workbook's figures are typed", async () => {
  const ann = await signUp(site);
  const models = ["=1+1", "+1", "-1", "@SUM(A1)", "'67 Camaro", "a;=1", "</t><f>1</f>"];
  await storeCars(
    site,
    ann,
    models.map((model) => ({ model, purchasePrice: "2.50", purchaseDate: "2024-03-04" })),
  );

  const csv = await exported(ann, "csv");
  expect(csv.toString()).toMatch(/^\ufeffManufacturer,[^]*,"a;=1",/);
  expect(rowsOf(csv).map((row) => row.Model)).toEqual([
    "'=1+1",
    "'+1",
    "'-1",
    "'@SUM(A1)",
    ...models.slice(4),
  ]);

  const rows = (await readExcelFile(await exported(ann, "xlsx")))[0]!.data.slice(1);
  expect(rows.map((row) => row[3])).toEqual(models);
  expect(rows[0]).toEqual(expect.arrayContaining([1, 2.5, new Date("2024-03-04")]));
});

describe("the ZIP", () => {
  test("holds all of an account's data and photos, and nothing private of anyone else", async () => {
    const { ann, bob, admin, car, bobsCar, message } = await busyCollector(site);
    await report(ann, "car", await bob.addCar({ notes: "Bob's words", privateNote: "Bob's safe" }));
    const rude = await ann.call(routes.createComment, {
      params: bobsCar,
      body: { text: "So rude" },
    });
    await admin.call(routes.removeReported, {
      params: await report(bob, "comment", rude, "Bob's reason"),
    });

    const files = unzipSync(await exported(ann, "zip"));
    const json = (name: string) => JSON.parse(strFromU8(files[`${name}.json`]!));
    expect(json("account")).toEqual(await ann.call(routes.getMe));
    expect(files["cars.csv"]).toEqual(new Uint8Array(await exported(ann, "csv")));
    const counts = {
      ...{ cars: 3, albums: 4, "value-history": 1, imports: 1, likes: 1, comments: 3, blocks: 1 },
      ...{ following: 1, followers: 1, threads: 2, replies: 3, reports: 2, subscriptions: 1 },
      ...{ "manufacturer-requests": 1, devices: 1 },
    };
    for (const [name, count] of Object.entries(counts))
      expect(json(name), name).toHaveLength(count);
    expect(json("notifications")).toContainEqual(expect.objectContaining({ type: "like" }));
    expect(json("messages")).toMatchObject([{ to: bob.handle, text: message.text }]);

    const { photos, manufacturer } = json("cars").find(({ id }: { id: string }) => id === car.id);
    expect(manufacturer).toBe("Hot Wheels");
    const served = await (await fetch(car.photos[0]!.url)).arrayBuffer();
    expect(files[photos[0].file]).toEqual(new Uint8Array(served));
    const folders = Object.keys(files).flatMap((name) => /^photos\/(\w+)/.exec(name)?.[1] ?? []);
    expect(folders.sort().join(" ")).toBe("avatar board board board car car chat");

    const everything = Buffer.concat(Object.values(files)).toString();
    for (const secret of [
      bob.email,
      "Bob's",
      "Is it still for sale?",
      "So rude",
      "tokenHash",
      "proof",
    ]) {
      expect(everything).not.toContain(secret);
    }
  });

  test("names a photo after its car with nothing but letters and digits", async () => {
    const ann = await signUp(site);
    const sly = await ann.addCar({ make: "../../Citroën", model: 'C:\\"DS"\n<車>\u202e.exe' });
    await ann.addCar({ make: "𠮷".repeat(60), model: "𠮷".repeat(60) });
    const names = Object.keys(unzipSync(await exported(ann, "zip")));
    expect(names).toContain(`photos/car/citroen-c-ds-車-exe-${sly.id}-1.jpg`);
    expect(Buffer.byteLength(names.at(-1)!)).toBeLessThan(255);
  });

  test("loses no record between batches", async () => {
    const ann = await signUp(site);
    const ids = await addUnpostedCars(site, ann, 400);
    const history = Array.from({ length: 70 }, (_, n) => `${1950 + n}-01-01`).flatMap((date) =>
      ["EUR", "GBP", "JPY"].map((currency) => ({
        date,
        currency,
        totalValue: "1.00",
        carCount: 1,
      })),
    );
    await site.db
      .insertInto("valueSnapshots")
      .values(history.map((row) => ({ ...row, userId: ann.id })))
      .execute();

    const files = unzipSync(await exported(ann, "zip"));
    expect(JSON.parse(strFromU8(files["cars.json"]!))).toMatchObject(ids.map((id) => ({ id })));
    expect(JSON.parse(strFromU8(files["value-history.json"]!))).toEqual(history);
  });
});

describe("an export under way", () => {
  test("reads no further than its reader has come, and keeps no snapshot open", async () => {
    const ann = await signUp(site);
    const ids = await addUnpostedCars(site, ann, 201);
    let csv = "";
    await withExport(site.ctx, ann.id, "csv", async ({ content }) => {
      for await (const piece of content) {
        csv += piece;
        if (!String(piece).includes(ids[0]!)) continue;
        await ann.call(routes.updateCar, { params: { id: ids[200]! }, body: { model: "Renamed" } });
        await ann.addCar({ model: "Added since" });
      }
    });
    expect(rowsOf(csv).map((row) => row["Shelfpark ID"])).toEqual(ids);
    expect(rowsOf(csv).at(-1)).toMatchObject({ Model: "Renamed" });
  });

  test("waits for a slow client, counts against its account, and stops when the client goes", async () => {
    const [ann, bob] = await Promise.all([signUp(site), signUp(site)]);
    await ann.addCar({
      photoKeys: await Promise.all(Array.from({ length: 6 }, () => ann.upload())),
    });
    // Each photo is more than the network's buffers hold.
    const get = vi.spyOn(site.ctx.photos, "get").mockResolvedValue(Buffer.alloc(16e6));
    const unread = await Promise.all(
      Array.from({ length: EXPORTS_PER_ACCOUNT }, () => requestZip(ann)),
    );
    await expect.poll(() => get.mock.calls.length).toBeGreaterThanOrEqual(EXPORTS_PER_ACCOUNT);

    const refused = await requestZip(ann);
    expect([refused.statusCode, refused.headers["retry-after"]]).toEqual([429, "30"]);
    expect(rowsOf(await exported(bob, "csv"))).toEqual([]);

    for (const response of [...unread, refused]) response.destroy();
    await expect.poll(() => exported(ann, "csv").then(rowsOf)).toHaveLength(1);
    expect(get.mock.calls.length).toBeLessThanOrEqual(EXPORTS_PER_ACCOUNT * 3);
  });

  test("leaves a workbook unfinished when its cars can't be read", async () => {
    const source = await openSource(site.ctx, (await signUp(site)).id);
    const cars = () => {
      throw new Error("away");
    };
    await expect(buffer(writeWorkbook({ ...source, cars }))).rejects.toThrow("away");
  });

  test("breaks the download when the photo store fails, so that it can't pass for whole", async () => {
    const ann = await signUp(site);
    await ann.addCar();
    vi.spyOn(site.ctx.photos, "get").mockRejectedValue(new StoreError("away"));
    const logged = vi.spyOn(site.ctx.log, "error").mockReturnValue();
    await expect(exported(ann, "zip")).rejects.toThrow("terminated");
    await expect.poll(() => logged).toHaveBeenCalledOnce();
  });
});
