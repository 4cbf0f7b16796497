import { useState, type ReactElement } from "react";
import { useDeleteAccount } from "../../api/account";
import { useMe } from "../../api/me";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { Dialog } from "../../components/Dialog";
import { Notice } from "../../components/Notice";
import { Row } from "../../components/Row";
import { RowGroup } from "../../components/RowGroup";
import { Screen } from "../../components/Screen";
import { ScrollBody } from "../../components/ScrollBody";
import { Text } from "../../components/Text";
import type { ScreenProps } from "../../navigation/types";

function Consequences(): ReactElement {
  return (
    <>
      <RowGroup title="Deleted for good">
        <Row
          icon="car-sport-outline"
          title="Your collection"
          detail="Every car, photo, album and sale"
        />
        <Row
          icon="person-outline"
          title="Your profile"
          detail="With your follows, likes, comments and board posts"
        />
      </RowGroup>
      <RowGroup title="What others keep">
        <Row
          icon="chatbubbles-outline"
          title="Messages you sent"
          detail="The text only, under the name “Deleted user”"
        />
      </RowGroup>
    </>
  );
}

export function DeleteAccountScreen({ navigation }: ScreenProps<"DeleteAccount">): ReactElement {
  const { email, subscriptionStatus } = useMe();
  const deleteAccount = useDeleteAccount();
  const [asking, setAsking] = useState(false);
  const mayBeBilled = subscriptionStatus === "active" || subscriptionStatus === "past_due";
  return (
    <Screen
      title="Delete account"
      footer={<Button variant="danger" label="Delete my account" onPress={() => setAsking(true)} />}
    >
      <ScrollBody>
        {mayBeBilled && (
          <Notice message="Deleting your account doesn't end your subscription. Cancel it in the store where you bought it." />
        )}
        <Card title="Take your collection with you">
          <Text variant="small" color="secondary">
            A deleted account can't be brought back, so save your cars and photos first.
          </Text>
          <Button
            variant="outlined"
            icon="share-outline"
            label="Export first"
            onPress={() => navigation.navigate("Export")}
          />
        </Card>
        <Consequences />
      </ScrollBody>
      <Dialog
        visible={asking}
        title="Delete your account?"
        message={`Everything in the account of ${email} will be erased. This can't be undone.`}
        confirmLabel="Delete"
        destructive
        onConfirm={deleteAccount}
        onCancel={() => setAsking(false)}
      />
    </Screen>
  );
}
