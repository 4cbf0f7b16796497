import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { spacing } from "../../constants/theme";
import { Icon } from "../Icon";
import { Text } from "../Text";
import { Touchable } from "../Touchable";
import { fieldBox, FieldFrame, type FieldProps } from "./FieldFrame";

interface SelectFieldProps extends FieldProps {
  /** The words for what is chosen. */
  value: string | undefined;
  placeholder: string;
  onPress(): void;
}

/** A field that opens a picker. */
export function SelectField({
  value,
  placeholder,
  onPress,
  ...frame
}: SelectFieldProps): ReactElement {
  return (
    <FieldFrame {...frame}>
      <Touchable
        aria-label={`${frame.label}: ${value ?? placeholder}`}
        onPress={() => onPress()}
        style={[fieldBox.idle, Boolean(frame.error) && fieldBox.invalid, styles.row]}
      >
        <Text color={value ? "heading" : "secondary"} numberOfLines={1} style={styles.value}>
          {value ?? placeholder}
        </Text>
        <Icon name="chevron-down" size={18} color="secondary" />
      </Touchable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  value: { flex: 1 },
});
