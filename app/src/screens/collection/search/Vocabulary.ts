import { searchableWords } from "@shelfpark/contract";
import { beginsNearly, hasEnoughLetters, letterBits, typosAllowed } from "./nearMatch";

interface Word {
  id: number;
  text: string;
  bits: number;
}

/** Numbers the distinct words of a collection. A text is split once, however many cars share it. */
export class Vocabulary {
  private readonly idsOfText = new Map<string | null, number[]>();
  private readonly idsOfWord = new Map<string, number>();
  private readonly words: Word[] = [];
  /** By their first character, and by their first two. */
  private readonly wordsByStart = new Map<string, Word[]>();
  private readonly nearIds = new Map<string, number[]>();

  idsOf(text: string | null): number[] {
    const ids = this.idsOfText.get(text) ?? searchableWords([text]).map((word) => this.idOf(word));
    this.idsOfText.set(text, ids);
    return ids;
  }

  beginningWith(term: string): number[] {
    const words = this.wordsByStart.get(term.slice(0, 2)) ?? [];
    return words.filter(({ text }) => text.startsWith(term)).map(({ id }) => id);
  }

  /** Remembered, as a misspelled word is looked up again with each key of the words after it. */
  near(term: string): number[] {
    const ids = this.nearIds.get(term) ?? this.findNear(term);
    this.nearIds.set(term, ids);
    return ids;
  }

  private findNear(term: string): number[] {
    const typos = typosAllowed(term);
    if (typos === 0) return [];
    const termBits = letterBits(term);
    return this.words
      .filter(
        ({ text, bits }) =>
          hasEnoughLetters(bits, termBits, typos) && beginsNearly(text, term, typos),
      )
      .map(({ id }) => id);
  }

  private idOf(text: string): number {
    const known = this.idsOfWord.get(text);
    if (known !== undefined) return known;
    const word = { id: this.words.length, text, bits: letterBits(text) };
    this.words.push(word);
    this.idsOfWord.set(text, word.id);
    for (const start of new Set([text.slice(0, 1), text.slice(0, 2)])) {
      const alike = this.wordsByStart.get(start);
      if (alike) alike.push(word);
      else this.wordsByStart.set(start, [word]);
    }
    this.nearIds.clear();
    return word.id;
  }
}
