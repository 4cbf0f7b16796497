import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { parseISO } from "date-fns/parseISO";
import { useState, type CSSProperties, type ReactElement } from "react";
import { Keyboard, Platform, StyleSheet } from "react-native";
import { fieldBox, FieldFrame, type FieldProps } from "../../components/fields/FieldFrame";
import { SelectField } from "../../components/fields/SelectField";
import { colors, typography } from "../../constants/theme";
import { dayOf } from "../../utils/days";
import { formatDate } from "../../utils/format";

export interface DayInputProps extends FieldProps {
  /** Such as "2026-03-31", or empty. */
  value: string;
  onChange(day: string): void;
}

/** Android's calendar is a dialog. That of iOS unfolds under the field, until a second tap. */
function OnPhone({ value, onChange, ...frame }: DayInputProps): ReactElement {
  const [wasUnfolded, setUnfolded] = useState(false);
  const isUnfolded = wasUnfolded && value !== "";
  const calendar = {
    value: value ? parseISO(value) : new Date(),
    onValueChange: (_event: unknown, date: Date) => onChange(dayOf(date)),
  };

  function press(): void {
    Keyboard.dismiss();
    if (Platform.OS === "android") return DateTimePickerAndroid.open(calendar);
    // The calendar marks a day from the start, and reports no tap on that one.
    if (!isUnfolded) onChange(dayOf(calendar.value));
    setUnfolded(!isUnfolded);
  }

  return (
    <>
      <SelectField
        {...frame}
        placeholder="Choose a date"
        value={value ? formatDate(value) : undefined}
        onPress={press}
      />
      {isUnfolded && (
        <DateTimePicker
          {...calendar}
          display="inline"
          accentColor={colors.accent}
          style={styles.calendar}
        />
      )}
    </>
  );
}

function InBrowser({ value, onChange, ...frame }: DayInputProps): ReactElement {
  const { paddingHorizontal, ...box } = StyleSheet.flatten([
    fieldBox.idle,
    Boolean(frame.error) && fieldBox.invalid,
  ]) as typeof fieldBox.idle;
  const look: CSSProperties = {
    ...box,
    boxSizing: "border-box",
    paddingInline: paddingHorizontal,
    borderStyle: "solid",
    color: value ? colors.heading : colors.secondary,
    font: `${typography.body.fontSize}px -apple-system, "Segoe UI", Roboto, Arial, sans-serif`,
  };
  return (
    <FieldFrame {...frame}>
      <input
        type="date"
        aria-label={frame.label}
        // Or else the year takes six digits.
        max="9999-12-31"
        value={value}
        onChange={({ target }) => onChange(target.value)}
        style={look}
      />
    </FieldFrame>
  );
}

export const DayInput = Platform.OS === "web" ? InBrowser : OnPhone;

const styles = StyleSheet.create({ calendar: { alignSelf: "center" } });
