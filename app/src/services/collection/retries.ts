import type { ApiClient } from "../../api/client";
import { ApiError, OfflineError } from "../../api/errors";
import { isReachable } from "../../api/reachability";

const RETRY_DELAYS_MS = [500, 1000, 2000];
const BUSY_DELAY_MS = 5000;

export interface RetryParts {
  api: ApiClient;
  wait(milliseconds: number): Promise<unknown>;
}

export class RetriesUsedError extends Error {}

/**
 * Waits as long as a busy server asks, and retries three times what fails while the server is in
 * reach. Fails with a refusal, an OfflineError or a RetriesUsedError.
 */
export async function withRetries<Result>(
  { api, wait }: RetryParts,
  attempt: () => Promise<Result>,
): Promise<Result> {
  const delays = [...RETRY_DELAYS_MS];
  for (;;) {
    try {
      return await attempt();
    } catch (cause) {
      const answer = cause instanceof ApiError ? cause : undefined;
      if (answer && !answer.isPassing) throw answer;
      const isBusy = answer !== undefined && answer.status < 500;
      if (!isBusy && !(await isReachable(api.call))) throw new OfflineError();
      const delay = isBusy ? BUSY_DELAY_MS : delays.shift();
      if (delay === undefined) throw new RetriesUsedError("Every retry failed.", { cause });
      await wait(answer?.retryAfterMs ?? delay);
    }
  }
}
