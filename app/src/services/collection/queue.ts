import { createSignal } from "../../utils/signal";
import type { Storage } from "../storage/storage";
import type { Change } from "./changes";
import type { Parking } from "./types";

export const QUEUE_PREFIX = "queue/";
const PARKED = "/parked";
const POSITION_DIGITS = 10;

/** The unsent changes to one car, album or request, oldest first. */
export interface Line {
  id: string;
  changes: [Change, ...Change[]];
  /** The record of each change. */
  keys: string[];
  /** Noted beside the newest change, so that any further change gives the line another go. */
  parking?: Parking;
}

/**
 * Each change is a record of its own that is written once and never rewritten, so neither a crash
 * nor a second browser tab can overwrite one. What is in memory is only ever read from the device.
 */
export interface Queue {
  /** By id, in the order of their first changes. */
  lines(): ReadonlyMap<string, Line>;
  load(): Promise<void>;
  append(changes: Change[]): Promise<void>;
  remove(keys: string[]): Promise<void>;
  park(lines: [Line, Parking][]): Promise<void>;
  unpark(which: (line: Line) => boolean): Promise<void>;
  subscribe(listener: () => void): () => void;
}

export function hasFailed({ parking }: Line): boolean {
  return parking?.state === "failed";
}

function parkingKey({ keys }: Line): string {
  return keys.at(-1) + PARKED;
}

function positionOf(key: string | undefined): number {
  return key ? parseInt(key.slice(QUEUE_PREFIX.length), 10) : 0;
}

function toLines(changes: Map<string, Change>, parkings: Map<string, Parking>): Map<string, Line> {
  const lines = new Map<string, Line>();
  for (const [key, change] of changes) {
    const line = lines.get(change.id);
    line?.changes.push(change);
    line?.keys.push(key);
    if (!line) lines.set(change.id, { id: change.id, changes: [change], keys: [key] });
  }
  for (const line of lines.values()) line.parking = parkings.get(parkingKey(line));
  return lines;
}

/** `fetchResults` runs before a change that another tab has sent stops being shown. */
export function openQueue(storage: Storage, fetchResults: () => Promise<void>): Queue {
  const lock = storage.lock("queue");
  const changed = createSignal();
  // Those that a full device had no room for. Without them, their lines would be sent without end.
  const unwrittenParkings = new Map<string, Parking>();
  let known = new Map<string, Change>();
  let lines = new Map<string, Line>();

  async function readFromDevice(): Promise<void> {
    const keys = await storage.keys(QUEUE_PREFIX);
    const isParking = (key: string): boolean => key.endsWith(PARKED);
    const parkings = await storage.read<Parking>(keys.filter(isParking));
    const fresh = await storage.read<Change>(
      keys.filter((key) => !isParking(key) && !known.has(key)),
    );
    const current = new Map(
      keys.flatMap((key) => {
        const change = known.get(key) ?? fresh.get(key);
        return change ? [[key, change]] : [];
      }),
    );
    if ([...known.keys()].some((key) => !current.has(key))) await fetchResults();
    known = current;
    lines = toLines(known, new Map([...parkings, ...unwrittenParkings]));
    changed.emit();
  }

  async function writeAtEnd(changes: Change[]): Promise<void> {
    const next = positionOf((await storage.keys(QUEUE_PREFIX)).at(-1)) + 1;
    // Positions start again when the queue empties, so this keeps a key from being used twice.
    const unique = storage.newId();
    const keyAt = (position: number): string =>
      `${QUEUE_PREFIX}${String(position).padStart(POSITION_DIGITS, "0")}-${unique}`;
    await storage.write(changes.map((change, index) => [keyAt(next + index), change]));
  }

  function writeParkings(records: [string, Parking][]): Promise<void> {
    return storage.write(records).catch(() => {
      for (const [key, why] of records) unwrittenParkings.set(key, why);
    });
  }

  async function erase(keys: string[]): Promise<void> {
    await storage.remove(keys);
    for (const key of keys) {
      known.delete(key);
      unwrittenParkings.delete(key);
    }
  }

  async function update<Item>(
    items: Item[],
    write: (items: Item[]) => Promise<void>,
  ): Promise<void> {
    if (items.length > 0) await lock(() => write(items).then(readFromDevice));
  }

  return {
    lines: () => lines,
    subscribe: changed.subscribe,
    load: () => lock(readFromDevice),
    append: (changes) => update(changes, writeAtEnd),
    remove: (keys) =>
      update(
        keys.flatMap((key) => [key + PARKED, key]),
        erase,
      ),
    park: (parked) =>
      update(
        parked.map(([line, why]): [string, Parking] => [parkingKey(line), why]),
        writeParkings,
      ),
    unpark(which) {
      const chosen = [...lines.values()].filter((line) => line.parking && which(line));
      return update(chosen.map(parkingKey), erase);
    },
  };
}
