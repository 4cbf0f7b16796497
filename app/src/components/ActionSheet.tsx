import { useRef, type ReactElement } from "react";
import { Platform, StyleSheet } from "react-native";
import { spacing } from "../constants/theme";
import type { IconName } from "./Icon";
import { Row } from "./Row";
import { Sheet } from "./Sheet";
import { Text } from "./Text";
import { useToast } from "./Toast";

export interface SheetAction {
  label: string;
  icon: IconName;
  destructive?: boolean;
  /** If a returned promise rejects, a toast says why. */
  onPress(): unknown;
}

interface ActionSheetProps {
  title: string;
  message?: string;
  visible: boolean;
  /** `false` stands for an action that doesn't apply. */
  actions: (SheetAction | false)[];
  onClose(): void;
}

/** A menu. Keep it mounted and switch `visible`: on iOS an action runs once it has closed. */
export function ActionSheet({
  title,
  message,
  visible,
  actions,
  onClose,
}: ActionSheetProps): ReactElement {
  const toast = useToast();
  const chosen = useRef<SheetAction>(undefined);

  async function runChosen(): Promise<void> {
    const action = chosen.current;
    chosen.current = undefined;
    try {
      await action?.onPress();
    } catch (error) {
      toast.showError(error);
    }
  }

  function choose(action: SheetAction): void {
    chosen.current = action;
    onClose();
    // iOS presents no dialog, picker or share sheet while another is still closing.
    if (Platform.OS !== "ios") void runChosen();
  }

  return (
    <Sheet flush title={title} visible={visible} onClose={onClose} onDismiss={runChosen}>
      {message ? (
        <Text color="secondary" style={styles.message}>
          {message}
        </Text>
      ) : null}
      {actions.map(
        (action) =>
          action && (
            <Row
              key={action.label}
              title={action.label}
              icon={action.icon}
              destructive={action.destructive}
              trailing={null}
              onPress={() => choose(action)}
            />
          ),
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ message: { padding: spacing.lg } });
