import type { ReactElement } from "react";
import { isNotFound, messageOf, OfflineError } from "../api/errors";
import { Button } from "./Button";
import { EmptyState } from "./EmptyState";

/** Why a screen has nothing to show: no connection, something gone, or a fault. */
export function ErrorState({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry(): unknown;
}): ReactElement {
  if (isNotFound(error)) {
    return (
      <EmptyState icon="eye-off-outline" title={error.message} hint="Go back to keep browsing." />
    );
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
