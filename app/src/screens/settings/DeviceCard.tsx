import type { SignedInDevice } from "@shelfpark/contract";
import type { ReactElement } from "react";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { Row } from "../../components/Row";
import { formatAge, formatDate } from "../../utils/format";

interface DeviceCardProps {
  device: SignedInDevice;
  onSignOut(): void;
}

export function DeviceCard({ device, onSignOut }: DeviceCardProps): ReactElement {
  const { deviceName, current, createdAt, refreshedAt } = device;
  const activity = current ? "This device" : `Last used: ${formatAge(refreshedAt)}`;
  return (
    <Card flush>
      <Row
        icon={deviceName?.startsWith("Browser") ? "globe-outline" : "phone-portrait-outline"}
        title={deviceName ?? "Unknown device"}
        detail={`${activity}\nSince ${formatDate(createdAt)}`}
        trailing={
          !current && (
            <Button variant="link" maxTextScale={1.3} label="Sign out" onPress={onSignOut} />
          )
        }
      />
    </Card>
  );
}
