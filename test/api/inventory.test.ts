import { CURRENCIES, routes } from "@shelfpark/contract";
import { withExport } from "@shelfpark/server/services/exporting/exports";
import { extractText } from "unpdf";
import { expect, test } from "vitest";
import { addUnpostedCars } from "../support/collections";
import { signUp } from "../support/collectors";
import { exported, storeCars } from "../support/exports";
import { siteForTests } from "../support/siteForTests";

const site = await siteForTests();

async function pagesOf(pdf: Buffer) {
  const { text } = await extractText(new Uint8Array(pdf));
  return text.map((page) => page.replace(/\s+/g, " "));
}

test("the inventory lists the cars in hand, with exact totals for each currency", async () => {
  const ann = await signUp(site);
  await ann.addCar({ purchasePrice: "0.10", currentValue: "1000.20", quantity: 3, private: true });
  await storeCars(site, ann, [
    { model: "Only paid", purchasePrice: "5.00" },
    { model: "Worthless", purchasePrice: "7.00", currentValue: "0.00", currency: "EUR" },
    { model: "Unknown" },
    { model: "Wanted", owned: false, currentValue: "99.00" },
    { model: "Gone", quantity: 0, currentValue: "99.00" },
  ]);
  const pdf = await exported(ann, "pdf");
  const [page] = await pagesOf(pdf);

  expect(page).toContain("USD 3 5 5.30 USD 3,005.60 USD EUR 1 1 7.00 EUR 0.00 EUR");
  expect(page).toMatch(
    /Nissan Skyline GT-R Hot Wheels · 1:64 Mint · Carded ?3 0.10 USD 1,000.20 USD 3,000.60 USD/,
  );
  expect(page).toContain("1 car has neither a price nor a value.");
  expect(page).toMatch(new RegExp(`${ann.handle} · \\w{3} \\d+, \\d{4} Page 1 of 1`));
  expect(page).not.toMatch(/Wanted|Gone/);
  expect(pdf.toString("latin1").match(/\/Subtype \/Image/g)).toHaveLength(1);
});

test("names are printed as typed, in any script, and never as commands", async () => {
  const ann = await signUp(site);
  const models = [
    "Citroën Škoda Żuk Việt",
    "Москвич Ωμέγα",
    "GT-R スカイライン 红旗 현대",
    ") Tj /JavaScript (\\",
  ];
  await storeCars(
    site,
    ann,
    [...models, "Two\nlines 🚗 \u{13000}", "Ambassador हिंद"].map((model) => ({ model })),
  );
  const pdf = await exported(ann, "pdf");
  const [page] = await pagesOf(pdf);
  for (const model of [...models, "Two lines 🚗 \ufffd"]) expect(page).toContain(model);
  // Shaped, this vowel sign stands before its consonant.
  expect(page).toMatch(/\u093f.{0,3}ह/);
  expect(pdf.includes("JavaScript")).toBe(false);
});

test.each([
  { cars: 0, currencies: 1 },
  { cars: 10, currencies: 1 },
  { cars: 11, currencies: 1 },
  { cars: 25, currencies: 25 },
  { cars: 40, currencies: 40 },
])(
  "pages are numbered rightly with $cars cars in $currencies currencies",
  async ({ cars, currencies }) => {
    const ann = await signUp(site);
    await storeCars(
      site,
      ann,
      Array.from({ length: cars }, (_, n) => ({
        model: "Capri",
        currency: CURRENCIES[n % currencies]!.code,
      })),
    );
    const pages = await pagesOf(await exported(ann, "pdf"));
    pages.forEach((page, n) => expect(page).toContain(`Page ${n + 1} of ${pages.length} `));
    expect(pages.join().split("Capri")).toHaveLength(cars + 1);
  },
);

test("an inventory whose list no longer adds up to its totals is never finished", async () => {
  const ann = await signUp(site);
  const ids = await addUnpostedCars(site, ann, 201, { currentValue: "1.00" });
  let repricing: Promise<unknown> | undefined;
  const reading = withExport(site.ctx, ann.id, "pdf", async ({ content }) => {
    for await (const piece of content) {
      if (!Buffer.from(piece).includes("/Page")) continue;
      await (repricing ??= ann.call(routes.updateCar, {
        params: { id: ids[200]! },
        body: { currentValue: "2" },
      }));
    }
  });
  await expect(reading).rejects.toMatchObject({ code: "collection_changed" });
});
