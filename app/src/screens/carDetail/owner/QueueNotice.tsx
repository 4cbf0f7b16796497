import { useState, type ReactElement } from "react";
import { Button } from "../../../components/Button";
import { ButtonRow } from "../../../components/ButtonRow";
import { Dialog } from "../../../components/Dialog";
import { Notice } from "../../../components/Notice";
import { ProgressBar } from "../../../components/ProgressBar";
import { useAppNavigation } from "../../../navigation/types";
import { useCollection } from "../../../services/collection/hooks";
import type { Pending } from "../../../services/collection/types";

function describe({ state, reason = "" }: Pending): string {
  switch (state) {
    case "waiting":
      return "Saved on this device. Waiting to upload.";
    case "uploading":
      return "Saved on this device. Uploading photos…";
    case "failed":
      return `Upload failed. ${reason}`;
    case "needsSubscription":
      return "Your free posts are used up. This car is kept on this device, and posted once you subscribe.";
    case "refused":
      return `Not saved to your account. ${reason}`;
  }
}

/** How far a car's unsent changes have come, and what can be done about them. */
export function QueueNotice({ carId, pending }: { carId: string; pending: Pending }): ReactElement {
  const navigation = useAppNavigation();
  const { retry, discard } = useCollection();
  const [asking, setAsking] = useState(false);
  const { state, isNew, progress } = pending;
  const hasFailed = state === "failed" || state === "refused";

  async function confirmDiscard(): Promise<void> {
    await discard(carId);
    setAsking(false);
    if (isNew) navigation.goBack();
  }

  const discardLink = <Button variant="link" label="Discard" onPress={() => setAsking(true)} />;
  const remedy = hasFailed ? (
    <Button label="Retry" onPress={() => retry(carId)} />
  ) : (
    state === "needsSubscription" && (
      <Button label="See the plan" onPress={() => navigation.navigate("Paywall")} />
    )
  );

  return (
    <Notice
      icon={hasFailed ? "alert-circle-outline" : "cloud-upload-outline"}
      message={describe(pending)}
      action={state === "waiting" && discardLink}
    >
      {state === "uploading" && <ProgressBar label="Upload" fraction={progress} />}
      {remedy && (
        <ButtonRow>
          {discardLink}
          {remedy}
        </ButtonRow>
      )}
      {asking && (
        <Dialog
          destructive
          title={isNew ? "Discard this car?" : "Discard your changes?"}
          message={
            isNew
              ? "It is only on this device, so it and its photos will be gone for good."
              : "The changes to this car that haven't been sent will be undone."
          }
          confirmLabel={isNew ? "Discard car" : "Discard changes"}
          onConfirm={confirmDiscard}
          onCancel={() => setAsking(false)}
        />
      )}
    </Notice>
  );
}
