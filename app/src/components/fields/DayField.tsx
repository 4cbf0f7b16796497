import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "../../constants/theme";
import { DayInput, type DayInputProps } from "../../services/platform/DayInput";
import { dayAgo } from "../../utils/days";
import { Chip, ChipWrap } from "../Chip";

export function DayField({
  required,
  ...props
}: DayInputProps & { required?: boolean }): ReactElement {
  const { value, error, onChange } = props;
  return (
    <View style={styles.field}>
      <DayInput {...props} error={error && !value ? "Choose a date." : error} />
      <ChipWrap>
        <Chip label="Today" onPress={() => onChange(dayAgo(0))} />
        <Chip label="Yesterday" onPress={() => onChange(dayAgo(1))} />
        {!required && value !== "" && <Chip label="Clear" onPress={() => onChange("")} />}
      </ChipWrap>
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: spacing.xs } });
