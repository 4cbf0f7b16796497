import type { QueryClient } from "@tanstack/react-query";

export interface Toggle {
  /** Names the thing that is switched, such as one car's like. */
  key: string;
  isOn: boolean;
  /** Puts a state in the cache. Showing the same state twice must change nothing. */
  show(isOn: boolean): void;
  send(isOn: boolean): Promise<unknown>;
}

interface Wish {
  isOn: boolean;
  isSending: boolean;
}

const wishesByCache = new WeakMap<QueryClient, Map<string, Wish>>();

function wishFor(queryClient: QueryClient, { key, isOn }: Toggle): Wish {
  const wishes = wishesByCache.get(queryClient) ?? new Map<string, Wish>();
  const wish = wishes.get(key) ?? { isOn, isSending: false };
  wishesByCache.set(queryClient, wishes.set(key, wish));
  return wish;
}

/**
 * Flips a like or a follow on screen at once. One request is under way at a time, so the last tap
 * wins. On a failure it rejects, and the screen goes back to what the server last agreed to.
 */
export async function flip(queryClient: QueryClient, toggle: Toggle): Promise<void> {
  const wish = wishFor(queryClient, toggle);
  const show = (): void => toggle.show(wish.isOn);

  function showNowAndAfterFetches(): void {
    show();
    // A reply that is already on its way still carries the old state.
    for (const query of queryClient.getQueryCache().findAll({ fetchStatus: "fetching" })) {
      query.promise?.then(show, show);
    }
  }

  wish.isOn = !(wish.isSending ? wish.isOn : toggle.isOn);
  showNowAndAfterFetches();
  if (wish.isSending) return;

  let agreed = toggle.isOn;
  wish.isSending = true;
  try {
    while (agreed !== wish.isOn) {
      await toggle.send(!agreed);
      agreed = !agreed;
    }
  } finally {
    wish.isOn = agreed;
    wish.isSending = false;
    showNowAndAfterFetches();
  }
}
