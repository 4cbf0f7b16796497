import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "../../constants/theme";
import { dayAgo } from "../../utils/days";
import { Chip, ChipWrap } from "../Chip";
import type { FieldProps } from "./FieldFrame";
import { TextField } from "./TextField";

interface DayFieldProps extends FieldProps {
  value: string;
  onChange(day: string): void;
}

export function DayField({ onChange, ...field }: DayFieldProps): ReactElement {
  return (
    <View style={styles.field}>
      <TextField
        {...field}
        placeholder="YYYY-MM-DD"
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
        onChangeText={onChange}
      />
      <ChipWrap>
        <Chip label="Today" onPress={() => onChange(dayAgo(0))} />
        <Chip label="Yesterday" onPress={() => onChange(dayAgo(1))} />
      </ChipWrap>
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: spacing.xs } });
