import { MAX_NAME_LENGTH, nameKey, textLength } from "@shelfpark/contract";
import type { Catalog } from "../catalog";
import { makeNamed, splitName, takeLeading, type NameParts } from "../cells/names";
import type { Facts } from "../cells/reading";
import { excerpt } from "../lineNotes";
import type { Gathered } from "./readCells";

const SCALE_WORD = /(?:^| )\(?(1[:/]\d{2,3})\)?(?= |$)/;
/** What a workbook holds for a Saab 9-3. */
const DAY = /^\d{4}-\d\d-\d\d$/;

/** Takes the scale and the manufacturer out of a line such as "Norev 1:43 Citroën DS". */
function splitLine(line: string, facts: Facts, catalog: Catalog): NameParts {
  const scale = SCALE_WORD.exec(line)?.[1];
  const scaleId = scale && catalog.scaleIdOf(scale);
  if (scaleId) facts.scaleId ??= scaleId;
  const name = (scaleId && line.replace(SCALE_WORD, "").trim()) || line;

  const [manufacturer, rest] = takeLeading(name, (words) =>
    makeNamed(words) ? undefined : catalog.manufacturerNamed(words),
  );
  const parts = manufacturer && splitName(rest);
  // Many manufacturers are plain words, so one counts only before a real car: not in "Spark Plug".
  if (!parts?.make && !parts?.year) return splitName(name);
  if (!facts.unlistedManufacturer) facts.manufacturerId ??= manufacturer?.id;
  return parts;
}

function isSameMake(typed: string, found: string): boolean {
  return nameKey(makeNamed(typed) ?? typed) === nameKey(found);
}

/** Fills in the make, model and year from a full name, which is kept as the casting name. */
export function offerFromName(
  { facts, remarks, noteLines, unreadable }: Gathered,
  catalog: Catalog,
): void {
  if (facts.name && facts.castingName && facts.name !== facts.castingName) {
    noteLines.push(`Name: ${facts.name}`);
  }
  facts.castingName ??= facts.name ?? null;
  const name = facts.model ?? facts.name ?? facts.castingName;
  if (DAY.test(name ?? "")) unreadable.push(`A spreadsheet turned its name into the date ${name}.`);
  if (!name || (facts.model && facts.make)) return;

  const parts = splitLine(name, facts, catalog);
  const contradicts = facts.make && parts.make && !isSameMake(facts.make, parts.make);
  const model = contradicts ? name : parts.model;
  facts.make ??= parts.make ?? null;
  facts.year ??= parts.year ?? null;
  facts.model = model;
  if (textLength(model) > MAX_NAME_LENGTH) {
    facts.model = excerpt(model, MAX_NAME_LENGTH);
    remarks.push("The model is shortened. The casting name holds the whole name.");
  }
  if (facts.model !== name) facts.castingName ??= name;
}
