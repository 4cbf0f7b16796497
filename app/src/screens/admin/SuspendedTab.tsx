import { routes, type Suspension } from "@shelfpark/contract";
import type { ReactElement } from "react";
import { useAdminCall, useSuspensions } from "../../api/admin";
import { Button } from "../../components/Button";
import { EmptyState } from "../../components/EmptyState";
import { QueryList } from "../../components/QueryList";
import { CollectorRow } from "../../components/social/CollectorRow";
import { useToast } from "../../components/Toast";
import { formatDate } from "../../utils/format";

export function SuspendedTab(): ReactElement {
  const suspensions = useSuspensions();
  const call = useAdminCall();
  const toast = useToast();

  async function lift({ id, handle }: Suspension): Promise<void> {
    await call(routes.liftSuspension, { params: { id } });
    toast.show(`${handle} is no longer suspended.`);
  }

  return (
    <QueryList
      query={suspensions}
      renderItem={(user) => (
        <CollectorRow
          user={user}
          detail={`Since ${formatDate(user.suspendedAt)}`}
          action={
            <Button
              key={user.id}
              variant="link"
              maxTextScale={1.3}
              label="Lift"
              spokenLabel={`Lift the suspension of ${user.handle}`}
              onPress={() => lift(user)}
            />
          }
        />
      )}
      empty={
        <EmptyState
          icon="people-outline"
          title="No one is suspended"
          hint="A collector who is suspended over a report shows up here, and can be let back in."
        />
      }
    />
  );
}
