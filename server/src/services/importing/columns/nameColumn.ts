import type { ColumnUse } from "@shelfpark/contract";
import { isModelNumber, makeNamed, splitName } from "../cells/names";
import { readYear } from "../cells/numbers";
import type { SheetRow } from "../files/sheet";
import { excerpt } from "../lineNotes";
import type { Ask } from "../questions";
import { isYear, shareOf } from "./contents";
import type { Column } from "./matchColumns";
import { fieldsTitled, NAME_FIELDS } from "./titles";

const MAX_CHOICES = 6;

function using(columns: Column[], use: ColumnUse): Column | undefined {
  return columns.find((column) => column.use === use);
}

/** 1 for the column after the make, and -1 for the one before it. */
function stepsFromMake({ index }: Column, columns: Column[]): number {
  return index - (using(columns, "make")?.index ?? Infinity);
}

function holdsWords({ sample }: Column): boolean {
  return shareOf(sample, (cell) => /\p{L}{2}/u.test(cell)) >= 0.5;
}

function fullNameShare({ sample }: Column): number {
  return shareOf(sample, (cell) => splitName(cell).make);
}

/** The columns that may hold the names, likeliest first: beside the make, or full of makes. */
function nameCandidates(columns: Column[]): Column[] {
  if (columns.length === 1) return columns;
  const free = columns
    .filter(({ use }) => use === "extra")
    .toSorted((a, b) => fullNameShare(b) - fullNameShare(a));
  const worded = free.filter(holdsWords);
  const besideMake = [
    ...free.filter((column) => stepsFromMake(column, columns) === 1),
    ...worded.filter((column) => stepsFromMake(column, columns) === -1),
  ];
  const fullNames = free.filter((column) => fullNameShare(column) > 0.5);
  return [besideMake, fullNames, worded].find((found) => found.length > 0) ?? free;
}

function chooseAmong(candidates: Column[], ask: Ask): Column | undefined {
  if (candidates.length < 2) return candidates[0];
  const choices = candidates
    .slice(0, MAX_CHOICES)
    .map(({ index, sample }): [string, string] => [String(index), excerpt(sample[0] ?? "", 24)]);
  const answer = ask("nameColumn", "Which of these names a car?", choices, choices[0]?.[0]);
  return candidates.find(({ index }) => String(index) === answer);
}

/** In "BMW, 2002, Heritage", what looks like the year may be the model. */
function yearOrModel(
  years: Column,
  followsMake: boolean,
  otherNames: Column | undefined,
  ask: Ask,
): "year" | "model" | undefined {
  if (years === otherNames || fieldsTitled(years.title)[0]) return "year";
  if (otherNames && fullNameShare(otherNames) > 0.5) return "year";
  const readsAsModel = shareOf(years.sample, (cell) => isModelNumber(cell) || !isYear(cell)) > 0.5;
  if (!followsMake && !readsAsModel) return "year";

  const isLikelyYear = !readsAsModel && otherNames && holdsWords(otherNames);
  return ask(
    "yearOrModel",
    `What is ${years.sample.find(isYear)} in column ${years.index + 1}?`,
    [
      ["model", "The model"],
      ["year", "The year"],
    ],
    followsMake && readsAsModel ? "model" : isLikelyYear ? "year" : undefined,
  );
}

/** For a sheet with no title above its names. Nothing, while a question is open. */
function findNames(columns: Column[], ask: Ask): Column | undefined {
  const candidates = nameCandidates(columns);
  const years = using(columns, "year");
  if (!years) return chooseAmong(candidates, ask);
  const meaning = yearOrModel(years, stepsFromMake(years, columns) === 1, candidates[0], ask);
  if (meaning !== "model") return meaning && chooseAmong(candidates, ask);

  const realYears = columns.find(
    ({ use, sample }) => use === "extra" && shareOf(sample, isYear) > 0.5,
  );
  if (realYears) realYears.use = "year";
  return years;
}

/** Beside "Model", a "Car" of Ford is the make. */
function checkName(columns: Column[]): void {
  const name = using(columns, "name");
  if (!name || !using(columns, "model") || using(columns, "make")) return;
  if (shareOf(name.sample, makeNamed) > 0.5) name.use = "make";
}

/** Beside "'67 Camaro", a "Year" of 2019 is when the toy came out. */
function checkYear(columns: Column[], rows: SheetRow[]): void {
  const year = using(columns, "year");
  const name = using(columns, "name") ?? using(columns, "castingName") ?? using(columns, "model");
  if (!year || !name || using(columns, "releaseYear")) return;
  const dated = rows
    .map(({ cells }) => [
      splitName(cells[name.index] ?? "").year,
      readYear(cells[year.index] ?? ""),
    ])
    .filter((years) => years.every(Boolean));
  if (shareOf(dated, ([named, given]) => named !== given) > 0.5) year.use = "releaseYear";
}

/** Every car needs a name. Finds its column, and corrects the matches that the names belie. */
export function settleNames(columns: Column[], sampleRows: SheetRow[], ask: Ask): void {
  const isTitled = columns.some(({ use }) => NAME_FIELDS.includes(use));
  const names = isTitled ? undefined : findNames(columns, ask);
  const make = using(columns, "make");
  if (names) names.use = make && make !== names ? "model" : "name";
  checkName(columns);
  checkYear(columns, sampleRows);
}
