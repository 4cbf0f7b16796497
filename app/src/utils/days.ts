import { formatISO } from "date-fns/formatISO";
import { subDays } from "date-fns/subDays";

/** A day of the device's own calendar, such as "2026-03-31". */
export function dayOf(moment: Date): string {
  return formatISO(moment, { representation: "date" });
}

export function dayAgo(days: number): string {
  return dayOf(subDays(new Date(), days));
}
