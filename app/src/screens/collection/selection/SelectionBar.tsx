import type { AlbumInfo } from "@shelfpark/contract";
import { use, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AlbumSheet } from "../../../components/cars/AlbumSheet";
import { Dialog } from "../../../components/Dialog";
import { useToast } from "../../../components/Toast";
import { useBackButton } from "../../../components/useBackButton";
import { spacing } from "../../../constants/theme";
import { useCollection, useShelf } from "../../../services/collection/hooks";
import { formatCount, plural } from "../../../utils/format";
import { SearchContext } from "../search/CarSearch";
import { intoAlbums, outOfAlbum } from "./albumPatches";
import { BarAction } from "./BarAction";
import { BulkEditSheet } from "./BulkEditSheet";
import type { Selection } from "./useSelection";

interface SelectionBarProps {
  selection: Selection;
  /** The cars in the grid, which "Select all" takes. */
  shown: readonly { id: string }[];
  /** The album in the grid, which cars can be taken out of. */
  album?: AlbumInfo;
}

/** What can be done to many cars at once. */
export function SelectionBar({ selection, ...grid }: SelectionBarProps): ReactElement {
  // A search's hits cover the grid, and come from any album.
  const search = use(SearchContext);
  const { shown, album } = search?.hasWords ? { shown: search.cars, album: undefined } : grid;
  const collection = useCollection();
  const shelf = useShelf();
  const toast = useToast();
  const [task, setTask] = useState<"album" | "change" | "delete">();
  useBackButton(selection.stop);
  const ids = [...(selection.ids ?? [])];
  const cars = plural(ids.length, "car");
  const disabled = ids.length === 0;
  const close = (): void => setTask(undefined);

  async function edit(
    patch: Parameters<typeof collection.editCars>[1],
    outcome: string,
  ): Promise<void> {
    const removed = new Set(shelf.cars.filter((car) => car.removed).map(({ id }) => id));
    const editable = ids.filter((id) => !removed.has(id));
    await collection.editCars(editable, patch);
    const skipped = ids.length - editable.length;
    const note = skipped > 0 ? ` Skipped ${formatCount(skipped)} that a moderator removed.` : "";
    toast.show(`${plural(editable.length, "car")} ${outcome}.${note}`);
    selection.stop();
  }

  async function addTo(albumIds: string[]): Promise<void> {
    if (albumIds.length === 0) return;
    await edit(intoAlbums(albumIds), `added to ${plural(albumIds.length, "album")}`);
  }

  function removeFrom({ id, name }: AlbumInfo): void {
    edit(outOfAlbum(id), `removed from ${name}`).catch(toast.showError);
  }

  async function deleteAll(): Promise<void> {
    await collection.deleteCars(ids);
    toast.show(`${cars} deleted.`);
    selection.stop();
  }

  return (
    <View role="toolbar" aria-label="Selected cars" style={styles.bar}>
      {!disabled && shown.every(({ id }) => selection.ids?.has(id)) ? (
        <BarAction icon="ellipse-outline" label="Select none" onPress={selection.start} />
      ) : (
        <BarAction
          icon="checkmark-circle-outline"
          label="Select all"
          onPress={() => selection.add(shown)}
        />
      )}
      <BarAction
        icon="albums-outline"
        label="Add to album"
        disabled={disabled}
        onPress={() => setTask("album")}
      />
      {album && (
        <BarAction
          icon="remove-circle-outline"
          label="Remove"
          disabled={disabled}
          onPress={() => removeFrom(album)}
        />
      )}
      <BarAction
        icon="create-outline"
        label="Change"
        disabled={disabled}
        onPress={() => setTask("change")}
      />
      <BarAction
        icon="trash-outline"
        label="Delete"
        color="danger"
        disabled={disabled}
        onPress={() => setTask("delete")}
      />

      {task === "album" && <AlbumSheet albumIds={[]} onSave={addTo} onClose={close} />}
      {task === "change" && (
        <BulkEditSheet
          count={ids.length}
          onApply={(patch) => edit(patch, "changed")}
          onClose={close}
        />
      )}
      {task === "delete" && (
        <Dialog
          destructive
          title={`Delete ${cars}?`}
          message="Photos, likes, comments and sales go too. This can't be undone."
          confirmLabel="Delete"
          onConfirm={deleteAll}
          onCancel={close}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    gap: spacing.sm,
    marginHorizontal: -spacing.md,
    marginTop: -spacing.xs,
    marginBottom: -spacing.sm,
  },
});
