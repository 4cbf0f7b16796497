import { StyleSheet, useWindowDimensions } from "react-native";
import { spacing, WIDE_COLUMN_WIDTH } from "../../constants/theme";

export const PHOTO_ASPECT = 5 / 4;

const WORDS_HEIGHT = 102;
const MIN_CELL_WIDTH = 190;
const CELL_MARGIN = spacing.md / 2;
const GRID_MARGIN = spacing.lg - CELL_MARGIN;

export function useColumnCount(): number {
  const width = Math.min(useWindowDimensions().width, WIDE_COLUMN_WIDTH);
  return Math.max(2, Math.floor(width / MIN_CELL_WIDTH));
}

/** Enough to fill what the header and bars leave of the window. */
export function useCardsPerScreen(): number {
  const { width, height } = useWindowDimensions();
  const columns = useColumnCount();
  const photoHeight = Math.min(width, WIDE_COLUMN_WIDTH) / columns / PHOTO_ASPECT;
  return Math.max(1, Math.round(height / (photoHeight + WORDS_HEIGHT))) * columns;
}

export const gridStyles = StyleSheet.create({
  content: { paddingHorizontal: GRID_MARGIN, paddingBottom: GRID_MARGIN },
  /** A header reaches from edge to edge. */
  header: { marginHorizontal: -GRID_MARGIN },
  cell: { flexGrow: 1, margin: CELL_MARGIN },
});
