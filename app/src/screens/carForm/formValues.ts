import {
  CAR_FIELD_NAMES,
  carFieldsSchema,
  carProblems,
  isPosted,
  type CarFields,
  type CarPatch,
  type FieldErrors,
} from "@shelfpark/contract";

const NUMBER_FIELDS = ["year", "releaseYear", "quantity"] as const;
const TYPED_FIELDS = [
  ...NUMBER_FIELDS,
  "make",
  "model",
  "series",
  "castingName",
  "color",
  "notes",
  "purchasePrice",
  "currentValue",
  "askingPrice",
  "itemNumber",
  "variation",
  "purchaseDate",
  "storagePlace",
  "privateNote",
] as const;

export type FieldName = keyof CarFields;
export type TypedFieldName = (typeof TYPED_FIELDS)[number];

/** A car's fields, with those that are typed held as the text that was typed. */
export type CarFormValues = Omit<CarFields, TypedFieldName> & Record<TypedFieldName, string>;

const typedFields = new Set<FieldName>(TYPED_FIELDS);
const numberFields = new Set<FieldName>(NUMBER_FIELDS);

export function toFormValues(car: CarFields): CarFormValues {
  const entries = CAR_FIELD_NAMES.map((name) => [
    name,
    typedFields.has(name) ? String(car[name] ?? "") : car[name],
  ]);
  return Object.fromEntries(entries) as CarFormValues;
}

function toInput(values: CarFormValues, name: FieldName): unknown {
  if (!typedFields.has(name)) return values[name];
  const text = String(values[name]).trim();
  if (text === "") return null;
  // Anything but digits stays text, which the schema refuses: Number would read "2e3" as a year.
  return numberFields.has(name) && /^\d+$/.test(text) ? Number(text) : text;
}

function isSame(a: unknown, b: unknown): boolean {
  return JSON.stringify(a) === JSON.stringify(b);
}

/** What differs from the saved car, exactly as it was typed. */
export function typedChanges(values: CarFormValues, saved: CarFields): Partial<CarFormValues> {
  const before = toFormValues(saved);
  const changed = CAR_FIELD_NAMES.filter((name) => !isSame(values[name], before[name]));
  return Object.fromEntries(changed.map((name) => [name, values[name]]));
}

/** Reads the fields that differ from the saved car, by the rules that the server applies. */
export function readCarForm(
  values: CarFormValues,
  saved: CarFields,
  needsPhoto: boolean,
): { patch: CarPatch; problems?: FieldErrors } {
  const patch: CarPatch = {};
  const unreadable: FieldErrors = {};
  // A blank car's model is the one saved value that breaks a rule, so it is always read.
  for (const name of ["model", ...Object.keys(typedChanges(values, saved))] as FieldName[]) {
    const { data, error } = carFieldsSchema.shape[name].safeParse(toInput(values, name));
    const problem = error?.issues[0]?.message;
    if (problem) unreadable[name] = problem;
    else if (!isSame(data, saved[name])) Object.assign(patch, { [name]: data });
  }
  // The field is out of sight, so what was left in it must not stop the save.
  if (!values.forSale) delete unreadable.askingPrice;

  const car = { ...saved, ...patch };
  const problems = { ...carProblems(car, needsPhoto || isPosted(car)), ...unreadable };
  return Object.keys(problems).length > 0 ? { patch, problems } : { patch };
}
