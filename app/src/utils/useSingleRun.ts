import { useRef, useState } from "react";

/** Gives a function that runs `task` unless that is still under way, and whether it is. */
export function useSingleRun(
  task: () => unknown,
  onError: (error: unknown) => void,
): [run: () => Promise<void>, isPending: boolean] {
  const [isPending, setPending] = useState(false);
  // State alone would let in a second tap that lands before the next render.
  const isRunning = useRef(false);

  async function run(): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    try {
      const work = task();
      if (work instanceof Promise) setPending(true);
      await work;
    } catch (error) {
      onError(error);
    }
    isRunning.current = false;
    setPending(false);
  }

  return [run, isPending];
}
