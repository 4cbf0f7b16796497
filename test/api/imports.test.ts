import { randomUUID } from "node:crypto";
import { deflateRawSync } from "node:zlib";
import { MAX_UNPOSTED_CARS, routes, type ImportOptions } from "@shelfpark/contract";
import { guardText, OWN_COLUMNS } from "@shelfpark/server/services/ownSheet";
import { strToU8, unzipSync, Zip, zipSync, type ZipInputFile } from "fflate";
import Papa from "papaparse";
import { describe, expect, test } from "vitest";
import writeExcelFile from "write-excel-file/node";
import { signUpAdmin } from "../support/admins";
import { signUp, type Collector } from "../support/collectors";
import { siteForTests } from "../support/siteForTests";

const site = await siteForTests();

function upload(file: string | Uint8Array, options?: ImportOptions) {
  return { file, body: options ? { options: JSON.stringify(options) } : {} };
}
const bringIn = (who: Collector, ...what: Parameters<typeof upload>) =>
  who.call(routes.createImport, upload(...what));
const preview = (who: Collector, ...what: Parameters<typeof upload>) =>
  who.call(routes.previewImport, upload(...what));

async function carsOf(who: Collector) {
  const { cars } = await who.call(routes.sync, { query: {} });
  return cars.sort((a, b) => a.createdAt.localeCompare(b.createdAt));
}

const LIST = `Make,Model,Color,Price,Albums
Ford,Capri,red,2.50,Rally
Ford,Capri,red,3.00,favorites
Opel,,blue,1.00,
Saab,900,black,4.00,Swedes`;

describe("an import", () => {
  test("adds good rows as unposted cars that only their owner sees", async () => {
    const [ann, bob] = await Promise.all([signUp(site), signUp(site)]);
    expect(await preview(ann, LIST)).toMatchObject({
      counts: { new: 3, known: 0, problem: 1 },
      newAlbums: ["Rally", "Swedes"],
      totals: [{ currency: "USD", paid: "9.50", worth: "9.50" }],
    });
    expect(await carsOf(ann)).toEqual([]);

    const defaults = { scaleId: ann.scaleId("1:64") };
    expect(await bringIn(ann, LIST, { defaults })).toMatchObject({
      created: 3,
      skipped: 1,
      problems: [{ line: 4, reason: "It has no model or name." }],
    });
    const cars = await carsOf(ann);
    expect(cars.map((car) => car.purchasePrice)).toEqual(["2.50", "3.00", "4.00"]);
    expect(cars[0]).toMatchObject({ ...defaults, photoKeys: [] });
    const { items: albums } = await ann.call(routes.listAlbums);
    expect(albums.map(({ name, carIds }) => `${name} ${carIds.length}`).join()).toBe(
      "Wishlist 0,Favorites 1,Display 0,Rally 1,Swedes 1",
    );
    expect(await ann.call(routes.getMe)).toMatchObject({ postCount: 0, carCount: 0 });
    expect(await bob.refusal(routes.getCar, { params: cars[0] })).toMatchObject({ status: 404 });
    expect((await bringIn(bob, LIST)).created).toBe(3);
  });

  test("adds nothing twice, however it is repeated", async () => {
    const ann = await signUp(site);
    const results = await Promise.all([1, 2, 3].map(() => bringIn(ann, LIST)));
    expect(results.map(({ created }) => created).sort()).toEqual([0, 0, 3]);

    const [header, ...rows] = LIST.replace("4.00", "9.00").toUpperCase().split("\n");
    const reworked = [header, ...rows.reverse()].join("\r\n").replaceAll(",", ";");
    const defaults = { manufacturerId: ann.manufacturerId("Norev") };
    expect((await bringIn(ann, reworked, { defaults })).created).toBe(0);
  });

  test("adds only a file's new rows, and of several copies the new one", async () => {
    const ann = await signUp(site);
    await bringIn(ann, LIST);
    const grown = LIST.replace("\n", "\nFord,Capri,red,7.00,\n").replace("Opel,,", "Opel,GT,");
    expect(await bringIn(ann, grown)).toMatchObject({ created: 2, skipped: 3, problems: [] });
    const prices = (await carsOf(ann)).map((car) => car.purchasePrice);
    expect(prices.sort()).toEqual(["1.00", "2.50", "3.00", "4.00", "7.00"]);
  });

  test("tells the same name apart by manufacturer", async () => {
    const ann = await signUp(site);
    for (const name of ["Matchbox", "Majorette"]) {
      const defaults = { manufacturerId: ann.manufacturerId(name) };
      expect((await bringIn(ann, "Ford Capri", { defaults })).created).toBe(1);
    }
  });

  test("knows a row whose car was edited or deleted, and brings one back only if asked", async () => {
    const ann = await signUp(site);
    await bringIn(ann, LIST);
    const [first, , last] = await carsOf(ann);
    await ann.call(routes.updateCar, { params: first!, body: { model: "Capri RS" } });
    await ann.call(routes.deleteCar, { params: last! });
    expect((await preview(ann, LIST)).counts).toMatchObject({ new: 0, known: 2, deleted: 1 });
    expect((await bringIn(ann, LIST, { restoreDeleted: true })).created).toBe(1);
    expect((await bringIn(ann, LIST, { restoreDeleted: true })).created).toBe(0);
  });

  test("of many rows previews the first hundred, and lists every problem", async () => {
    const ann = await signUp(site);
    const rows = Array.from({ length: 1200 }, (_, n) => `Car ${n},${n % 10 ? 1990 : "soon"}`);
    const file = ["Name,Year", ...rows].join("\n");
    const shown = await preview(ann, file);
    expect([shown.rows.length, shown.problems.length]).toEqual([100, 120]);
    const result = await bringIn(ann, file);
    expect(await ann.call(routes.undoImport, { params: result })).toEqual({
      removed: 1080,
      kept: 0,
    });
  });
});

