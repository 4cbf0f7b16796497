import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { colors } from "../../../constants/theme";
import { Unreachable } from "../../../services/platform/Unreachable";
import { useProvided } from "../../../utils/useProvided";
import { SearchStageContext } from "./CarSearch";
import { HitList, type HitListProps } from "./HitList";

function Layer({ onTop, children }: { onTop: boolean; children: ReactNode }): ReactElement {
  return (
    <View style={[styles.layer, onTop && styles.onTop]}>
      <Unreachable when={!onTop}>{children}</Unreachable>
    </View>
  );
}

/**
 * Lays a search's hits over a grid, which keeps its place and its photos. The list is built when
 * the search box is entered, so that the first key only has to fill it.
 */
export function HitsOver({
  children,
  ...list
}: HitListProps & { children: ReactNode }): ReactElement {
  const stage = useProvided(SearchStageContext);
  return (
    <View style={styles.fill}>
      <Layer onTop={stage !== "searching"}>{children}</Layer>
      {stage !== "idle" && (
        <Layer onTop={stage === "searching"}>
          <HitList {...list} />
        </Layer>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  layer: { position: "absolute", inset: 0, backgroundColor: colors.page },
  onTop: { zIndex: 1 },
});
