import type { SheetField } from "@shelfpark/contract";
import { gradeOf } from "../cells/wordReaders";
import { isPlaceholder, readYesNo } from "../cells/words";
import { shareOf, type Recognize } from "./contents";
import { fieldsTitled } from "./titles";

const TITLE_SCORE = 2;
const MOST = 0.6;

/** Whatever their column is called, these are told by what it holds. */
const UNMISTAKABLE: SheetField[] = ["manufacturer", "make", "scale", "condition", "packaging"];
/** Their titles also stand above other things, as "Status" does above "On display". */
const WORD_FIELDS: SheetField[] = ["packaging", "state", "chaseKind"];
const YES_NO_FIELDS: SheetField[] = ["forSale", "openToTrades", "private"];
const AMOUNT_FIELDS: SheetField[] = ["purchasePrice", "currentValue"];

/** How well each field that a column may hold fits it. The higher claim gets the field. */
export function scoreColumn(
  column: { title: string; sample: string[] },
  recognize: Recognize,
  hasKnownTitles: boolean,
): Map<SheetField, number> {
  const sample = column.sample.filter((cell) => !isPlaceholder(cell));
  const titled = fieldsTitled(column.title);
  const share = (...fields: SheetField[]): number =>
    shareOf(sample, (cell) => recognize(cell).some((field) => fields.includes(field)));
  // Beside a 2, a 1 under "Box" is the number of a box and no yes.
  const isCounted = sample.some((cell) => Number(cell) > 1);
  const yesNoShare = isCounted ? 0 : shareOf(sample, (cell) => readYesNo(cell) !== undefined);
  const belies = (field: SheetField): boolean => {
    if (field === "sales") return true;
    if (field === "condition") return shareOf(sample, (cell) => gradeOf(cell).some(Boolean)) < 0.5;
    if (YES_NO_FIELDS.includes(field)) return yesNoShare < 0.5;
    return WORD_FIELDS.includes(field) && share(field) + yesNoShare < 0.5;
  };

  const scores = new Map<SheetField, number>();
  for (const field of titled.filter((field) => !belies(field))) {
    scores.set(field, TITLE_SCORE + share(field));
  }

  // "Brand" may hold Hot Wheels, Porsche or both: the title only tips the balance.
  const isBrand = titled.includes("make") || titled.includes("manufacturer");
  if (isBrand || (titled.length === 0 && share("make", "manufacturer") >= MOST)) {
    // Beside a column that says Hot Wheels, the one that says Mattel is the less telling.
    const parentShare = shareOf(sample, (cell) => /^mattel$/i.test(cell));
    for (const field of ["make", "manufacturer"] as const) {
      const title = titled.includes(field) ? TITLE_SCORE : TITLE_SCORE - 0.3;
      const holdsTheOther = share("make", "manufacturer") - share(field) >= MOST;
      if (holdsTheOther) scores.delete(field);
      else scores.set(field, (isBrand ? title : 0) + share(field) - parentShare / 2);
    }
  } else if (titled.length === 0) {
    // Among titles that we know, an unknown one such as "Wheel color" means something else.
    for (const field of new Set(sample.flatMap(recognize))) {
      const counts = !hasKnownTitles || !column.title || UNMISTAKABLE.includes(field);
      // One score for all, so that the columns' order decides: paid comes before value.
      if (counts && share(field) >= MOST) scores.set(field, MOST);
    }
    // Some programs write every whole number so, and a count of 2.0 is no price.
    if (sample.every((cell) => /^\d+[.,]0$/.test(cell))) {
      for (const field of AMOUNT_FIELDS) scores.delete(field);
    }
  }
  return scores;
}
