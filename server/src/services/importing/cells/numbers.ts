const EXPONENT = /^\d[.,]\d+e[+-]?\d{1,2}$/i;
const WHOLE = /^(\d+|[1-9]\d{0,2}(?:[.,\s']\d{3})+)(?:[.,]0{1,2})?$/;

/** Digits as a keyboard gives them, for full-width ones and a spreadsheet's `1.99E+03`. */
export function plainDigits(text: string): string {
  const plain = text.normalize("NFKC");
  return EXPONENT.test(plain) ? String(Number(plain.replace(",", "."))) : plain;
}

/** Reads `1968`, `1968.0` and `1,968`. */
export function readWholeNumber(text: string): number | undefined {
  const digits = WHOLE.exec(plainDigits(text))?.[1];
  return digits === undefined ? undefined : Number(digits.replace(/\D/g, ""));
}

/** The latest year, up to next year, that ends in two digits. */
export function fullYear(twoDigits: number): number {
  const latest = new Date().getUTCFullYear() + 1;
  return latest - ((latest - twoDigits) % 100);
}

/** Reads `1971` and `’71`. */
export function readYear(text: string): number | undefined {
  const short = /^['’‘`´]?(\d\d)$/.exec(text)?.[1];
  return short ? fullYear(Number(short)) : readWholeNumber(text);
}

/** `1960s`, `1968-69` and `ca. 1970`. */
export function isRoughYear(text: string): boolean {
  return /^(?:\d{4} ?(?:['’]?s|er|\?|[-–/] ?\d{2}(?:\d\d)?)|(?:ca?\.?|circa|~) ?\d{4})$/i.test(
    text,
  );
}
