import { carPatchSchema, fieldErrorsOf, type CarPatch } from "@shelfpark/contract";

const CHOSEN_FIELD_LABELS = {
  manufacturerId: "Manufacturer",
  scaleId: "Scale",
  condition: "Condition",
  packaging: "Packaging",
  private: "Visible to",
  currency: "Currency",
};

const TYPED_FIELD_LABELS = {
  currentValue: "Current value",
  purchasePrice: "Purchase price",
  series: "Series",
  storagePlace: "Storage place",
};

/** The fields that many cars may well share. */
export const BULK_FIELD_LABELS = { ...CHOSEN_FIELD_LABELS, ...TYPED_FIELD_LABELS };
export type BulkFieldName = keyof typeof BULK_FIELD_LABELS;

export function canBeCleared(name: BulkFieldName): boolean {
  return name in TYPED_FIELD_LABELS;
}

function fieldsFor(name: BulkFieldName, value: string): Record<string, unknown> {
  if (name === "private") return { private: value === "private" };
  // A request for a manufacturer would else move the car again once it is approved.
  if (name === "manufacturerId") return { manufacturerId: value, requestedManufacturer: null };
  return { [name]: value };
}

export function readBulkEdit(
  name: BulkFieldName,
  value: string | null,
): { patch?: CarPatch; problem?: string } {
  // Clearing a field on many cars has a switch of its own, so that a slip can't do it.
  if (!value?.trim())
    return { problem: canBeCleared(name) ? "Fill this in first." : "Choose one first." };
  const { data, error } = carPatchSchema.safeParse(fieldsFor(name, value));
  return error ? { problem: fieldErrorsOf(error)[name] } : { patch: data };
}
