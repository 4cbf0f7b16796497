import { useCallback, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { colors, radii, shadow, spacing, TOUCH_TARGET } from "../constants/theme";
import { Input } from "./fields/Input";
import { Icon } from "./Icon";
import { IconButton } from "./IconButton";
import { useIsCramped } from "./useIsCramped";

const FULL_LABEL_WIDTH = 320;

interface SearchBarProps {
  /** The placeholder, and what a screen reader calls the field. */
  label: string;
  value: string;
  onChange(value: string): void;
  onFocusChange?(isFocused: boolean): void;
  autoFocus?: boolean;
}

export function SearchBar({
  label,
  value,
  onChange,
  onFocusChange,
  autoFocus,
}: SearchBarProps): ReactElement {
  const [focused, setFocused] = useState(false);
  const isCramped = useIsCramped(FULL_LABEL_WIDTH);
  const clear = useCallback(() => onChange(""), [onChange]);
  function noteFocus(isFocused: boolean): void {
    setFocused(isFocused);
    onFocusChange?.(isFocused);
  }
  return (
    <View style={[styles.bar, focused && styles.focused]}>
      <Icon name="search" size={20} color="secondary" />
      <Input
        role="searchbox"
        aria-label={label}
        placeholder={isCramped ? "Search" : label}
        value={value}
        onChangeText={onChange}
        onFocus={() => noteFocus(true)}
        onBlur={() => noteFocus(false)}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={100}
        style={styles.input}
      />
      {value !== "" && (
        <IconButton icon="close-circle" label="Clear search" color="secondary" onPress={clear} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    ...shadow,
    paddingLeft: spacing.md,
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: radii.control,
    backgroundColor: colors.card,
    flexDirection: "row",
    alignItems: "center",
  },
  focused: { borderColor: colors.secondary },
  input: { flex: 1, minHeight: TOUCH_TARGET, paddingHorizontal: spacing.sm },
});
