import { EXPORT_FORMATS, type ExportFormat } from "@shelfpark/contract";
import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Notice } from "../../components/Notice";
import { Screen } from "../../components/Screen";
import { ScrollBody } from "../../components/ScrollBody";
import { Text } from "../../components/Text";
import { spacing } from "../../constants/theme";
import { useUnsentCount } from "../../services/collection/hooks";
import { plural } from "../../utils/format";
import { ExportFooter } from "./ExportFooter";
import { FormatCard } from "./FormatCard";
import { useExport } from "./useExport";

function UnsyncedNotice(): ReactElement | null {
  const unsent = useUnsentCount();
  if (unsent === 0) return null;
  const subject = plural(
    unsent,
    "new car or change on this device hasn't",
    "new cars or changes on this device haven't",
  );
  return (
    <Notice
      icon="cloud-upload-outline"
      message={`${subject} synced yet, and won't be in an export made now.`}
    />
  );
}

export function ExportScreen(): ReactElement {
  const [chosen, setChosen] = useState<ExportFormat>("xlsx");
  const exporting = useExport();

  function choose(format: ExportFormat): void {
    setChosen(format);
    exporting.reset();
  }

  return (
    <Screen title="Export" footer={<ExportFooter format={chosen} {...exporting} />}>
      <ScrollBody>
        <UnsyncedNotice />
        <Text color="secondary">
          Take a copy of your collection whenever you like. It's always free.
        </Text>
        <View role="radiogroup" aria-label="What to export" style={styles.formats}>
          {EXPORT_FORMATS.map((format) => (
            <FormatCard
              key={format}
              format={format}
              chosen={format === chosen}
              disabled={exporting.state.step === "running"}
              onPress={() => choose(format)}
            />
          ))}
        </View>
        <Text variant="small" color="secondary">
          An export includes your private cars and what you paid, so share it with care.
        </Text>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({ formats: { gap: spacing.md } });
