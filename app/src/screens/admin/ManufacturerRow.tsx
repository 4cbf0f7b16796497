import { routes, type Manufacturer } from "@shelfpark/contract";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useAdminCall } from "../../api/admin";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { Row } from "../../components/Row";
import { useToast } from "../../components/Toast";
import { spacing } from "../../constants/theme";
import { countryName } from "../../utils/format";

export function ManufacturerRow({ id, name, country, active }: Manufacturer): ReactElement {
  const call = useAdminCall();
  const toast = useToast();

  async function toggle(): Promise<void> {
    await call(routes.setManufacturerActive, { params: { id }, body: { active: !active } });
    toast.show(
      active
        ? `${name} is out of the picker, and stays on its cars.`
        : `${name} is back in the picker.`,
    );
  }

  return (
    <Card flush style={styles.card}>
      <Row
        title={name}
        detail={active ? countryName(country) : "Deactivated"}
        trailing={
          <Button
            key={id}
            variant="text"
            label={active ? "Deactivate" : "Reactivate"}
            onPress={toggle}
            style={styles.button}
          />
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.sm },
  button: { paddingHorizontal: 0 },
});
