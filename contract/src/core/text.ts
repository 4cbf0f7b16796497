import { z } from "zod";

// PostgreSQL stores neither NUL nor half a surrogate pair, and spreadsheets no control character.
const UNSTORABLE = /(?![\t\n\r])[\p{Cc}\p{Cs}\uFFFE\uFFFF]/u;

export function textLength(text: string): number {
  return [...text].length;
}

/** Trimmed NFC text, measured in code points. */
export function textSchema(label: string, min: number, max: number): z.ZodString {
  const required = `${label} is required.`;
  const tooShort = min > 1 ? `${label} needs at least ${min} characters.` : required;
  return z
    .string({ error: (issue) => (issue.input == null ? required : `${label} must be text.`) })
    .trim()
    .normalize("NFC")
    .refine((text) => !UNSTORABLE.test(text), `${label} holds a hidden control character.`)
    .refine((text) => textLength(text) >= min, tooShort)
    .refine((text) => textLength(text) <= max, `${label} can be up to ${max} characters.`);
}

/** Text that may be left out: a blank becomes null. */
export function optionalTextSchema(
  label: string,
  max: number,
): z.ZodType<string | null, string | null> {
  return textSchema(label, 0, max)
    .nullable()
    .overwrite((text) => text || null);
}

// Letters whose accent Unicode does not split off.
const PLAIN_LETTERS: Record<string, string> = {
  ß: "ss",
  æ: "ae",
  œ: "oe",
  ø: "o",
  ł: "l",
  đ: "d",
  ı: "i",
  ς: "σ",
};

/** Text without its case and accents, for sorting and matching. */
export function foldText(text: string): string {
  if (/^[ -~]*$/.test(text)) return text.toLowerCase();
  return text
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[\u0300-\u036f]|\ufe0f/g, "")
    .replace(/[ßæœøłđıς]/g, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .normalize("NFC");
}

/** What is left of a name without case, accents, spaces and punctuation. */
export function nameKey(name: string): string {
  return foldText(name).replace(/[^\p{L}\p{M}\p{N}]/gu, "");
}
