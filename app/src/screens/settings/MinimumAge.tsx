import type { ReactElement } from "react";
import { usePolicies } from "../../api/policies";
import { Text } from "../../components/Text";

export function MinimumAge(): ReactElement | null {
  const policies = usePolicies();
  if (!policies) return null;
  return (
    <Text variant="caption" color="secondary" centered>
      You must be {policies.minimumAge} or older to use Shelfpark.
    </Text>
  );
}
