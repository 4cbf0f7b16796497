import { useWindowDimensions } from "react-native";

/** What words that stand side by side need. */
const SIDE_BY_SIDE_WIDTH = 260;

/** Whether the text is too large for something that needs this much screen at the normal size. */
export function useIsCramped(neededWidth = SIDE_BY_SIDE_WIDTH): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < neededWidth;
}
