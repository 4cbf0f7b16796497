import type { CarState, SheetCar } from "@shelfpark/contract";
import type { z } from "zod";
import type { Catalog } from "../catalog";
import type { Conventions } from "../conventions";

/** What cells say of a car. */
export interface Facts extends Partial<SheetCar> {
  name?: string;
  state?: CarState;
  exportedId?: string;
  /** As typed, for one that isn't on our list. */
  unlistedManufacturer?: string;
}

export interface Reading {
  facts?: Facts;
  /** Holds unless another column says otherwise, as "MOC" under Condition means carded. */
  implied?: Facts;
  /** The currency sign that the cell carries. */
  sign?: string;
  /** Says how the facts fall short of the cell's text, which then goes into the private note. */
  remark?: string;
  /** Why the cell can't be read. */
  problem?: string;
}

interface CellContext {
  title: string;
  catalog: Catalog;
  conventions: Conventions;
}

export type Reader = (text: string, context: CellContext) => Reading;

/** Puts a value through the rule that the car form has for it. */
export function checked<Field extends keyof Facts>(
  field: Field,
  schema: z.ZodType<Facts[Field]>,
  value: unknown,
): Reading {
  const { data, error } = schema.safeParse(value);
  return error ? { problem: error.issues[0]?.message } : { facts: { [field]: data } };
}
