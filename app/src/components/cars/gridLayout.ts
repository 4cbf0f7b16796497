import { StyleSheet, useWindowDimensions } from "react-native";
import { spacing, WIDE_COLUMN_WIDTH } from "../../constants/theme";

export const PHOTO_ASPECT = 5 / 4;

const MIN_CELL_WIDTH = 190;
const CELL_MARGIN = spacing.md / 2;
const GRID_MARGIN = spacing.lg - CELL_MARGIN;

export function useColumnCount(): number {
  const width = Math.min(useWindowDimensions().width, WIDE_COLUMN_WIDTH);
  return Math.max(2, Math.floor(width / MIN_CELL_WIDTH));
}

export const gridStyles = StyleSheet.create({
  content: { paddingHorizontal: GRID_MARGIN, paddingBottom: GRID_MARGIN },
  /** A header reaches from edge to edge. */
  header: { marginHorizontal: -GRID_MARGIN },
  cell: { flexGrow: 1, margin: CELL_MARGIN },
});
