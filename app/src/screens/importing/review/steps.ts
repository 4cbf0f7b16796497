import {
  isSharedUse,
  type ColumnUse,
  type ImportOptions,
  type ImportPreview,
} from "@shelfpark/contract";

/** `preview` may lag behind `options`, so a control shows the collector's choice first. */
export interface StepProps {
  preview: ImportPreview;
  options: ImportOptions;
  choose(choices: ImportOptions): void;
}

export function countOpenQuestions({ questions }: ImportPreview): number {
  return questions.filter(({ answer }) => answer === null).length;
}

/** A field has one column, so choosing it for another takes it from the one that had it. */
export function withColumnUse(
  chosen: ImportOptions["columns"] = {},
  index: number,
  use: ColumnUse,
): ImportOptions["columns"] {
  const others = Object.entries(chosen).map(([other, had]) => [
    other,
    had === use && !isSharedUse(use) ? "extra" : had,
  ]);
  return { ...Object.fromEntries(others), [index]: use };
}
