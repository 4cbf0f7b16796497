import type { ManufacturerRequest } from "@shelfpark/contract";
import type { ReactElement } from "react";
import { useCatalogCovering } from "../../api/catalog";
import { Card } from "../../components/Card";
import { Icon } from "../../components/Icon";
import { Row } from "../../components/Row";
import { formatDate } from "../../utils/format";

const STATUSES = {
  queued: { label: "Waiting to be sent", icon: "cloud-upload-outline", color: "secondary" },
  pending: { label: "Pending review", icon: "time", color: "warning" },
  approved: { label: "Approved", icon: "checkmark-circle", color: "success" },
  rejected: { label: "Rejected", icon: "close-circle", color: "danger" },
} as const;

interface RequestRowProps extends Partial<
  Pick<ManufacturerRequest, "manufacturerId" | "createdAt">
> {
  name: string;
  status: keyof typeof STATUSES;
}

export function RequestRow({
  name,
  status,
  manufacturerId = null,
  createdAt,
}: RequestRowProps): ReactElement {
  const { manufacturersById } = useCatalogCovering([{ manufacturerId, scaleId: null }]);
  const listedName = manufacturersById.get(manufacturerId ?? "")?.name ?? name;
  const { label, icon, color } = STATUSES[status];
  const outcome = listedName === name ? label : `${label} as ${listedName}`;
  return (
    <Card flush>
      <Row
        title={name}
        detail={createdAt ? `${outcome}\nSent ${formatDate(createdAt)}` : outcome}
        leading={<Icon name={icon} color={color} size={28} />}
      />
    </Card>
  );
}
