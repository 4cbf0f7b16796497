import { expect, test } from "vitest";
import { createQueryClient } from "../../app/src/api/queryClient";
import { restoreQueries } from "../../app/src/services/storage/persistedQueries";
import { openStoredValues } from "../../app/src/services/storage/storedValues";
import saved from "../fixtures/v1/device.json";
import { signUp } from "../support/collectors";
import { siteForTests } from "../support/siteForTests";
import { newDisk } from "./support/memoryDevice";
import { startApp } from "./support/phone";

const site = await siteForTests();
const owner = await signUp(site);

/** Each database has its own catalog ids, so the saved cars are given this one's. */
function withOurCatalog(text: string) {
  return text
    .replace(/(?<="manufacturerId":")[\w-]+/g, owner.manufacturerId("Hot Wheels"))
    .replace(/(?<="scaleId":")[\w-]+/g, owner.scaleId("1:64"));
}

function startOnSavedDevice() {
  const texts = new Map(
    Object.entries(saved.texts).map(([key, text]) => [key, withOurCatalog(text)]),
  );
  return startApp(
    { ...newDisk(), texts, photos: new Map(Object.entries(saved.photos)) },
    site.url,
    owner,
  );
}

test("a device saved in format 1 opens with every kind of queued change applied", async () => {
  const app = await startOnSavedDevice();
  expect(app.cars()).toMatchObject([
    { model: "Stratos", pending: { state: "waiting", isNew: true } },
    { model: "787B", pending: { state: "needsSubscription" } },
    {
      make: "Citroën",
      currentValue: "12.50",
      color: "Teal",
      quantity: 2,
      sales: [{ price: "9.00" }],
    },
  ]);
  const { shelf, requestedNames } = app.view();
  expect(shelf.albums.map(({ name }) => name).slice(3)).toEqual(["Vans", "Rally"]);
  expect([shelf.isComplete, requestedNames]).toEqual([true, ["Zylmex Minor"]]);

  const [values, queryClient] = [openStoredValues(app.storage), createQueryClient()];
  await Promise.all([values.load(), restoreQueries(app.storage, queryClient)]);
  expect(values.get("unsentProof")).toBe("local-example");
  expect(queryClient.getQueryData(["me"])).toMatchObject({ postCount: 50 });
});

test("a car queued in format 1 reaches today's server with its photo and album", async () => {
  const app = await startOnSavedDevice();
  await app.flush();
  const cars = await site.db.selectFrom("cars").selectAll().execute();
  expect(cars).toMatchObject([
    { model: "Stratos", photoKeys: { length: 1 }, albumIds: { length: 1 } },
  ]);
});
