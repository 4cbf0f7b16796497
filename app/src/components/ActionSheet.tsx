import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { spacing } from "../constants/theme";
import type { IconName } from "./Icon";
import { Row } from "./Row";
import { Sheet } from "./Sheet";
import { Text } from "./Text";
import { useAfterClosing } from "./useAfterClosing";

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
  const afterClosing = useAfterClosing();

  function choose(action: SheetAction): void {
    onClose();
    afterClosing.run(action.onPress);
  }

  return (
    <Sheet
      flush
      title={title}
      visible={visible}
      onClose={onClose}
      onDismiss={afterClosing.onDismiss}
    >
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
