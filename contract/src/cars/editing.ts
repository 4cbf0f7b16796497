import type { z } from "zod";
import type { FieldErrors } from "../core/errors";
import { idSchema } from "../core/route";
import { CAR_DEFAULTS, carFieldsSchema, type CarFields } from "./fields";
import { carState } from "./standing";

function listingProblem(car: CarFields, posted: boolean): string | undefined {
  if (carState(car) !== "owned") return "Only a car you own can be for sale.";
  if (car.private) return "A private car can't be for sale.";
  return posted ? undefined : "Add a photo before putting this car up for sale.";
}

/** The rules between a car's fields. An unposted car needs only its model. */
export function carProblems(car: CarFields, posted: boolean): FieldErrors {
  const problems: FieldErrors = {};
  if (posted) {
    // These rules also run beside field errors, when the list may be no list at all.
    if (!car.photoKeys?.length) problems.photoKeys = "Add at least one photo.";
    if (!car.manufacturerId) problems.manufacturerId = "Choose a manufacturer.";
    if (!car.scaleId) problems.scaleId = "Choose a scale.";
    if (!car.make) problems.make = "Make is required.";
  }
  if (car.forSale) {
    const problem = listingProblem(car, posted);
    if (problem) problems.forSale = problem;
    if (car.askingPrice === null) problems.askingPrice = "Enter an asking price.";
  }
  return problems;
}

export const carPatchSchema = carFieldsSchema.partial();
export type CarPatch = z.output<typeof carPatchSchema>;

const newCarFields = carPatchSchema.extend({ id: idSchema, model: carFieldsSchema.shape.model });
export type NewCar = z.output<typeof newCarFields>;

function newCarSchemaFor(needsPhoto: boolean): typeof newCarFields {
  return newCarFields.superRefine(
    (input, context) => {
      const posted = needsPhoto || Boolean(input.photoKeys?.length);
      const problems = carProblems({ ...CAR_DEFAULTS, currency: "", ...input }, posted);
      for (const [field, message] of Object.entries(problems)) {
        context.addIssue({ code: "custom", path: [field], message });
      }
    },
    // A form shows all of its errors at once.
    { when: ({ value }) => typeof value === "object" },
  );
}

export const newCarSchema = newCarSchemaFor(true);
export const newUnpostedCarSchema = newCarSchemaFor(false);

/** A car after an edit, with what follows from it. The phone and the server both apply this. */
export function applyCarPatch<Car extends CarFields>(
  car: Car,
  patch: CarPatch,
  wishlistId: string | undefined,
): Car {
  const next: Car = { ...car, ...patch };
  if (patch.private && patch.forSale === undefined) next.forSale = false;
  if (wishlistId && next.owned !== car.owned) {
    const others = next.albumIds.filter((id) => id !== wishlistId);
    next.albumIds = next.owned ? others : [...others, wishlistId];
  }
  return next;
}
