import { nameKey, OTHER_MANUFACTURER_ID, type Manufacturer } from "@shelfpark/contract";
import Fuse from "fuse.js";

const MAX_MATCHES = 4;
/** A shorter name turns up inside others by chance. */
const MIN_CONTAINED_LENGTH = 4;

export function findByName(manufacturers: Manufacturer[], name: string): Manufacturer | undefined {
  const key = nameKey(name);
  return manufacturers.find((manufacturer) => nameKey(manufacturer.name) === key);
}

/** The manufacturers that a name may be a misspelling, a short form or a product line of. */
export function nearMatches(manufacturers: Manufacturer[], name: string): Manufacturer[] {
  const typed = nameKey(name);
  if (!typed) return [];
  const keyed = manufacturers
    .filter(({ id }) => id !== OTHER_MANUFACTURER_ID)
    .map((manufacturer) => ({ manufacturer, key: nameKey(manufacturer.name) }));
  const contained = keyed.filter(
    ({ key }) => key === typed || (key.length >= MIN_CONTAINED_LENGTH && typed.includes(key)),
  );
  const similar = new Fuse(keyed, { keys: ["key"], threshold: 0.3 }).search(typed);
  return [...new Set([...contained, ...similar.map(({ item }) => item)])]
    .slice(0, MAX_MATCHES)
    .map(({ manufacturer }) => manufacturer);
}
