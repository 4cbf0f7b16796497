export interface Random {
  /** From 0 up to, but not including, 1. */
  fraction(): number;
  /** Both ends included. */
  int(min: number, max: number): number;
  chance(probability: number): boolean;
  pick<Item>(items: readonly Item[]): Item;
  /** Zipf's law: an item comes up about half as often as the one at half its rank. */
  skewed<Item>(items: readonly Item[]): Item;
  uuid(): string;
}

/** The same seed gives the same draws. */
export function seededRandom(seed: number): Random {
  let state = seed;
  // A Weyl sequence through MurmurHash3's finalizer.
  function next(): number {
    state = (state + 0x9e3779b9) | 0;
    let bits = Math.imul(state ^ (state >>> 16), 0x85ebca6b);
    bits = Math.imul(bits ^ (bits >>> 13), 0xc2b2ae35);
    return (bits ^ (bits >>> 16)) >>> 0;
  }
  const fraction = (): number => next() / 2 ** 32;
  const hex = (digits: number): string => next().toString(16).padStart(8, "0").slice(0, digits);
  const at = <Item>(items: readonly Item[], place: number): Item =>
    items[Math.floor(place)] as Item;

  return {
    fraction,
    int: (min, max) => min + Math.floor(fraction() * (max - min + 1)),
    chance: (probability) => fraction() < probability,
    pick: (items) => at(items, fraction() * items.length),
    skewed: (items) => at(items, (items.length + 1) ** fraction() - 1),
    uuid: () => `${hex(8)}-${hex(4)}-4${hex(3)}-8${hex(3)}-${hex(8)}${hex(4)}`,
  };
}
