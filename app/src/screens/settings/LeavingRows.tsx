import type { ReactElement } from "react";
import { Card } from "../../components/Card";
import { Row } from "../../components/Row";
import { useAppNavigation } from "../../navigation/types";
import { SignOutRow } from "./SignOutRow";

export function LeavingRows(): ReactElement {
  const { navigate } = useAppNavigation();
  return (
    <Card flush>
      <SignOutRow />
      <Row
        icon="trash-outline"
        title="Delete account"
        destructive
        onPress={() => navigate("DeleteAccount")}
      />
    </Card>
  );
}
