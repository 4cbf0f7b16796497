import type { RequestGroup } from "@shelfpark/contract";
import { useMemo, type ReactElement } from "react";
import { View } from "react-native";
import { useCatalog } from "../../api/catalog";
import { Card } from "../../components/Card";
import { Notice } from "../../components/Notice";
import { Text } from "../../components/Text";
import { formatAge, plural } from "../../utils/format";
import { nearMatches } from "../../utils/nearMatches";
import { Verdict } from "./Verdict";

interface RequestCardProps {
  request: RequestGroup;
  onApprove(): void;
  onReject(): void;
}

export function RequestCard({ request, onApprove, onReject }: RequestCardProps): ReactElement {
  const { name, userHandle, requestCount, createdAt } = request;
  const { manufacturers } = useCatalog();
  const similar = useMemo(
    () => nearMatches(manufacturers, name).map((match) => match.name),
    [manufacturers, name],
  );
  const others = requestCount > 1 ? ` and ${plural(requestCount - 1, "other")}` : "";
  return (
    <Card role="group" aria-label={`Request for ${name}`}>
      <View>
        <Text variant="subtitle" color="heading">
          {name}
        </Text>
        <Text variant="small" color="secondary">
          {`From ${userHandle}${others} · ${formatAge(createdAt)}`}
        </Text>
      </View>
      {similar.length > 0 && <Notice message={`Similar to ${similar.join(", ")}`} />}
      <Verdict
        decline={{ label: "Reject", onPress: onReject }}
        act={{ label: "Approve", onPress: onApprove }}
      />
    </Card>
  );
}
