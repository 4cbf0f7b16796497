import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { colors, radii, spacing, type ColorName } from "../../constants/theme";
import { Figure } from "./Figure";
import Svg, { Rect } from "react-native-svg";

const BAR_HEIGHT = 10;

export interface BarProps {
  label: string;
  figure: string;
  /** Its length, as a share of the longest bar's. */
  share: number;
  color?: ColorName;
}

export function Bar({ label, figure, share, color = "accent" }: BarProps): ReactElement {
  // One car among thousands still shows.
  const percent = share > 0 ? Math.max(2, share * 100) : 0;
  return (
    <View style={styles.bar}>
      <Figure label={label} figure={figure} />
      <Svg width="100%" height={BAR_HEIGHT}>
        <Rect width="100%" height={BAR_HEIGHT} rx={radii.tag} fill={colors.field} />
        <Rect width={`${percent}%`} height={BAR_HEIGHT} rx={radii.tag} fill={colors[color]} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ bar: { gap: spacing.xs } });
