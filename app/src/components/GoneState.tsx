import { NavigationContext } from "@react-navigation/native";
import { use, type ReactElement } from "react";
import { Button } from "./Button";
import { EmptyState } from "./EmptyState";

/** What a screen was opened for isn't there, and trying again won't bring it back. */
export function GoneState(words: { title: string; hint?: string }): ReactElement {
  // An account that fails to load has no navigator yet.
  const navigation = use(NavigationContext);
  return (
    <EmptyState icon="eye-off-outline" {...words}>
      {navigation && <Button label="Go back" onPress={navigation.goBack} />}
    </EmptyState>
  );
}
