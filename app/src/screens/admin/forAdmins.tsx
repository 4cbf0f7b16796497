import type { ReactElement } from "react";
import { useMe } from "../../api/me";
import { EmptyState } from "../../components/EmptyState";
import { Screen } from "../../components/Screen";

/** Keeps a screen from anyone else who opens its address. */
export function forAdmins(Guarded: () => ReactElement): () => ReactElement {
  return function AdminGate(): ReactElement {
    if (useMe().role === "admin") return <Guarded />;
    return (
      <Screen title="Not found">
        <EmptyState
          icon="eye-off-outline"
          title="This page isn't available"
          hint="Go back to keep browsing."
        />
      </Screen>
    );
  };
}
