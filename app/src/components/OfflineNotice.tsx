import type { ReactElement } from "react";
import { useUnsentCount } from "../services/collection/hooks";
import { useIsOnline } from "../services/connectivity";
import { plural } from "../utils/format";
import { Notice } from "./Notice";

/** For the top of a screen that works from the device's copy. It takes no room while online. */
export function OfflineNotice(): ReactElement | null {
  const unsent = useUnsentCount();
  if (useIsOnline()) return null;
  const detail =
    unsent > 0
      ? `${plural(unsent, "change")} will be sent later.`
      : "Showing what's saved on this device.";
  return <Notice slim icon="cloud-offline-outline" message={`Offline. ${detail}`} />;
}
