import { routes } from "@shelfpark/contract";
import { ApiError } from "../../api/errors";
import { send } from "../../api/http";
import { useServices } from "../../services/appServices";

export function useRequestCode(): (email: string) => Promise<void> {
  const { serverUrl } = useServices();
  return (email) =>
    send(serverUrl, undefined, routes.requestCode, { body: { email } }).catch((error: unknown) => {
      // The code sent a moment ago is still good, so the user can go on and enter it.
      if (!(error instanceof ApiError && error.code === "code_just_sent")) throw error;
    });
}
