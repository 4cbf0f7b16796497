import { describe, expect, test } from "vitest";
import { addUnsent, OUTBOX, replaceUnsent } from "../../app/src/services/chat/outbox";
import { openStorage } from "../../app/src/services/storage/storage";
import { openStoredValues, VALUE_PREFIX } from "../../app/src/services/storage/storedValues";
import { siteForTests } from "../support/siteForTests";
import { deviceOn, failWhenFull, newDisk, type Disk } from "./support/memoryDevice";
import { newPhone } from "./support/phone";

const site = await siteForTests();

test("a change from either of two tabs is sent, once", async () => {
  const { app, restart, network, onServer } = await newPhone(site);
  const otherTab = await restart();
  await Promise.all([app.save(), otherTab.save(), app.save(), otherTab.save()]);
  await Promise.all([app.flush(), otherTab.flush()]);
  expect(await onServer()).toHaveLength(4);
  expect([network.count("POST /cars"), network.count("POST /media")]).toEqual([4, 4]);
});

test("a car that another tab sends never leaves the grid", async () => {
  const { app, restart, network } = await newPhone(site);
  const id = await app.save();
  const shown: number[] = [];
  app.subscribe(() => shown.push(app.cars().length));
  await (await restart()).flush();

  network.fate = () => "cut";
  await app.queue.load();
  expect(new Set(shown)).toEqual(new Set([1]));
  expect(app.car(id)!.pending).toBeUndefined();
});

test("a draft that two tabs save is one car, unless one of them typed another over it", async () => {
  const { app, restart, onServer } = await newPhone(site);
  const id = await app.save({ color: "Red" }, [10]);
  await app.flush();
  const otherTab = await restart();
  expect(await otherTab.save({ id, color: "Red" }, [20])).toBe(id);
  const blue = await otherTab.save({ id, color: "Blue" }, [30]);
  await otherTab.flush();
  expect(await onServer()).toMatchObject([
    { id, color: "Red", widths: [20] },
    { id: blue, color: "Blue", widths: [30] },
  ]);
});

describe("an unsent message", () => {
  const message = (id: string) => ({ id, createdAt: "" });
  async function openTab(disk: Disk) {
    const values = openStoredValues(openStorage(deviceOn(disk)));
    await values.load();
    return values;
  }

  test("is kept by a tab that hasn't heard of it yet", async () => {
    const disk = newDisk();
    const tab = await openTab(disk);
    await addUnsent(tab, [message("a")]);
    const otherTab = await openTab(disk);
    await Promise.all([
      tab.load([VALUE_PREFIX + OUTBOX]),
      addUnsent(tab, [message("b")]),
      replaceUnsent(otherTab, "a", () => []),
    ]);
    expect(tab.get(OUTBOX)).toEqual([message("a"), message("b")]);
    await tab.load();
    expect(tab.get(OUTBOX)).toEqual([message("b")]);
  });

  test("is stored before its draft ends or, on a full disk, with the next one", async () => {
    const disk = newDisk();
    const tab = await openTab(disk);
    disk.before = failWhenFull;
    await expect(addUnsent(tab, [message("a")])).rejects.toThrow("no room");

    const actions: string[] = [];
    disk.before = (action) => actions.push(action);
    await Promise.all([addUnsent(tab, [message("b")]), tab.set("chatDraft/1", undefined)]);
    expect(actions).toEqual(["set", "remove"]);
    expect((await openTab(disk)).get(OUTBOX)).toEqual([message("a"), message("b")]);
  });
});
