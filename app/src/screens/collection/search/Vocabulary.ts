import { searchableWords } from "@shelfpark/contract";
import { beginsNearly, typosAllowed } from "./nearMatch";

/** Numbers the distinct words of a collection. A text is split once, however many cars share it. */
export class Vocabulary {
  private readonly idsOfText = new Map<string | null, number[]>();
  private readonly wordsByInitial = new Map<string, Map<string, number>>();
  private readonly nearIds = new Map<string, number[]>();
  private size = 0;

  idsOf(text: string | null): number[] {
    const ids = this.idsOfText.get(text) ?? searchableWords([text]).map((word) => this.idOf(word));
    this.idsOfText.set(text, ids);
    return ids;
  }

  beginningWith(term: string): number[] {
    const ids: number[] = [];
    this.wordsByInitial.get(term.charAt(0))?.forEach((id, word) => {
      if (word.startsWith(term)) ids.push(id);
    });
    return ids;
  }

  /** Remembered, as a misspelled word is looked up again with each key of the words after it. */
  near(term: string): number[] {
    const ids = this.nearIds.get(term) ?? this.findNear(term);
    this.nearIds.set(term, ids);
    return ids;
  }

  private findNear(term: string): number[] {
    const typos = typosAllowed(term);
    const ids: number[] = [];
    if (typos === 0) return ids;
    for (const words of this.wordsByInitial.values()) {
      words.forEach((id, word) => {
        if (beginsNearly(word, term, typos)) ids.push(id);
      });
    }
    return ids;
  }

  private idOf(word: string): number {
    const initial = word.charAt(0);
    const words = this.wordsByInitial.get(initial) ?? new Map<string, number>();
    if (!words.has(word)) this.nearIds.clear();
    const id = words.get(word) ?? this.size++;
    this.wordsByInitial.set(initial, words.set(word, id));
    return id;
  }
}
