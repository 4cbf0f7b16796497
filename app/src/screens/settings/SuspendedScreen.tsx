import type { ReactElement } from "react";
import { useMeQuery } from "../../api/me";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { EmptyState } from "../../components/EmptyState";
import { Header } from "../../components/Header";
import { Page } from "../../components/Page";
import { Row } from "../../components/Row";
import { ScrollBody } from "../../components/ScrollBody";
import { useToast } from "../../components/Toast";
import { useAppNavigation } from "../../navigation/types";
import { LeavingRows } from "./LeavingRows";
import { PolicyRows } from "./PolicyRows";

export function SuspendedScreen(): ReactElement {
  const { navigate } = useAppNavigation();
  const { refetch } = useMeQuery();
  const toast = useToast();

  async function checkAgain(): Promise<void> {
    const { data: me } = await refetch({ throwOnError: true });
    if (me?.suspended) toast.show("Your account is still suspended.");
  }

  return (
    <Page header={<Header title="Shelfpark" />}>
      <ScrollBody>
        <EmptyState
          icon="hand-left-outline"
          title="Your account is suspended"
          hint="A moderator has hidden your profile and posts from other collectors. Nothing has been deleted."
        >
          <Button variant="outlined" label="Check again" onPress={checkAgain} />
        </EmptyState>
        <Card flush>
          <Row
            icon="share-outline"
            title="Export my collection"
            onPress={() => navigate("Export")}
          />
        </Card>
        <PolicyRows />
        <LeavingRows />
      </ScrollBody>
    </Page>
  );
}
