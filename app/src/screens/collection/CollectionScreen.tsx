import { hasFilters, matchesFilters, type CarFilters } from "@shelfpark/contract";
import { useMemo, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { CarGrid } from "../../components/cars/CarGrid";
import { SortBar } from "../../components/cars/SortBar";
import { IconButton } from "../../components/IconButton";
import { Notice } from "../../components/Notice";
import { useAppNavigation } from "../../navigation/types";
import { useShelf } from "../../services/collection/hooks";
import { AllFilteredOut, AllPhotographed, EmptyAlbum, NoCars, NoHits } from "./emptyStates";
import { FindBar } from "./FindBar";
import { Overview } from "./Overview";
import { useCarSearch } from "./search/useCarSearch";
import { SelectableScreen } from "./selection/SelectableScreen";
import { isOnShelf } from "./shelves";
import { useChosenShelf } from "./useChosenShelf";
import { useOwnGrid } from "./useOwnGrid";
import { useSortedCars } from "./useSortedCars";
import { WhenDownloaded } from "./WhenDownloaded";

function Actions({ onSelect }: { onSelect?(): void }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <>
      {onSelect && (
        <IconButton icon="checkmark-circle-outline" label="Select cars" onPress={onSelect} />
      )}
      <IconButton
        icon="albums-outline"
        label="Albums"
        onPress={() => navigation.navigate("Albums")}
      />
    </>
  );
}

export function CollectionScreen(): ReactElement {
  const { cars, isComplete, error } = useShelf();
  const { shelf, album, onChoose } = useChosenShelf();
  const { selection, gridProps } = useOwnGrid();
  const [query, setQuery] = useState("");
  const [filters, setFilters] = useState<CarFilters>({});

  const { sorted, ordering, setOrdering } = useSortedCars(cars);
  const shelved = useMemo(() => sorted.filter((car) => isOnShelf(car, shelf)), [sorted, shelf]);
  // "Do I have this?" asks about every car, whichever shelf is open.
  const hits = useCarSearch(sorted, query);
  const found = hits?.cars ?? shelved;
  const shown = useMemo(
    () => (hasFilters(filters) ? found.filter((car) => matchesFilters(car, filters)) : found),
    [found, filters],
  );

  const topic = useMemo(() => ({ shelf, filters, ordering }), [shelf, filters, ordering]);
  const onSelect = cars.length > 0 ? selection.start : undefined;
  const actions = useMemo(() => <Actions onSelect={onSelect} />, [onSelect]);

  function emptyState(): ReactElement {
    if (found.length > 0)
      return <AllFilteredOut count={found.length} onClear={() => setFilters({})} />;
    if (hits) return <NoHits />;
    if (album) return <EmptyAlbum album={album} />;
    return shelf ? <AllPhotographed onShowAll={() => onChoose(undefined)} /> : <NoCars />;
  }

  const header = (
    <>
      <View style={hits && styles.hidden}>
        <Overview shelf={shelf} onChoose={onChoose} />
      </View>
      {hits?.areNear && shown.length > 0 && (
        <Notice slim message="No exact match. These are spelled nearly the same." />
      )}
      {shown.length > 0 && (
        <SortBar count={shown.length} ordering={ordering} onChange={setOrdering} />
      )}
    </>
  );

  return (
    <SelectableScreen
      title="Collection"
      selection={selection}
      shown={shown}
      album={hits ? undefined : album}
      actions={actions}
    >
      {!isComplete && shown.length > 0 && (error ?? hits) && (
        <Notice
          slim
          icon="cloud-download-outline"
          message="Some of your cars aren't on this device yet."
        />
      )}
      <FindBar query={query} filters={filters} onQuery={setQuery} onFilters={setFilters} />
      <CarGrid
        {...gridProps}
        topic={topic}
        typed={query}
        cars={shown}
        showsState={hits !== undefined}
        header={header}
        empty={<WhenDownloaded>{emptyState()}</WhenDownloaded>}
      />
    </SelectableScreen>
  );
}

const styles = StyleSheet.create({ hidden: { display: "none" } });
