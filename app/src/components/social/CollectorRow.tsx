import type { UserSummary } from "@shelfpark/contract";
import type { ReactElement, ReactNode } from "react";
import { useAppNavigation } from "../../navigation/types";
import { countryName } from "../../utils/format";
import { Avatar } from "../Avatar";
import { Card } from "../Card";
import { Row } from "../Row";

interface CollectorRowProps {
  user: UserSummary;
  /** In place of the collector's country. */
  detail?: string;
  /** A control at the row's end. With one, the row itself opens nothing. */
  action?: ReactNode;
}

/** A collector as a card, which opens their profile. */
export function CollectorRow({ user, detail, action }: CollectorRowProps): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Card flush>
      <Row
        title={user.handle}
        titleLines={1}
        detail={detail ?? countryName(user.country)}
        leading={<Avatar user={user} size={48} />}
        trailing={action}
        onPress={action ? undefined : () => navigation.push("Collector", { id: user.id })}
      />
    </Card>
  );
}
