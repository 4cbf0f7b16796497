import { useState, type ReactElement } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import type { z } from "zod";
import { messageOf } from "../api/errors";
import { colors, spacing, TOUCH_TARGET, typography } from "../constants/theme";
import { useSingleRun } from "../utils/useSingleRun";
import { Input } from "./fields/Input";
import { IconButton } from "./IconButton";
import { Text } from "./Text";

const MAX_HEIGHT = 132;

interface ComposerProps {
  /** Names the field, and is its placeholder. */
  label: string;
  value: string;
  onChangeText(text: string): void;
  /** The text's rules. What breaks them shows above the field and can't be sent. */
  schema: z.ZodType;
  /** Clearing the text is up to this. If a returned promise rejects, the composer says why. */
  onSend(): unknown;
  /** Shows the photo button. */
  onAddPhoto?(): void;
  /** There is something to send even with no text, such as a photo. */
  hasAttachment?: boolean;
  onFocusChange?(isFocused: boolean): void;
}

/** The capsule for writing a comment, a reply or a message. */
export function Composer({
  label,
  value,
  onChangeText,
  schema,
  onSend,
  onAddPhoto,
  hasAttachment,
  onFocusChange,
}: ComposerProps): ReactElement {
  const [isFocused, setFocused] = useState(false);
  const [failure, setFailure] = useState<string>();
  const [send, isSending] = useSingleRun(
    () => {
      setFailure(undefined);
      return onSend();
    },
    (reason) => setFailure(`Not sent. ${messageOf(reason)}`),
  );
  const isBlank = value.trim() === "";
  const problem = isBlank ? undefined : schema.safeParse(value).error?.issues[0]?.message;
  const error = problem ?? failure;

  function changeFocus(focused: boolean): void {
    setFocused(focused);
    onFocusChange?.(focused);
  }

  return (
    <View style={styles.composer}>
      {error ? (
        <Text role="alert" variant="caption" color="danger">
          {error}
        </Text>
      ) : null}
      <View style={styles.line}>
        {onAddPhoto && <IconButton icon="image-outline" label="Add a photo" onPress={onAddPhoto} />}
        <View style={[styles.capsule, isFocused && styles.focused]}>
          {/* A browser's field doesn't grow with its text, so an unseen copy sets the height. */}
          <Text aria-hidden style={[styles.text, styles.unseen]}>
            {`${value || label}\u200b`}
          </Text>
          <Input
            multiline
            aria-label={label}
            placeholder={label}
            value={value}
            onChangeText={onChangeText}
            onFocus={() => changeFocus(true)}
            onBlur={() => changeFocus(false)}
            style={[StyleSheet.absoluteFill, styles.text]}
          />
        </View>
        {isSending ? (
          <ActivityIndicator aria-label="Sending" color={colors.accent} style={styles.sending} />
        ) : (
          <IconButton
            icon="arrow-up"
            label="Send"
            disc="accent"
            color="onAccent"
            disabled={problem !== undefined || (isBlank && !hasAttachment)}
            onPress={send}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  composer: { gap: spacing.sm },
  line: { flexDirection: "row", alignItems: "flex-end", gap: spacing.sm },
  capsule: {
    flex: 1,
    maxHeight: MAX_HEIGHT,
    overflow: "hidden",
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: TOUCH_TARGET / 2,
    backgroundColor: colors.field,
  },
  focused: { borderColor: colors.accent },
  text: { ...typography.body, paddingHorizontal: spacing.lg, paddingVertical: 10 },
  unseen: { opacity: 0 },
  sending: { width: TOUCH_TARGET, height: TOUCH_TARGET },
});
