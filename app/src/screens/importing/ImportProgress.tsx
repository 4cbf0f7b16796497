import { useState, type ReactElement } from "react";
import { ActivityIndicator } from "react-native";
import { EmptyState } from "../../components/EmptyState";
import { ProgressBar } from "../../components/ProgressBar";
import { Screen } from "../../components/Screen";
import { colors } from "../../constants/theme";
import { useShelf } from "../../services/collection/hooks";
import { plural } from "../../utils/format";

export interface Progress {
  carCount: number;
  /** How much of the file is sent, from 0 to 1. */
  sent: number;
}

const STAGES = [
  "Sending your list…",
  "Adding them to your account…",
  "Saving them to this device…",
];

export function ImportProgress({
  carCount,
  sent,
  isAdded,
}: Progress & { isAdded: boolean }): ReactElement {
  const held = useShelf().cars.length;
  const [heldBefore] = useState(held);
  const stagesDone = isAdded ? 2 + (held - heldBefore) / carCount : sent;
  return (
    <Screen title="Import">
      <EmptyState
        icon="cloud-upload-outline"
        title={`Importing ${plural(carCount, "car")}`}
        hint={STAGES[isAdded ? 2 : Math.floor(sent)]}
      >
        <ProgressBar label="Import" fraction={stagesDone / STAGES.length} />
        <ActivityIndicator color={colors.accent} aria-hidden />
      </EmptyState>
    </Screen>
  );
}
