import { routes, type SignIn } from "@shelfpark/contract";
import { useCallback, useEffect, useState } from "react";
import { send } from "../api/http";
import { meKey } from "../api/me";
import { openAccount, type Account, type Departure } from "./account";
import { forgetLink } from "./platform/address";
import { persisted } from "./storage/persistedQueries";
import { loadSession, saveSession, type Session } from "./storedSession";

type SessionState =
  | { status: "loading" }
  | { status: "guest"; departure?: Departure }
  | { status: "signedIn"; account: Account };

export function useSession(serverUrl: string): {
  state: SessionState;
  signIn(input: SignIn): Promise<void>;
} {
  const [state, setState] = useState<SessionState>({ status: "loading" });

  const open = useCallback(
    (session: Session) =>
      openAccount(serverUrl, session, (departure) => {
        forgetLink();
        setState({ status: "guest", departure });
      }),
    [serverUrl],
  );

  useEffect(() => {
    // A keychain that can't be read, as after restoring a phone, only costs a new sign-in.
    void loadSession()
      .catch(() => undefined)
      .then((session) => session && open(session))
      .then((account) => setState(account ? { status: "signedIn", account } : { status: "guest" }));
  }, [open]);

  async function signIn(body: SignIn): Promise<void> {
    const tokens = await send(serverUrl, undefined, routes.signIn, { body });
    const me = await send(serverUrl, tokens.accessToken, routes.getMe, {});
    const session = { userId: me.id, tokens };
    await saveSession(session);
    const account = await open(session);
    await account.queryClient.prefetchQuery({ ...persisted, queryKey: meKey, queryFn: () => me });
    setState({ status: "signedIn", account });
  }

  return { state, signIn };
}
