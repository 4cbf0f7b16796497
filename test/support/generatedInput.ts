import fc from "fast-check";

const AWKWARD_TEXT = [
  "",
  " ",
  "\0",
  "a\0b",
  "\ud800",
  "%",
  "_",
  "\\",
  "'",
  '"',
  "';--",
  "a:* & !b",
  "<b>",
  "=1+1",
  "\r\nX: y",
  "__proto__",
  "🚗",
  "ﷺ".repeat(60),
  "x".repeat(5000),
  "-1",
  "1e999",
  "99999999999999999999",
  "0000-00-00",
  "2026-02-30",
  "{}",
  "[]",
  "null",
];
const AWKWARD_POSITIONS = [
  0,
  -1,
  2 ** 31,
  2 ** 53 - 1,
  1e300,
  0.5,
  "\0",
  "\ud800",
  "0000-01-01T00:00:00.000Z",
  "9999-12-31T23:59:59.999Z",
  "00000000-0000-4000-8000-000000000001",
  null,
];

const awkward = fc.oneof(
  fc.constantFrom(...AWKWARD_TEXT),
  fc.jsonValue({ maxDepth: 2 }),
  fc.double(),
  fc.maxSafeInteger(),
);

const position = fc.constantFrom(...AWKWARD_POSITIONS);
const forgedCursor = fc
  .oneof(position, fc.array(position, { maxLength: 3 }))
  .map((value) => Buffer.from(JSON.stringify(value)).toString("base64url"));

/** Values for a JSON schema: mostly fitting, with real ones by field name from `known`, and some not. */
export function generatedInput(schema, known, name = "") {
  const fitting = fittingValue(schema, known, name);
  return name ? fc.oneof({ arbitrary: fitting, weight: 7 }, awkward) : fitting;
}

function fittingValue(schema, known, name) {
  if (name === "cursor") return forgedCursor;
  if (schema.anyOf)
    return fc.oneof(...schema.anyOf.map((option) => fittingValue(option, known, name)));
  if (schema.enum) return fc.constantFrom(...schema.enum);
  switch (schema.type) {
    case "null":
      return fc.constant(null);
    case "boolean":
      return fc.boolean();
    case "array":
      return fc.array(generatedInput(schema.items ?? {}, known, name), { maxLength: 3 });
    case "object": {
      const fields = Object.entries(schema.properties ?? {}).map(([key, property]) => {
        const value = generatedInput(property, known, key);
        // Few optional fields at a time, or hardly any input would get past validation.
        const rarely = fc.oneof({ arbitrary: fc.constant(undefined), weight: 3 }, value);
        return [key, schema.required?.includes(key) ? value : rarely];
      });
      return fc.record(Object.fromEntries(fields), { noNullPrototype: true });
    }
  }
  if (known[name]) return fc.constantFrom(...known[name]);
  if (schema.format === "uuid") return fc.uuid();
  if (schema.format === "date") return fc.constant("2026-03-31");
  if (schema.type === "integer" || schema.type === "number")
    return fc.integer({ min: 0, max: 100 });
  return fc.oneof(fc.nat(999).map(String), fc.string({ unit: "grapheme" }));
}
