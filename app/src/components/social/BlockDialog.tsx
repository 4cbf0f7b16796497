import type { UserSummary } from "@shelfpark/contract";
import type { ReactElement } from "react";
import { useSetBlocked } from "../../api/blocks";
import { Dialog } from "../Dialog";
import { useToast } from "../Toast";

interface BlockDialogProps {
  user: Pick<UserSummary, "id" | "handle">;
  onClose(): void;
  /** For leaving a screen that shows the blocked collector. */
  onBlocked?(): void;
}

export function BlockDialog({ user, onClose, onBlocked }: BlockDialogProps): ReactElement {
  const setBlocked = useSetBlocked();
  const toast = useToast();

  async function block(): Promise<void> {
    await setBlocked(user.id, true);
    toast.show(`${user.handle} is blocked. You can undo this in Settings.`);
    onClose();
    onBlocked?.();
  }

  return (
    <Dialog
      destructive
      title="Block this collector?"
      message={`You and ${user.handle} won't see each other's cars or posts, or be able to follow or message each other.`}
      confirmLabel="Block"
      onConfirm={block}
      onCancel={onClose}
    />
  );
}
