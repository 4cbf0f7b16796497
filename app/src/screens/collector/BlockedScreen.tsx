import type { UserSummary } from "@shelfpark/contract";
import { useState, type ReactElement } from "react";
import { useBlocked, useSetBlocked } from "../../api/blocks";
import { Button } from "../../components/Button";
import { Dialog } from "../../components/Dialog";
import { EmptyState } from "../../components/EmptyState";
import { QueryList } from "../../components/QueryList";
import { Screen } from "../../components/Screen";
import { CollectorRow } from "../../components/social/CollectorRow";

export function BlockedScreen(): ReactElement {
  const blocked = useBlocked();
  const setBlocked = useSetBlocked();
  const [chosen, setChosen] = useState<UserSummary>();
  const close = (): void => setChosen(undefined);
  return (
    <Screen title="Blocked">
      <QueryList
        query={blocked}
        renderItem={(user) => (
          <CollectorRow
            user={user}
            action={
              <Button
                variant="link"
                maxTextScale={1.3}
                label="Unblock"
                spokenLabel={`Unblock ${user.handle}`}
                onPress={() => setChosen(user)}
              />
            }
          />
        )}
        empty={
          <EmptyState
            icon="ban-outline"
            title="You haven't blocked anyone"
            hint="To block a collector, open the menu on their profile."
          />
        }
      />
      {chosen && (
        <Dialog
          title="Unblock this collector?"
          message={`${chosen.handle} will be able to see your cars, follow you and message you again.`}
          confirmLabel="Unblock"
          onConfirm={() => setBlocked(chosen.id, false).then(close)}
          onCancel={close}
        />
      )}
    </Screen>
  );
}
