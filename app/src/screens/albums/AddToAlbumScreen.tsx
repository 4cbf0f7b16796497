import { useMemo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "../../components/Button";
import { CarGrid } from "../../components/cars/CarGrid";
import { EmptyState } from "../../components/EmptyState";
import { Screen } from "../../components/Screen";
import { spacing } from "../../constants/theme";
import type { ScreenProps } from "../../navigation/types";
import { useCollection, useShelf } from "../../services/collection/hooks";
import { plural } from "../../utils/format";
import { CarSearch, CarSearchBar } from "../collection/search/CarSearch";
import { HitsOver } from "../collection/search/HitsOver";
import { intoAlbums } from "../collection/selection/albumPatches";
import { useSelection } from "../collection/selection/useSelection";
import { isOnShelf } from "../collection/shelves";
import { WhenDownloaded } from "../collection/WhenDownloaded";
import { MissingAlbum } from "./MissingAlbum";

const NONE: ReadonlySet<string> = new Set();

const NOTHING_FOUND = (
  <WhenDownloaded>
    <EmptyState
      icon="search-outline"
      title="Nothing found"
      hint="Cars already in this album aren't listed."
    />
  </WhenDownloaded>
);
const NONE_OUTSIDE = (
  <WhenDownloaded>
    <EmptyState
      icon="car-sport-outline"
      title="No cars to choose from"
      hint="Add a new car, and it goes straight into this album."
    />
  </WhenDownloaded>
);

/** Picks from the cars that are not in an album yet. */
export function AddToAlbumScreen({ navigation, route }: ScreenProps<"AddToAlbum">): ReactElement {
  const { id } = route.params;
  const collection = useCollection();
  const { albums, cars } = useShelf();
  const { ids = NONE, toggle } = useSelection();
  const outside = useMemo(
    () => cars.filter((car) => isOnShelf(car) && !isOnShelf(car, id) && !car.removed),
    [cars, id],
  );
  const album = albums.find((one) => one.id === id);
  if (!album) return <MissingAlbum />;

  async function add(): Promise<void> {
    await collection.editCars([...ids], intoAlbums([id]));
    navigation.goBack();
  }

  const footer =
    ids.size > 0 ? (
      <Button label={`Add ${plural(ids.size, "car")}`} onPress={add} />
    ) : (
      <Button
        variant="outlined"
        icon="add"
        label="Add a new car"
        onPress={() => navigation.replace("AddCar", { albumId: id })}
      />
    );

  return (
    <CarSearch cars={outside}>
      <Screen wide title={`Add to ${album.name}`} footer={footer}>
        <View style={styles.search}>
          <CarSearchBar label="Search your cars" />
        </View>
        <HitsOver selectedIds={ids} onPress={toggle} nothing={() => NOTHING_FOUND}>
          <CarGrid cars={outside} selectedIds={ids} onPress={toggle} empty={NONE_OUTSIDE} />
        </HitsOver>
      </Screen>
    </CarSearch>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.sm },
});
