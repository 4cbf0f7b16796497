import { memo, use, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";
import type { CarItemProps } from "../../../components/cars/carButton";
import { Notice } from "../../../components/Notice";
import type { ShelfCar } from "../../../services/collection/types";
import { useLastGiven } from "../../../utils/useLastGiven";
import { useProvided } from "../../../utils/useProvided";
import { SearchContext, SearchStageContext } from "./CarSearch";
import { TypingContext } from "./HitPhoto";
import { HitRow } from "./HitRow";

const NEAR = <Notice slim message="No exact match. These are spelled nearly the same." />;

type RowProps = Omit<CarItemProps<ShelfCar>, "car">;

/** A row that loses its car stays, hidden, as filling one is quicker than building one. */
const Slot = memo(function Slot({ car, ...row }: RowProps & { car?: ShelfCar }): ReactNode {
  const kept = useLastGiven(car);
  return kept && <HitRow {...row} car={kept} hidden={!car} />;
});

export interface FirstHitsProps extends RowProps {
  count: number;
  windowHeight: number;
  /** What stands over the hits. */
  summary?(hitCount: number): ReactNode;
}

/** The hits that fill the screen, and so all that a key has to redraw. */
export function FirstHits({ count, windowHeight, summary, ...row }: FirstHitsProps): ReactElement {
  const latest = useProvided(SearchContext);
  const isCovered = useProvided(SearchStageContext) !== "found";
  const { cars, areNear } = useLastGiven(isCovered ? undefined : latest) ?? latest;
  // Keeps the rest of the list, which waits for a pause, off the screen.
  const minHeight = use(TypingContext) ? windowHeight : 0;
  return (
    <View style={{ minHeight }}>
      {areNear && NEAR}
      {summary?.(cars.length)}
      {Array.from({ length: count }, (_, place) => (
        <Slot key={place} {...row} car={cars[place]} />
      ))}
    </View>
  );
}
