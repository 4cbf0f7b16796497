import type { CarPatch } from "@shelfpark/contract";
import { isAboutCar, isDeletion, type Change } from "./changes";
import type { Line } from "./queue";

/** The front of a line, as it is sent in one go. */
export interface Step {
  line: Line;
  change: Change;
  /** The edits that go with it, as one: so a later edit can mend a change that was refused. */
  patch: CarPatch;
  /** The records that are done once it has arrived. */
  keys: string[];
}

function firstStep(line: Line): Step {
  const { changes, keys } = line;
  // What came before a deletion need not be sent, and a car that is never sent uses no post.
  const deletion = changes.find(isDeletion);
  if (deletion) {
    return {
      line,
      change: deletion,
      patch: {},
      keys: keys.slice(0, changes.indexOf(deletion) + 1),
    };
  }

  const [change] = changes;
  // Only the last name counts, so a new one mends one that was refused.
  if (change.kind === "renameAlbum")
    return { line, change: changes.at(-1) ?? change, patch: {}, keys };

  const patch: CarPatch = {};
  let end = change.kind === "addCar" ? 1 : 0;
  for (let next = changes[end]; next?.kind === "editCar"; next = changes[++end]) {
    // A change of `owned` moves the car in or out of Wishlist, whatever albums go with it.
    if ("owned" in patch && "albumIds" in next.patch) break;
    Object.assign(patch, next.patch);
  }
  return { line, change, patch, keys: keys.slice(0, Math.max(end, 1)) };
}

/** What an edit made after a sale can set ahead of it, to the same end. */
function aheadOfSale({ quantity, owned, forSale, ...others }: CarPatch): CarPatch {
  const endsListing = forSale === false || others.private || others.askingPrice === null;
  return endsListing ? { ...others, forSale: false } : others;
}

/** A refused step with the edits further down its line, which are sent again in their turn. */
export function withLaterEdits(step: Step): Step | undefined {
  const { line, change, patch, keys } = step;
  const later = line.changes
    .slice(keys.length)
    .flatMap((one) => (one.kind === "editCar" ? aheadOfSale(one.patch) : []));
  const takesEdits = change.kind === "addCar" || change.kind === "editCar";
  return takesEdits && later.length > 0
    ? { ...step, patch: Object.assign({}, patch, ...later) }
    : undefined;
}

/** Every field that a step sets. */
export function fieldsOf({ change, patch }: Step): CarPatch {
  return change.kind === "addCar" ? { ...change.car, ...patch } : patch;
}

/** What can be sent now, in order. Albums and requests go ahead of the cars that may name them. */
export function dueSteps(lines: ReadonlyMap<string, Line>): Step[] {
  const steps = [...lines.values()].filter(({ parking }) => !parking).map(firstStep);
  const ahead = steps.filter(({ change }) => !isAboutCar(change));
  if (ahead.length > 0) return ahead;
  // A car goes without an album that was refused.
  const isUnsentAlbum = (id: string): boolean => {
    const line = lines.get(id);
    return line?.changes[0].kind === "createAlbum" && line.parking?.state !== "refused";
  };
  return steps.filter((step) => !fieldsOf(step).albumIds?.some(isUnsentAlbum));
}
