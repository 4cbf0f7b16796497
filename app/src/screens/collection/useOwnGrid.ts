import { useCallback } from "react";
import type { CarGridProps } from "../../components/cars/CarGrid";
import { useToast } from "../../components/Toast";
import { usePullToRefresh } from "../../components/usePullToRefresh";
import { useAppNavigation } from "../../navigation/types";
import { useCollection } from "../../services/collection/hooks";
import type { ShelfCar } from "../../services/collection/types";
import { useSelection, type Selection } from "./selection/useSelection";

/** A tap on one's own car opens it, unless its ribbon promises something else. */
function usePressCar(): (car: ShelfCar) => void {
  const navigation = useAppNavigation();
  const collection = useCollection();
  const toast = useToast();
  return useCallback(
    ({ id, pending }) => {
      if (pending?.state === "failed") return void collection.retry(id).catch(toast.showError);
      navigation.navigate("CarDetail", { id });
      // Over the car, so that going back offers to edit or discard it.
      if (pending?.state === "needsSubscription") navigation.navigate("Paywall");
    },
    [navigation, collection, toast],
  );
}

/** How a grid of one's own cars answers a tap, a long press and a pull. */
export function useOwnGrid(): {
  selection: Selection;
  gridProps: Omit<CarGridProps<ShelfCar>, "cars" | "empty">;
} {
  const collection = useCollection();
  const selection = useSelection();
  const pressCar = usePressCar();
  const refreshControl = usePullToRefresh(() => collection.sync());
  return {
    selection,
    gridProps: {
      selectedIds: selection.ids,
      onPress: selection.ids ? selection.toggle : pressCar,
      onLongPress: selection.toggle,
      refreshControl,
    },
  };
}
