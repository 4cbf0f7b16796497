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
      hint="A photo and four details are all it takes."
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
  const words = { icon: ALBUM_ICONS[album.kind], title: `${album.name} is empty` };
  // What one hunts for is not among the cars that one has.
  return album.kind === "wishlist" ? (
    <EmptyState
      {...words}
      hint="Add a car you're hunting for, or choose Add to wishlist on any car in Explore."
    >
      <Button
        label="Add a car"
        onPress={() => navigation.navigate("AddCar", { albumId: album.id })}
      />
    </EmptyState>
  ) : (
    <EmptyState {...words} hint="A car can be in as many albums as you like.">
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
