import type { ReactElement } from "react";
import { isBrokenLink, isNotFound, messageOf, OfflineError } from "../api/errors";
import { Button } from "./Button";
import { EmptyState } from "./EmptyState";
import { GoneState } from "./GoneState";

/** Why a screen has nothing to show: no connection, something gone, or a fault. */
export function ErrorState({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry(): unknown;
}): ReactElement {
  if (isNotFound(error)) return <GoneState title={error.message} />;
  if (isBrokenLink(error)) {
    return <GoneState title="This link doesn't work" hint="It may have been cut short." />;
  }
  const retry = <Button label="Retry" onPress={onRetry} />;
  return error instanceof OfflineError ? (
    <EmptyState
      icon="cloud-offline-outline"
      title="You're offline"
      hint="Check your connection, then try again."
    >
      {retry}
    </EmptyState>
  ) : (
    <EmptyState icon="alert-circle-outline" title="That didn't load" hint={messageOf(error)}>
      {retry}
    </EmptyState>
  );
}
