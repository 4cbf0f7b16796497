import type { ReactElement } from "react";
import { useUnsentCount } from "../services/collection/hooks";
import { useIsOnline } from "../services/connectivity";
import { plural } from "../utils/format";
import { Notice } from "./Notice";

/** For the top of a screen that stays up without a connection. It takes no room while online. */
export function OfflineNotice({ detail }: { detail?: string }): ReactElement | null {
  const unsent = useUnsentCount();
  if (useIsOnline()) return null;
  const aboutCopy =
    unsent > 0
      ? `${plural(unsent, "change")} will be sent later.`
      : "Showing what's saved on this device.";
  return <Notice slim icon="cloud-offline-outline" message={`Offline. ${detail ?? aboutCopy}`} />;
}
