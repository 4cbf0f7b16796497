import { useWindowDimensions } from "react-native";

/** At the normal text size. */
const SIDE_BY_SIDE_WIDTH = 260;

/** Whether the text is so large for the screen that words side by side would break or be cut. */
export function useIsCramped(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < SIDE_BY_SIDE_WIDTH;
}
