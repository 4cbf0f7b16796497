import { useMemo, type ReactElement } from "react";
import { CarGrid } from "../../components/cars/CarGrid";
import { SortBar } from "../../components/cars/SortBar";
import { IconButton } from "../../components/IconButton";
import type { ScreenProps } from "../../navigation/types";
import { useShelf } from "../../services/collection/hooks";
import { EmptyAlbum } from "../collection/emptyStates";
import { SelectableScreen } from "../collection/selection/SelectableScreen";
import { isOnShelf } from "../collection/shelves";
import { useOwnGrid } from "../collection/useOwnGrid";
import { useSortedCars } from "../collection/useSortedCars";
import { WhenDownloaded } from "../collection/WhenDownloaded";
import { AlbumMenu } from "./AlbumMenu";
import { MissingAlbum } from "./MissingAlbum";

export function AlbumScreen({ navigation, route }: ScreenProps<"Album">): ReactElement {
  const { id } = route.params;
  const { albums, cars } = useShelf();
  const inAlbum = useMemo(() => cars.filter((car) => isOnShelf(car, id)), [cars, id]);
  const { sorted, ordering, setOrdering } = useSortedCars(inAlbum);
  const { selection, gridProps } = useOwnGrid();
  const album = albums.find((one) => one.id === id);
  if (!album) return <MissingAlbum />;

  const hasCars = sorted.length > 0;
  return (
    <SelectableScreen
      title={album.name}
      selection={selection}
      shown={sorted}
      album={album}
      actions={
        <>
          <IconButton
            icon="add"
            label="Add to this album"
            onPress={() => navigation.navigate("AddToAlbum", { id })}
          />
          <AlbumMenu album={album} onSelect={hasCars ? selection.start : undefined} />
        </>
      }
    >
      <CarGrid
        {...gridProps}
        cars={sorted}
        topic={ordering}
        header={
          hasCars ? (
            <SortBar count={sorted.length} ordering={ordering} onChange={setOrdering} />
          ) : undefined
        }
        empty={
          <WhenDownloaded>
            <EmptyAlbum album={album} />
          </WhenDownloaded>
        }
      />
    </SelectableScreen>
  );
}
