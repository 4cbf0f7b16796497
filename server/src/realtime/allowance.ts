const WINDOW_MS = 10_000;

/** Counts one use by a user. Gives 0 if it may go ahead, or else the milliseconds to wait. */
type Allowance = (userId: string) => number;

export function createAllowance(usesPerWindow: number): Allowance {
  const uses = new Map<string, number>();
  let windowEnd = 0;

  return (userId) => {
    const now = performance.now();
    if (now >= windowEnd) {
      uses.clear();
      windowEnd = now + WINDOW_MS;
    }
    const count = (uses.get(userId) ?? 0) + 1;
    uses.set(userId, count);
    return count > usesPerWindow ? windowEnd - now : 0;
  };
}
