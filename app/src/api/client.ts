import { routes, type Tokens } from "@shelfpark/contract";
import { ApiError } from "./errors";
import { send, type Call } from "./http";

export interface ApiClient {
  serverUrl: string;
  call: Call;
  /**
   * For a socket or a download: runs `attempt` with the access token and, if it throws an ApiError
   * of 401, once more with a fresh one.
   */
  withToken<Result>(attempt: (accessToken: string) => Promise<Result>): Promise<Result>;
}

interface ClientOptions {
  serverUrl: string;
  tokens: Tokens;
  /** This account's stored tokens, which another browser tab may have renewed. */
  loadTokens(): Promise<Tokens | undefined>;
  saveTokens(tokens: Tokens): Promise<void>;
  onRefused(refusal: ApiError): void;
}

function isRefusal(error: unknown): error is ApiError {
  return error instanceof ApiError && error.status === 401;
}

/** Bound to one sign-in, so that work left over from one account never goes out as another's. */
export function createApiClient({
  serverUrl,
  tokens,
  loadTokens,
  saveTokens,
  onRefused,
}: ClientOptions): ApiClient {
  let { accessToken } = tokens;
  let refreshing: Promise<void> | undefined;

  async function refresh(): Promise<void> {
    try {
      const stored = await loadTokens();
      if (!stored) throw new ApiError(401, "signed_out", "Sign in to continue.");
      const body = { refreshToken: stored.refreshToken };
      const renewed = await send(serverUrl, undefined, routes.refresh, { body });
      // A full device must go on sending, and the server takes the stored token again.
      await saveTokens(renewed).catch(() => undefined);
      accessToken = renewed.accessToken;
    } catch (error) {
      if (isRefusal(error)) onRefused(error);
      throw error;
    } finally {
      refreshing = undefined;
    }
  }

  const withToken: ApiClient["withToken"] = async (attempt) => {
    const tried = accessToken;
    try {
      return await attempt(tried);
    } catch (error) {
      if (!isRefusal(error)) throw error;
      if (accessToken === tried) await (refreshing ??= refresh());
      return attempt(accessToken);
    }
  };

  return {
    serverUrl,
    withToken,
    call: (route, request) => withToken((token) => send(serverUrl, token, route, request)),
  };
}
