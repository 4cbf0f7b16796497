import type { ReactElement } from "react";
import { Row } from "../../components/Row";
import { RowGroup } from "../../components/RowGroup";
import { usePolicyLinks } from "./usePolicyLinks";

export function PolicyRows(): ReactElement | null {
  const links = usePolicyLinks();
  if (links.length === 0) return null;
  return (
    <RowGroup title="Help and legal">
      {links.map(({ title, icon, open }) => (
        <Row key={title} icon={icon} title={title} onPress={open} />
      ))}
    </RowGroup>
  );
}
