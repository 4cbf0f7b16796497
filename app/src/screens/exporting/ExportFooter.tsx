import type { ExportFormat } from "@shelfpark/contract";
import type { ReactElement, ReactNode } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { messageOf } from "../../api/errors";
import { Button } from "../../components/Button";
import { Icon } from "../../components/Icon";
import { Notice } from "../../components/Notice";
import { Text } from "../../components/Text";
import { colors, spacing } from "../../constants/theme";
import { useIsOnline } from "../../services/connectivity";
import { hasShareSheet } from "../../services/platform/downloads";
import { formatCount } from "../../utils/format";
import { FORMATS } from "./formats";
import type { Exporting } from "./useExport";

function formatSize(bytes: number): string {
  return bytes < 1e6
    ? `${formatCount(Math.ceil(bytes / 1000))} KB`
    : `${formatCount(Math.round(bytes / 1e5) / 10)} MB`;
}

interface StatusProps {
  sign: ReactNode;
  title: string;
  detail: string;
}

function Status({ sign, title, detail }: StatusProps): ReactElement {
  return (
    <View style={styles.status}>
      {sign}
      <View style={styles.words}>
        <Text aria-live="polite" variant="strong" color="heading">
          {title}
        </Text>
        <Text variant="small" color="secondary">
          {detail}
        </Text>
      </View>
    </View>
  );
}

export function ExportFooter({
  format,
  state,
  start,
  reset,
}: Exporting & { format: ExportFormat }): ReactElement {
  const isOnline = useIsOnline();
  if (state.step === "running") {
    const soFar = state.bytes > 0 ? `${formatSize(state.bytes)} so far. ` : "";
    return (
      <>
        <Status
          sign={<ActivityIndicator color={colors.accent} aria-hidden style={styles.spinner} />}
          title="Making your export…"
          detail={`${soFar}Keep this screen open.`}
        />
        <Button variant="outlined" label="Cancel" onPress={reset} />
      </>
    );
  }
  if (state.step === "ready") {
    const { name, bytes, offer } = state.file;
    return (
      <>
        <Status
          sign={<Icon name="checkmark-circle" size={28} color="success" />}
          title={`Export ready · ${formatSize(bytes)}`}
          detail={name}
        />
        {hasShareSheet ? (
          <Button icon="share-outline" label="Save or share" onPress={offer} />
        ) : (
          <Button variant="outlined" icon="download-outline" label="Save again" onPress={offer} />
        )}
      </>
    );
  }
  const hasFailed = state.step === "failed";
  return (
    <>
      {!isOnline && (
        <Notice icon="cloud-offline-outline" message="You're offline. Connect to make an export." />
      )}
      {isOnline && hasFailed && (
        <Notice icon="alert-circle-outline" message={messageOf(state.error)} />
      )}
      <Button
        label={hasFailed ? "Try again" : FORMATS[format].action}
        disabled={!isOnline}
        onPress={() => start(format)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  status: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingBottom: spacing.xs,
  },
  spinner: { width: 28 },
  words: { flex: 1 },
});
