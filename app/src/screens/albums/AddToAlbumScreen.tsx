import { useMemo, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "../../components/Button";
import { CarGrid } from "../../components/cars/CarGrid";
import { EmptyState } from "../../components/EmptyState";
import { Screen } from "../../components/Screen";
import { SearchBar } from "../../components/SearchBar";
import { spacing } from "../../constants/theme";
import type { ScreenProps } from "../../navigation/types";
import { useCollection, useShelf } from "../../services/collection/hooks";
import { plural } from "../../utils/format";
import { useCarSearch } from "../collection/search/useCarSearch";
import { intoAlbums } from "../collection/selection/albumPatches";
import { useSelection } from "../collection/selection/useSelection";
import { isOnShelf } from "../collection/shelves";
import { WhenDownloaded } from "../collection/WhenDownloaded";
import { MissingAlbum } from "./MissingAlbum";

const NONE: ReadonlySet<string> = new Set();

/** Picks from the cars that are not in an album yet. */
export function AddToAlbumScreen({ navigation, route }: ScreenProps<"AddToAlbum">): ReactElement {
  const { id } = route.params;
  const collection = useCollection();
  const { albums, cars } = useShelf();
  const { ids = NONE, toggle } = useSelection();
  const [query, setQuery] = useState("");
  const outside = useMemo(
    () => cars.filter((car) => isOnShelf(car) && !isOnShelf(car, id) && !car.removed),
    [cars, id],
  );
  const hits = useCarSearch(outside, query);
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
  const empty = hits ? (
    <EmptyState
      icon="search-outline"
      title="Nothing found"
      hint="Cars already in this album aren't listed."
    />
  ) : (
    <EmptyState
      icon="car-sport-outline"
      title="No cars to choose from"
      hint="Add a new car, and it goes straight into this album."
    />
  );

  return (
    <Screen wide title={`Add to ${album.name}`} footer={footer}>
      <View style={styles.search}>
        <SearchBar label="Search your cars" value={query} onChange={setQuery} />
      </View>
      <CarGrid
        cars={hits?.cars ?? outside}
        typed={query}
        selectedIds={ids}
        onPress={toggle}
        empty={<WhenDownloaded>{empty}</WhenDownloaded>}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.sm },
});
