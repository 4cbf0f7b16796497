import type { AlbumInfo } from "@shelfpark/contract";
import { useState, type ReactElement } from "react";
import { ActionSheet } from "../../components/ActionSheet";
import { AlbumNameDialog } from "../../components/cars/AlbumNameDialog";
import { Dialog } from "../../components/Dialog";
import { IconButton } from "../../components/IconButton";
import { useAppNavigation } from "../../navigation/types";
import { useCollection } from "../../services/collection/hooks";

interface AlbumMenuProps {
  album: AlbumInfo;
  /** Left out for an album with no cars. */
  onSelect?(): void;
}

export function AlbumMenu({ album, onSelect }: AlbumMenuProps): ReactElement {
  const navigation = useAppNavigation();
  const collection = useCollection();
  const [shown, setShown] = useState<"menu" | "rename" | "delete">();
  const close = (): void => setShown(undefined);

  async function deleteAlbum(): Promise<void> {
    await collection.deleteAlbum(album.id);
    navigation.goBack();
  }

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label="Album options"
        onPress={() => setShown("menu")}
      />
      <ActionSheet
        title={album.name}
        visible={shown === "menu"}
        onClose={close}
        actions={[
          onSelect !== undefined && {
            label: "Select or remove cars",
            icon: "checkmark-circle-outline",
            onPress: onSelect,
          },
          { label: "Rename album", icon: "create-outline", onPress: () => setShown("rename") },
          album.kind === "custom" && {
            label: "Delete album",
            icon: "trash-outline",
            destructive: true,
            onPress: () => setShown("delete"),
          },
        ]}
      />
      {shown === "rename" && <AlbumNameDialog album={album} onClose={close} />}
      {shown === "delete" && (
        <Dialog
          destructive
          title={`Delete ${album.name}?`}
          message="Its cars stay in your collection."
          confirmLabel="Delete"
          onConfirm={deleteAlbum}
          onCancel={close}
        />
      )}
    </>
  );
}
