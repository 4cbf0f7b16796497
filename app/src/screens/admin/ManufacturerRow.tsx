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
  const verb = active ? "Deactivate" : "Reactivate";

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
        titleLines={0}
        detail={active ? countryName(country) : "Deactivated"}
        trailing={
          <Button
            key={id}
            variant="link"
            maxTextScale={1.3}
            label={verb}
            spokenLabel={`${verb} ${name}`}
            onPress={toggle}
          />
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.sm },
});
