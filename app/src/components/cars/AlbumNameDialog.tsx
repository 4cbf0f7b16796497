import { albumNameSchema, type AlbumInfo } from "@shelfpark/contract";
import type { ReactElement } from "react";
import { useCollection } from "../../services/collection/hooks";
import { Dialog } from "../Dialog";
import { problemsIn, useAppForm } from "../fields/form";
import { useToast } from "../Toast";

interface AlbumNameDialogProps {
  /** The album to rename. Without one, a new album is made. */
  album?: AlbumInfo;
  onCreated?(id: string): void;
  onClose(): void;
}

export function AlbumNameDialog({ album, onCreated, onClose }: AlbumNameDialogProps): ReactElement {
  const collection = useCollection();
  const toast = useToast();
  const form = useAppForm({
    defaultValues: { name: album?.name ?? "" },
    validators: { onSubmit: ({ value }) => problemsIn(albumNameSchema, value) },
    async onSubmit({ value }) {
      const { name } = albumNameSchema.parse(value);
      if (album) {
        await collection.renameAlbum(album.id, name);
      } else {
        const id = await collection.createAlbum(name);
        onCreated?.(id);
      }
      onClose();
    },
  });

  async function submit(): Promise<void> {
    if (!form.state.isSubmitting) await form.handleSubmit().catch(toast.showError);
  }

  return (
    <Dialog
      title={album ? "Rename album" : "New album"}
      confirmLabel={album ? "Rename" : "Create"}
      onConfirm={submit}
      onCancel={onClose}
    >
      <form.AppField name="name">
        {(field) => (
          <field.Text
            label="Album name"
            autoFocus
            autoCapitalize="words"
            enterKeyHint="done"
            onSubmitEditing={submit}
          />
        )}
      </form.AppField>
    </Dialog>
  );
}
