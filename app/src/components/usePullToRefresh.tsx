import { useState, type ReactElement } from "react";
import { RefreshControl, type RefreshControlProps } from "react-native";
import { colors } from "../constants/theme";

/** Spins only for a pull, never for a refetch in the background. */
export function usePullToRefresh(
  refresh: () => Promise<unknown>,
): ReactElement<RefreshControlProps> {
  const [refreshing, setRefreshing] = useState(false);
  function onRefresh(): void {
    const stop = (): void => setRefreshing(false);
    setRefreshing(true);
    refresh().then(stop, stop);
  }
  return (
    <RefreshControl
      refreshing={refreshing}
      onRefresh={onRefresh}
      tintColor={colors.accent}
      colors={[colors.accent]}
    />
  );
}
