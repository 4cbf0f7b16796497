import type { ReactElement } from "react";
import type { Change } from "../services/collection/changes";
import { useCollection, useRefusals } from "../services/collection/hooks";
import { Button } from "./Button";
import { ButtonRow } from "./ButtonRow";
import { Notice } from "./Notice";

function describe(change: Change): string {
  switch (change.kind) {
    case "requestManufacturer":
      return `Your request for ${change.name} wasn't sent.`;
    case "createAlbum":
      return `${change.album.name} wasn't saved to your account.`;
    default:
      return "A change to an album wasn't saved to your account.";
  }
}

/** The oldest change of a kind that the server refused, until it is retried or discarded. */
export function RefusedChange({ about }: { about: "albums" | "requests" }): ReactElement | null {
  const { retry, discard } = useCollection();
  const refusal = useRefusals().find(
    ({ change }) => about === (change.kind === "requestManufacturer" ? "requests" : "albums"),
  );
  if (!refusal) return null;

  const { change, reason } = refusal;
  return (
    <Notice slim icon="alert-circle-outline" message={`${describe(change)} ${reason}`}>
      <ButtonRow>
        <Button variant="link" label="Discard" onPress={() => discard(change.id)} />
        <Button label="Retry" onPress={() => retry(change.id)} />
      </ButtonRow>
    </Notice>
  );
}
