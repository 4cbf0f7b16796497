import { routes, type NewManufacturer, type RequestGroup } from "@shelfpark/contract";
import { useState, type ReactElement } from "react";
import { useAdminCall, useRequestQueue } from "../../api/admin";
import { Dialog } from "../../components/Dialog";
import { EmptyState } from "../../components/EmptyState";
import { QueryList } from "../../components/QueryList";
import { useToast } from "../../components/Toast";
import { ManufacturerSheet } from "./ManufacturerSheet";
import { RequestCard } from "./RequestCard";

export function RequestsTab(): ReactElement {
  const requests = useRequestQueue();
  const call = useAdminCall();
  const toast = useToast();
  const [asked, setAsked] = useState<{ id: string; to: "approve" | "reject" }>();
  // Looked up, so that the question goes away if another admin settles the request.
  const request = requests.data?.find(({ id }) => id === asked?.id);
  const close = (): void => setAsked(undefined);

  async function approve({ id }: RequestGroup, body: NewManufacturer): Promise<void> {
    const { name } = await call(routes.approveRequest, { params: { id }, body });
    toast.show(`Approved as ${name}.`);
  }

  async function reject({ id }: RequestGroup): Promise<void> {
    await call(routes.rejectRequest, { params: { id } });
    close();
  }

  return (
    <>
      <QueryList
        query={requests}
        renderItem={(item) => (
          <RequestCard
            request={item}
            onApprove={() => setAsked({ id: item.id, to: "approve" })}
            onReject={() => setAsked({ id: item.id, to: "reject" })}
          />
        )}
        empty={
          <EmptyState
            icon="checkmark-done-outline"
            title="No requests waiting"
            hint="Manufacturers that collectors ask for show up here."
          />
        }
      />
      {request && asked?.to === "approve" && (
        <ManufacturerSheet
          title="Approve request"
          submitLabel="Approve"
          name={request.name}
          hint="Correct the spelling if needed. Cars that wait for it move to this name."
          onSubmit={(body) => approve(request, body)}
          onClose={close}
        />
      )}
      {request && asked?.to === "reject" && (
        <Dialog
          destructive
          title={`Reject ${request.name}?`}
          message="Cars that are waiting for it keep “Other” as their manufacturer."
          confirmLabel="Reject"
          onConfirm={() => reject(request)}
          onCancel={close}
        />
      )}
    </>
  );
}
