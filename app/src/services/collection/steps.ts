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
  const patch: CarPatch = {};
  let end = change.kind === "addCar" ? 1 : 0;
  for (let next = changes[end]; next?.kind === "editCar"; next = changes[++end]) {
    Object.assign(patch, next.patch);
  }
  return { line, change, patch, keys: keys.slice(0, Math.max(end, 1)) };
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
  const isUnsentAlbum = (id: string): boolean => lines.get(id)?.changes[0].kind === "createAlbum";
  return steps.filter((step) => !fieldsOf(step).albumIds?.some(isUnsentAlbum));
}
