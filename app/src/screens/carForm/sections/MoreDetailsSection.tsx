import { CHASE_LABELS } from "@shelfpark/contract";
import { useStore } from "@tanstack/react-form";
import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Card } from "../../../components/Card";
import { ChoiceField } from "../../../components/fields/ChoiceField";
import { DayField } from "../../../components/fields/DayField";
import { Icon } from "../../../components/Icon";
import { Text } from "../../../components/Text";
import { Touchable } from "../../../components/Touchable";
import { spacing } from "../../../constants/theme";
import { CarField, CarText, FieldPair } from "../CarField";
import { useFormApi } from "../formContext";

const FOLDED_FIELDS = [
  "itemNumber",
  "releaseYear",
  "chaseKind",
  "variation",
  "quantity",
  "purchaseDate",
  "storagePlace",
  "privateNote",
] as const;

const CHASE_CHOICES = { regular: "Regular", ...CHASE_LABELS };

function FoldedFields({ isSold }: { isSold: boolean }): ReactElement {
  return (
    <View style={styles.fields}>
      <FieldPair>
        <CarText
          name="itemNumber"
          label="Item number"
          hint="Toy number or SKU."
          autoCapitalize="characters"
        />
        <CarText name="releaseYear" label="Release year" inputMode="numeric" />
      </FieldPair>
      <CarField name="chaseKind">
        {({ value, onChange }) => (
          <ChoiceField
            label="Chase kind"
            choices={CHASE_CHOICES}
            value={value ?? "regular"}
            onChange={(kind) => onChange(kind === "regular" ? null : kind)}
          />
        )}
      </CarField>
      <CarText name="variation" label="Variation" hint="Wheels, tampo, base or card." />
      {!isSold && (
        <CarText
          name="quantity"
          label="Quantity"
          hint="Prices are per piece. Your total value counts every piece."
          inputMode="numeric"
        />
      )}
      <View style={styles.ownerOnly}>
        <Icon name="lock-closed-outline" size={16} color="secondary" />
        <Text role="heading" variant="smallStrong" color="secondary">
          Only you see these
        </Text>
      </View>
      <CarField name="purchaseDate">
        {(field) => <DayField {...field} label="Purchase date" />}
      </CarField>
      <CarText name="storagePlace" label="Storage place" />
      <CarText name="privateNote" label="Private note" multiline />
    </View>
  );
}

export function MoreDetailsSection({ isSold }: { isSold: boolean }): ReactElement {
  const [isOpen, setOpen] = useState(false);
  const hasError = useStore(useFormApi().store, ({ fieldMeta }) =>
    FOLDED_FIELDS.some((name) => fieldMeta[name]?.errors.length),
  );
  // An error is never folded away, and correcting it leaves the section open.
  if (hasError && !isOpen) setOpen(true);

  return (
    <Card flush>
      <Touchable
        aria-label="More details"
        aria-expanded={isOpen}
        onPress={() => setOpen(!isOpen)}
        style={styles.fold}
      >
        <View style={styles.words}>
          <Text variant="strong" color="heading">
            More details
          </Text>
          <Text variant="caption" color="secondary">
            Item number, chase, quantity, storage and more
          </Text>
        </View>
        <Icon name={isOpen ? "chevron-up" : "chevron-down"} size={20} color="secondary" />
      </Touchable>
      {isOpen && <FoldedFields isSold={isSold} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  fold: { padding: spacing.lg, flexDirection: "row", alignItems: "center", gap: spacing.md },
  words: { flex: 1 },
  fields: { padding: spacing.lg, paddingTop: 0, gap: spacing.md },
  ownerOnly: { marginTop: spacing.md, flexDirection: "row", alignItems: "center", gap: spacing.xs },
});
