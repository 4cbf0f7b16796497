import { z } from "zod";

export const FIRST_YEAR = 1900;

export function lastYear(): number {
  return new Date().getUTCFullYear() + 1;
}

function isInRange(year: number): boolean {
  return Number.isInteger(year) && year >= FIRST_YEAR && year <= lastYear();
}

const outOfRange = { error: () => `Enter a year from ${FIRST_YEAR} to ${lastYear()}.` };

export const yearSchema = z.number(outOfRange).refine(isInRange, outOfRange);

/** A calendar day with no time zone, such as "2026-03-31". */
export const daySchema = z.iso
  .date("Enter a date as year-month-day, such as 2026-03-31.")
  .refine((day) => isInRange(Number(day.slice(0, 4))), outOfRange);
