/** A short word, a year or an item number that is one character off is another car's. */
export function typosAllowed(term: string): number {
  if (term.length < 4 || /\d/.test(term)) return 0;
  return term.length < 8 ? 1 : 2;
}

/** A bit for each character that a word has. Some characters share one. */
export function letterBits(word: string): number {
  let bits = 0;
  for (let place = 0; place < word.length; place++) bits |= 1 << word.charCodeAt(place);
  return bits;
}

/** Each of the term's letters that a word lacks is a typo, which rules most words out at once. */
export function hasEnoughLetters(wordBits: number, termBits: number, typos: number): boolean {
  let lacking = termBits & ~wordBits;
  for (let left = typos; left > 0; left--) lacking &= lacking - 1;
  return lacking === 0;
}

/** Whether a word begins with the term, but for letters that are wrong, missing, extra or swapped. */
export function beginsNearly(
  word: string,
  term: string,
  typos: number,
  inWord = 0,
  inTerm = 0,
): boolean {
  while (inTerm < term.length && word[inWord] === term[inTerm]) {
    inWord += 1;
    inTerm += 1;
  }
  if (term.length - inTerm <= typos) return true;
  if (typos === 0) return false;
  const areSwapped = word[inWord] === term[inTerm + 1] && word[inWord + 1] === term[inTerm];
  return (
    beginsNearly(word, term, typos - 1, inWord + 1, inTerm + 1) ||
    beginsNearly(word, term, typos - 1, inWord + 1, inTerm) ||
    beginsNearly(word, term, typos - 1, inWord, inTerm + 1) ||
    (areSwapped && beginsNearly(word, term, typos - 1, inWord + 2, inTerm + 2))
  );
}
