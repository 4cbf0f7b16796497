import type { Reader } from "./reading";
import { chaseNamed, conditionNamed, packagingNamed, readYesNo, stateNamed } from "./words";

export const readCondition: Reader = (text) => {
  const condition = conditionNamed(text);
  const packaging = packagingNamed(text);
  if (!condition && !packaging) return { problem: "Use Mint, Near mint, Good or Played." };
  return { facts: condition && { condition }, implied: packaging && { packaging } };
};

// In the next three, a column may be titled with one of the words and hold only yes and no.

export const readPackaging: Reader = (text, { title }) => {
  const titled = packagingNamed(title) ?? "boxed";
  const opposite = titled === "loose" ? "carded" : "loose";
  const isTitled = readYesNo(text);
  const answered = isTitled ? titled : opposite;
  const packaging = isTitled === undefined ? packagingNamed(text) : answered;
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
  const opposite = titled === "owned" ? "planned" : "owned";
  const isTitled = readYesNo(text);
  const answered = isTitled ? titled : opposite;
  const state = isTitled === undefined ? stateNamed(text) : answered;
  return state ? { facts: { state } } : { problem: "Use Owned, Wishlist or Sold." };
};

export function yesNoReader(field: "forSale" | "openToTrades" | "private"): Reader {
  return (text) => {
    const answer = readYesNo(text);
    return answer === undefined ? { problem: "Use Yes or No." } : { facts: { [field]: answer } };
  };
}
