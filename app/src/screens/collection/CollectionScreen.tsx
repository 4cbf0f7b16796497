import { hasFilters, type CarFilters } from "@shelfpark/contract";
import { useMemo, useState, type ReactElement } from "react";
import { CarGrid } from "../../components/cars/CarGrid";
import { SortBar } from "../../components/cars/SortBar";
import { IconButton } from "../../components/IconButton";
import { Notice } from "../../components/Notice";
import { useAppNavigation } from "../../navigation/types";
import { useShelf } from "../../services/collection/hooks";
import { AllFilteredOut, AllPhotographed, EmptyAlbum, NoCars, NoHits } from "./emptyStates";
import { FindBar } from "./FindBar";
import { Overview } from "./Overview";
import { CarSearch } from "./search/CarSearch";
import { HitsOver } from "./search/HitsOver";
import { SelectableScreen } from "./selection/SelectableScreen";
import { isOnShelf, withinFilters } from "./shelves";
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

function SomeMissing(): ReactElement {
  return (
    <Notice
      slim
      icon="cloud-download-outline"
      message="Some of your cars aren't on this device yet."
    />
  );
}

export function CollectionScreen(): ReactElement {
  const { cars, isComplete, error } = useShelf();
  const { shelf, album, onChoose } = useChosenShelf();
  const { selection, gridProps } = useOwnGrid();
  const [filters, setFilters] = useState<CarFilters>({});

  const shelved = useMemo(() => cars.filter((car) => isOnShelf(car, shelf)), [cars, shelf]);
  const kept = useMemo(() => withinFilters(shelved, filters), [shelved, filters]);
  const { sorted: shown, sort, ordering, setOrdering } = useSortedCars(kept);

  const topic = useMemo(() => ({ shelf, filters, ordering }), [shelf, filters, ordering]);
  const onSelect = cars.length > 0 ? selection.start : undefined;
  const actions = useMemo(() => <Actions onSelect={onSelect} />, [onSelect]);

  const sortBar = (count: number): ReactElement => (
    <SortBar count={count} ordering={ordering} onChange={setOrdering} />
  );
  const nothing = (filteredOut: number, otherwise: ReactElement): ReactElement => (
    <WhenDownloaded>
      {filteredOut > 0 ? (
        <AllFilteredOut count={filteredOut} onClear={() => setFilters({})} />
      ) : (
        otherwise
      )}
    </WhenDownloaded>
  );

  function emptyShelf(): ReactElement {
    if (album) return <EmptyAlbum album={album} />;
    return shelf ? <AllPhotographed onShowAll={() => onChoose(undefined)} /> : <NoCars />;
  }

  const summary = (hitCount: number): ReactElement => (
    <>
      {!isComplete && <SomeMissing />}
      {sortBar(hitCount)}
    </>
  );

  return (
    // "Do I have this?" asks about every car, whichever shelf is open.
    <CarSearch cars={cars} filters={filters} sort={sort}>
      <SelectableScreen
        title="Collection"
        selection={selection}
        shown={shown}
        album={album}
        actions={actions}
      >
        <FindBar filters={filters} onFilters={setFilters} />
        <HitsOver
          {...gridProps}
          summary={summary}
          nothing={(filteredOut) => nothing(filteredOut, <NoHits />)}
        >
          <CarGrid
            {...gridProps}
            topic={topic}
            cars={shown}
            header={
              <>
                {error && shown.length > 0 && <SomeMissing />}
                <Overview shelf={shelf} onChoose={onChoose} isFiltered={hasFilters(filters)} />
                {shown.length > 0 && sortBar(shown.length)}
              </>
            }
            empty={nothing(shelved.length, emptyShelf())}
          />
        </HitsOver>
      </SelectableScreen>
    </CarSearch>
  );
}
