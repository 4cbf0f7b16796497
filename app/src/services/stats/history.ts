import type { Stats, StatsRange } from "@shelfpark/contract";
import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";
import { sub } from "date-fns/sub";
import type { Duration } from "date-fns";

export type Snapshot = Stats["history"][number];

interface Timeline {
  /** The day at which the time axis begins. It ends with the last snapshot, which is today's. */
  from: string;
  snapshots: Snapshot[];
}

const SHORTEST_SPANS: Record<StatsRange, Duration> = {
  "1M": { months: 1 },
  "6M": { months: 6 },
  "1Y": { years: 1 },
  All: { days: 6 },
};

/** Snapshots are dated in UTC. */
export function snapshotDay(now: Date): string {
  return now.toISOString().slice(0, 10);
}

/** The server's snapshots within a range, with the device's own totals as today's. */
export function timelineOf(
  history: readonly Snapshot[],
  today: Snapshot,
  range: StatsRange,
): Timeline {
  const past = history.filter(({ date }) => date < today.date);
  const rangeStart = lightFormat(sub(parseISO(today.date), SHORTEST_SPANS[range]), "yyyy-MM-dd");
  const firstDay = past[0]?.date ?? today.date;
  const from = range === "All" && firstDay < rangeStart ? firstDay : rangeStart;
  return { from, snapshots: [...past.filter(({ date }) => date >= from), today] };
}
