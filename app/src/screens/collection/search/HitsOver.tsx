import { useMemo, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { gridStyles } from "../../../components/cars/gridLayout";
import { ScrollBody } from "../../../components/ScrollBody";
import { colors } from "../../../constants/theme";
import { Unreachable } from "../../../services/platform/Unreachable";
import { useProvided } from "../../../utils/useProvided";
import { SearchContext, SearchStageContext } from "./CarSearch";
import { HitList, type HitListProps } from "./HitList";

function Layer({ onTop, children }: { onTop: boolean; children: ReactNode }): ReactElement {
  return (
    <View style={[styles.layer, onTop && styles.onTop]}>
      <Unreachable when={!onTop}>{children}</Unreachable>
    </View>
  );
}

interface NothingProps {
  /** What stands in for the hits when there are none, given how many the filters keep out. */
  nothing(filteredOut: number): ReactNode;
}

function Nothing({ nothing }: NothingProps): ReactElement {
  const { filteredOut } = useProvided(SearchContext);
  return useMemo(
    () => (
      <ScrollBody contentContainerStyle={[styles.flush, gridStyles.content]}>
        {nothing(filteredOut)}
      </ScrollBody>
    ),
    [nothing, filteredOut],
  );
}

/**
 * Lays a search's answer over a grid, which keeps its place and its photos. Both kinds of answer are
 * built when the search box is entered, so that a key only has to fill one and bring it to the top.
 */
export function HitsOver({
  children,
  nothing,
  ...list
}: HitListProps & NothingProps & { children: ReactNode }): ReactElement {
  const stage = useProvided(SearchStageContext);
  return (
    <View style={styles.fill}>
      <Layer onTop={stage === "idle" || stage === "entered"}>{children}</Layer>
      {stage !== "idle" && (
        <>
          <Layer onTop={stage === "found"}>
            <HitList {...list} />
          </Layer>
          <Layer onTop={stage === "notFound"}>
            <Nothing nothing={nothing} />
          </Layer>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  layer: { position: "absolute", inset: 0, backgroundColor: colors.page },
  onTop: { zIndex: 1 },
  flush: { padding: 0 },
});
