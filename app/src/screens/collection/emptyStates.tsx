import type { AlbumInfo } from "@shelfpark/contract";
import type { ReactElement } from "react";
import { Button } from "../../components/Button";
import { ALBUM_ICONS } from "../../components/cars/albumIcons";
import { EmptyState } from "../../components/EmptyState";
import { useAppNavigation } from "../../navigation/types";
import { plural } from "../../utils/format";

export function NoCars(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <EmptyState
      icon="car-sport-outline"
      title="No cars yet — tap + to add your first"
      hint="Already keep a list? Bring it in without retyping."
    >
      <Button icon="add" label="Add" onPress={() => navigation.navigate("AddCar")} />
      <Button
        variant="text"
        label="Import a spreadsheet"
        onPress={() => navigation.navigate("Import")}
      />
    </EmptyState>
  );
}

export function EmptyAlbum({ album }: { album: AlbumInfo }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <EmptyState
      icon={ALBUM_ICONS[album.kind]}
      title={`${album.name} is empty`}
      hint={
        album.kind === "wishlist"
          ? "Keep the cars you're hunting for here."
          : "A car can be in as many albums as you like."
      }
    >
      <Button
        label="Add cars"
        onPress={() => navigation.navigate("AddToAlbum", { id: album.id })}
      />
    </EmptyState>
  );
}

export function AllPhotographed({ onShowAll }: { onShowAll(): void }): ReactElement {
  return (
    <EmptyState
      icon="camera-outline"
      title="Nothing left to photograph"
      hint="Every car you own has a photo."
    >
      <Button label="Show all cars" onPress={onShowAll} />
    </EmptyState>
  );
}

export function NoHits(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <EmptyState
      icon="search-outline"
      title="Not in your collection"
      hint="No make, model, casting, series, color or item number matches."
    >
      <Button label="Add a car" onPress={() => navigation.navigate("AddCar")} />
    </EmptyState>
  );
}

export function AllFilteredOut({
  count,
  onClear,
}: {
  count: number;
  onClear(): void;
}): ReactElement {
  return (
    <EmptyState
      icon="options-outline"
      title="No cars match these filters"
      hint={`They are hiding ${plural(count, "car")}.`}
    >
      <Button label="Clear filters" onPress={onClear} />
    </EmptyState>
  );
}
