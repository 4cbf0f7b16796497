import { MAX_IMPORT_MB, MAX_IMPORT_ROWS } from "@shelfpark/contract";
import { useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import type { ImportSource } from "../../api/imports";
import { Button } from "../../components/Button";
import { ChoiceField } from "../../components/fields/ChoiceField";
import { TextField } from "../../components/fields/TextField";
import { Notice } from "../../components/Notice";
import { Screen } from "../../components/Screen";
import { ScrollBody } from "../../components/ScrollBody";
import { Text } from "../../components/Text";
import { useIsOnline } from "../../services/connectivity";
import { formatCount } from "../../utils/format";
import { PastImports } from "./PastImports";
import { pastedSource, pickSource } from "./sources";
import { StepCard } from "./StepCard";
import { WhatHappens } from "./WhatHappens";

interface ChooseSourceProps {
  pasted: string;
  onPaste(text: string): void;
  onChosen(source: ImportSource | undefined): void;
}

const KINDS = { file: "A spreadsheet", text: "Pasted text" };

export function ChooseSource({ pasted, onPaste, onChosen }: ChooseSourceProps): ReactElement {
  const [kind, setKind] = useState<keyof typeof KINDS>(pasted ? "text" : "file");
  const isOnline = useIsOnline();
  const action =
    kind === "file"
      ? { label: "Choose a file", onPress: () => pickSource().then(onChosen) }
      : { label: "Preview", onPress: () => onChosen(pastedSource(pasted)) };
  const isEmpty = kind === "text" && !pasted.trim();

  return (
    <Screen
      title="Import"
      footer={<Button {...action} disabled={!isOnline || isEmpty} />}
      subheader={
        !isOnline && (
          <Notice slim icon="cloud-offline-outline" message="Offline. Reconnect to import." />
        )
      }
    >
      <ScrollBody>
        <StepCard number={1} title="Your list">
          <ChoiceField<typeof kind>
            label="Import from"
            choices={KINDS}
            value={kind}
            onChange={setKind}
          />
          {kind === "file" ? (
            <Text variant="small" color="secondary">
              An Excel, CSV or TSV file of up to {formatCount(MAX_IMPORT_ROWS)} rows and{" "}
              {MAX_IMPORT_MB} MB, with any columns in any order. You'll see a preview before
              anything is added.
            </Text>
          ) : (
            <TextField
              multiline
              label="Your cars"
              hint="One car on each line, or cells copied from a spreadsheet."
              placeholder={"’71 Datsun 510 Wagon\nNissan Skyline GT-R\nBone Shaker"}
              autoCorrect={false}
              value={pasted}
              onChangeText={onPaste}
              style={styles.list}
            />
          )}
        </StepCard>
        <PastImports />
        <WhatHappens />
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { height: 160 } });
