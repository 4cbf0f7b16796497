import type { Condition, Packaging } from "@shelfpark/contract";
import { takeLeading } from "./names";
import type { Reader } from "./reading";
import {
  chaseNamed,
  conditionNamed,
  ownedStatusNamed,
  packagingNamed,
  readYesNo,
  stateNamed,
} from "./words";

/** Reads `NM`, `MOC`, `Mint in box` and `Good (box worn)`, whose last words are left over. */
export function gradeOf(
  text: string,
): [condition?: Condition, packaging?: Packaging, hasMore?: boolean] {
  if (conditionNamed(text) ?? packagingNamed(text))
    return [conditionNamed(text), packagingNamed(text)];
  const [condition, rest] = takeLeading(text.replace(/ ?[/,] ?/g, " "), conditionNamed);
  return condition ? [condition, packagingNamed(rest), !packagingNamed(rest)] : [];
}

export const readCondition: Reader = (text) => {
  const [condition, packaging, hasMore] = gradeOf(text);
  if (!condition && !packaging) return { problem: "Use Mint, Near mint, Good or Played." };
  const remark = hasMore ? "Only its first words are read." : undefined;
  return { facts: condition && { condition }, implied: packaging && { packaging }, remark };
};

// In the next three, a column may be titled with one of the words and hold only yes and no.
// A sheet can have several such columns, so a no gives way to another column's yes.

export const readPackaging: Reader = (text, { title }) => {
  const titled = packagingNamed(title) ?? "boxed";
  const opposite = titled === "loose" ? "carded" : "loose";
  const isTitled = readYesNo(text);
  const answered = isTitled ? titled : opposite;
  const packaging = isTitled === undefined ? packagingNamed(text) : answered;
  if (isTitled === false) return { implied: { packaging } };
  return packaging ? { facts: { packaging } } : { problem: "Use Carded, Boxed or Loose." };
};

export const readChase: Reader = (text, { title }) => {
  const isTitled = readYesNo(text);
  // Collectors write a Super Treasure Hunt as $TH.
  const kind = isTitled ? (chaseNamed(title) ?? "chase") : chaseNamed(text.replace("$", "S"));
  if (isTitled === false || kind === "regular") return {};
  return kind
    ? { facts: { chaseKind: kind } }
    : { problem: "Use Treasure Hunt, Super Treasure Hunt, Chase or Limited." };
};

export const readState: Reader = (text, { title }) => {
  const titled = stateNamed(title) ?? "owned";
  const isTitled = readYesNo(text);
  if (isTitled !== undefined && titled === "owned") {
    return { implied: { state: isTitled ? "owned" : "planned" } };
  }
  if (isTitled === false) return {};
  if (ownedStatusNamed(text)) return { implied: { state: "owned" }, remark: "It counts as owned." };
  const state = isTitled ? titled : stateNamed(text);
  return state ? { facts: { state } } : { problem: "Use Owned, Wishlist or Sold." };
};

export function yesNoReader(field: "forSale" | "openToTrades" | "private"): Reader {
  return (text) => {
    const answer = readYesNo(text);
    return answer === undefined ? { problem: "Use Yes or No." } : { facts: { [field]: answer } };
  };
}
