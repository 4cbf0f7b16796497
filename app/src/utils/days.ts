import { formatISO, subDays } from "date-fns";

/** A day of the device's own calendar, such as "2026-03-31". */
export function dayAgo(days: number): string {
  return formatISO(subDays(new Date(), days), { representation: "date" });
}
