import Constants from "expo-constants";
import type { ReactElement } from "react";
import { Text } from "../../components/Text";

export function AppVersion(): ReactElement {
  return (
    <Text selectable variant="caption" color="secondary" centered>
      Shelfpark {Constants.expoConfig?.version}
    </Text>
  );
}
