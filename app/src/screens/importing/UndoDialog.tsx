import type { ReactElement } from "react";
import { useUndoImport } from "../../api/imports";
import { Dialog } from "../../components/Dialog";
import { Notice } from "../../components/Notice";
import { useToast } from "../../components/Toast";
import { useCollection, useUnsentCount } from "../../services/collection/hooks";
import { formatCount, plural } from "../../utils/format";

interface UndoDialogProps {
  past: { id: string; created: number };
  onClose(): void;
  onUndone?(): void;
}

export function UndoDialog({ past, onClose, onUndone }: UndoDialogProps): ReactElement {
  const undoing = useUndoImport();
  const { sync } = useCollection();
  const unsent = useUnsentCount();
  const toast = useToast();

  async function undo(): Promise<void> {
    const { removed, kept } = await undoing.mutateAsync(past.id);
    await sync();
    const spared = kept > 0 ? ` Kept ${formatCount(kept)} that you had changed.` : "";
    onClose();
    onUndone?.();
    toast.show(`Removed ${plural(removed, "car")}.${spared}`);
  }

  return (
    <Dialog
      destructive
      title="Undo this import?"
      message={`This removes its ${plural(past.created, "car")}, except any that you have edited or posted since.`}
      confirmLabel="Undo"
      onConfirm={undo}
      onCancel={onClose}
    >
      {unsent > 0 && (
        <Notice
          message={`This device still has ${plural(unsent, "change")} to send. A car is spared only once its change is sent.`}
        />
      )}
    </Dialog>
  );
}
