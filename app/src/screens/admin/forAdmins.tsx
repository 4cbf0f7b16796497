import type { ReactElement } from "react";
import { useMe } from "../../api/me";
import { GoneState } from "../../components/GoneState";
import { Screen } from "../../components/Screen";

/** Keeps a screen from anyone else who opens its address. */
export function forAdmins(Guarded: () => ReactElement): () => ReactElement {
  return function AdminGate(): ReactElement {
    if (useMe().role === "admin") return <Guarded />;
    return (
      <Screen title="Not found">
        <GoneState title="This page isn't available" />
      </Screen>
    );
  };
}
