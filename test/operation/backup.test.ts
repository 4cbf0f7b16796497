import { exec } from "node:child_process";
import { mkdtemp, readFile, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { promisify } from "node:util";
import { routes } from "@shelfpark/contract";
import { expect, onTestFinished, test } from "vitest";
import { clusterForTest } from "../support/cluster";
import { signUp } from "../support/collectors";

const manual = await readFile(new URL("../../docs/deployment.md", import.meta.url), "utf8");

function runFromManual(title, env) {
  const script = manual.match(new RegExp(`# ${title}\\n[^\`]+`))[0];
  return promisify(exec)(`set -e\n${script}`, { env: { ...process.env, ...env } });
}

const bytesAt = async (url) => Buffer.from(await (await fetch(url)).arrayBuffer());

test("the documented backup restores cars, photos, search and sign-ins, and devices start afresh", async () => {
  const BACKUP = await mkdtemp(`${tmpdir()}/shelfpark-backup-`);
  onTestFinished(() => rm(BACKUP, { recursive: true }));
  const [lost, restored] = [await clusterForTest(), await clusterForTest()];
  const server = await lost.start();
  const ann = await signUp(lost);
  const car = await ann.addCar({ make: "Škoda", currentValue: "12.50" });
  const photo = await bytesAt(car.photos[0].url);

  await runFromManual("Back up", { ...lost.env, BACKUP });
  await ann.addCar({ model: "After the backup" });
  const { cursor } = await ann.call(routes.sync, { query: {} });
  await server.stop();

  await runFromManual("Restore", { ...restored.env, BACKUP });
  const { DATABASE_URL, MEDIA_DIR } = restored.env;
  await restored.start({ ...lost.env, DATABASE_URL, MEDIA_DIR });

  expect((await ann.call(routes.searchCars, { query: { q: "skoda" } })).items).toEqual([car]);
  expect(await bytesAt(car.photos[0].url)).toEqual(photo);
  expect(await ann.call(routes.getStats, { query: {} })).toMatchObject({
    totalValue: "12.50",
    carCount: 1,
  });

  // This write takes the revision that the device has already seen once.
  const added = await ann.addCar({ model: "After the restore" });
  const { reset, cars } = await ann.call(routes.sync, { query: { cursor } });
  expect([reset, cars.map(({ id }) => id).sort()]).toEqual([true, [car.id, added.id].sort()]);
});