test("Undo spares what was edited or posted since, and is its owner's alone", async () => {
  const [ann, bob] = await Promise.all([signUp(site), signUp(site)]);
  const { id } = await ann.call(routes.createImport, {
    ...upload(LIST),
    fileName: "my%20cars.csv",
  });
  const params = { id };
  const [edited, posted] = await carsOf(ann);
  const { photoKeys, manufacturerId, scaleId } = await ann.carInput();
  await ann.call(routes.updateCar, { params: edited!, body: { color: "pink" } });
  await ann.call(routes.updateCar, {
    params: posted!,
    body: { photoKeys, manufacturerId, scaleId },
  });
  expect((await ann.call(routes.listImports)).items).toMatchObject([
    { id, fileName: "my cars.csv" },
  ]);

  expect(await bob.refusal(routes.undoImport, { params })).toMatchObject({ status: 404 });
  expect(await ann.call(routes.undoImport, { params })).toEqual({ removed: 1, kept: 2 });
  expect(await ann.call(routes.undoImport, { params })).toEqual({ removed: 0, kept: 2 });
  expect((await carsOf(ann)).map((car) => car.id)).toEqual([edited!.id, posted!.id]);
  const { items: albums } = await ann.call(routes.listAlbums);
  expect(albums.slice(3).map(({ name }) => name)).toEqual(["Rally"]);
  expect((await ann.call(routes.listImports)).items).toEqual([]);
  expect((await bringIn(ann, LIST)).created).toBe(1);
});

test("Undo takes neither a deleted album nor a newly listed manufacturer for an edit", async () => {
  const ann = await signUpAdmin(site);
  const params = await bringIn(ann, "Maker,Model,Album\nZed,Edited,Box\nZed,Both,Box\n,Filed,Box");
  const [edited] = await carsOf(ann);
  await ann.call(routes.updateCar, { params: edited!, body: { color: "pink" } });
  await ann.call(routes.deleteAlbum, { params: { id: edited!.albumIds[0]! } });
  const { id } = await ann.call(routes.addManufacturer, { body: { name: "Zed" } });

  expect(await ann.call(routes.undoImport, { params })).toEqual({ removed: 2, kept: 1 });
  expect(await carsOf(ann)).toMatchObject([{ model: "Edited", manufacturerId: id }]);
});

test("our own sheet is known by its ids, and a copied row is a new car", async () => {
  const ann = await signUp(site);
  const { id } = await ann.addCar({ model: "=GT", notes: "n/a", forSale: true, askingPrice: "40" });
  const car = await site.db
    .selectFrom("cars")
    .selectAll()
    .where("id", "=", id)
    .executeTakeFirstOrThrow();
  const row = OWN_COLUMNS.map(({ write }) => guardText(String(write(car, new Map()) ?? "")));
  const file = Papa.unparse([OWN_COLUMNS.map(({ title }) => title), row, row]);

  expect(await bringIn(ann, file)).toMatchObject({ created: 1, skipped: 1, problems: [] });
  expect((await bringIn(ann, file)).created).toBe(0);
  expect((await carsOf(ann)).find((other) => other.id !== id)).toMatchObject({
    model: "=GT",
    notes: "n/a",
    privateNote: null,
    forSale: false,
    askingPrice: "40.00",
  });
});

