import { NOTIFICATION_TYPES, type NotificationType } from "@shelfpark/contract";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { CurrencyField } from "../../components/fields/RegionFields";
import { SwitchField } from "../../components/fields/SwitchField";
import { RowGroup } from "../../components/RowGroup";
import { colors, spacing } from "../../constants/theme";
import { useSettings } from "./useSettings";

const NOTIFICATION_LABELS: Record<NotificationType, string> = {
  like: "Likes",
  comment: "Comments",
  follow: "New followers",
  message: "Messages",
  reply: "Replies to my threads",
  wishlist: "Wishlist cars for sale",
};

export function Preferences(): ReactElement {
  const [{ defaultCurrency, hideValues, mutedNotifications }, change] = useSettings();

  function setNotified(type: NotificationType, isOn: boolean): void {
    const others = mutedNotifications.filter((muted) => muted !== type);
    change({ mutedNotifications: isOn ? others : [...others, type] });
  }

  return (
    <>
      <RowGroup title="Values" padded>
        <CurrencyField
          label="Default currency"
          hint="For your totals and new cars. Cars in other currencies are listed apart, not converted."
          value={defaultCurrency}
          onChange={(chosen) => change({ defaultCurrency: chosen })}
        />
        <SwitchField
          label="Hide my values"
          hint="Others won't see what your cars are worth. Asking prices still show."
          value={hideValues}
          onChange={(isOn) => change({ hideValues: isOn })}
        />
      </RowGroup>
      <RowGroup title="Notifications">
        {NOTIFICATION_TYPES.map((type) => (
          <View key={type} style={styles.row}>
            <SwitchField
              label={NOTIFICATION_LABELS[type]}
              value={!mutedNotifications.includes(type)}
              onChange={(isOn) => setNotified(type, isOn)}
            />
          </View>
        ))}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
  },
});