describe("a workbook", async () => {
  const ann = await signUp(site);
  const workbook = await writeExcelFile([
    { sheet: "Cover", data: [["Bone Shaker"]] },
    {
      sheet: "Summary",
      data: [
        ["Brand", "Count"],
        ["Norev", 1],
      ],
    },
    {
      sheet: "Cars",
      data: [
        ["Make", "Model", "Scale", "Price", "Bought"],
        [],
        [
          "Porsche",
          911,
          { value: 124 / 1440, format: "hh:mm" },
          { value: 0.1 + 0.2, format: "#,##0.00 [$€-407]" },
          { value: new Date("2024-03-04"), format: "dd/mm/yyyy" },
        ],
      ],
    },
  ]).toBuffer();

  function withSheet(xml: Uint8Array) {
    const parts = { ...unzipSync(workbook), "xl/worksheets/sheet1.xml": xml };
    return Buffer.from(zipSync(parts, { level: 1 }));
  }

  test("gives the sheet with column titles, or the one asked for", async () => {
    const car = {
      model: "911",
      scaleId: ann.scaleId("1:64"),
      purchasePrice: "0.30",
      currency: "EUR",
      purchaseDate: "2024-03-04",
    };
    expect(await preview(ann, workbook)).toMatchObject({
      sheets: ["Cover", "Summary", "Cars"],
      rows: [{ line: 3, car, problems: [], remarks: [] }],
    });
    const cover = await preview(ann, workbook, { sheet: "Cover" });
    expect(cover.rows).toMatchObject([{ car: { model: "Bone Shaker" } }]);
  });

  test("that unpacks past the limit is refused, also if it understates its size", async () => {
    const trueSize = 201 * 1024 * 1024;
    const packed = deflateRawSync(Buffer.alloc(trueSize), { level: 1 });
    for (const size of [trueSize, 1000]) {
      const chunks: Uint8Array[] = [];
      const zip = new Zip((_, chunk) => chunks.push(chunk));
      const part: ZipInputFile = { filename: "xl/workbook.xml", size, crc: 0, compression: 8 };
      zip.add(part);
      part.ondata!(null, packed, true);
      zip.end();
      const file = Buffer.concat(chunks);
      expect(await ann.refusal(routes.previewImport, { file })).toMatchObject({
        status: 413,
        message: expect.stringContaining("200 MB unpacked"),
      });
    }
  });

  const cellAt = (address: string, type = "n") =>
    withSheet(
      strToU8(
        `<worksheet><sheetData><row r="1"><c r="A1"><v>911</v></c><c r="${address}" t="${type}"><v>1</v></c></row></sheetData></worksheet>`,
      ),
    );

  test("has its error cells pointed out", async () => {
    const { problems } = await preview(ann, cellAt("B1", "e"), {
      sheet: "Cover",
      columns: { 0: "name", 1: "currentValue" },
    });
    expect(problems).toMatchObject([{ line: 1, reason: expect.stringContaining("an error") }]);
  });

  test("is read as its cells are shown, and a sheet called Wishlist is one", async () => {
    const prices = ['#,##0.00\\ "€"', "[$£-809]0.00", "0\\ [$SEK]", "[$-407]0.000"];
    const rows = prices.map((format) => [
      "Deora",
      { value: 1.125, format },
      { value: 123, format: "00000" },
    ]);
    const data = [["Name", "Price", "SKU"], ...rows];
    const shown = await preview(
      ann,
      await writeExcelFile([{ sheet: "Wishlist", data }]).toBuffer(),
    );
    const car = { purchasePrice: "1.13", itemNumber: "00123", owned: false };
    expect(shown.rows).toMatchObject(
      ["EUR", "GBP", "SEK", "USD"].map((currency) => ({ car: { ...car, currency } })),
    );
  });

  test.each([
    ["too_many_rows", cellAt("A1048576")],
    ["too_many_columns", cellAt("XFD1")],
    ["unreadable_workbook", workbook.subarray(0, 1500)],
    ["unreadable_workbook", Buffer.from(workbook).fill(7, 100, 900)],
    ["unreadable_workbook", zipSync({ "notes.txt": strToU8("Ford Capri") })],
  ])("is refused as %s", async (code, file) => {
    expect(await ann.refusal(routes.createImport, { file })).toMatchObject({ status: 400, code });
  });
});

describe("refusals say why", async () => {
  const ann = await signUp(site);

  test.each([
    ["CSV UTF-8", upload(Buffer.from("Name\nCitroën DS", "latin1"))],
    ["CSV UTF-8", upload(Buffer.from("Name\nDeora", "utf16le"))],
    ["no cars", upload(" \n")],
    ["50,000 rows", upload(`Name\n${"Deora\n".repeat(50_001)}`)],
    ["200 columns", upload("a,".repeat(201))],
    ["too long", upload("a".repeat(2_000_000))],
    ["20 MB", upload(Buffer.alloc(20 * 1024 * 1024 + 1))],
    ["valid JSON", { file: LIST, body: { options: "{" } }],
    ["same field", upload(LIST, { columns: { 0: "model", 1: "model" } })],
    ["scale isn't listed", upload(LIST, { defaults: { scaleId: randomUUID() } })],
    ["no filled sheet", upload(LIST, { sheet: "Cars" })],
  ])("%s", async (words, request) => {
    const { status, message } = await ann.refusal(routes.createImport, request);
    expect([400, 413]).toContain(status);
    expect(message).toContain(words);
  });

  test("an account that would pass its limit gets none of the rows", async () => {
    const unpostedCarCount = MAX_UNPOSTED_CARS - 2;
    await site.db.updateTable("users").set({ unpostedCarCount }).where("id", "=", ann.id).execute();
    const { message } = await ann.refusal(routes.createImport, upload(LIST));
    expect(message).toContain("room for 2 more");
    expect(await carsOf(ann)).toEqual([]);
  });
});
