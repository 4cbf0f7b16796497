import { useMemo, type ReactElement } from "react";
import Svg, { Circle, Line, Path } from "react-native-svg";
import { colors } from "../../constants/theme";
import { PLOT_HEIGHT, PLOT_INSET, type Plot, type Spot } from "./chartGeometry";

const BASELINE = PLOT_HEIGHT - PLOT_INSET;
const MIN_DOT_SPACING = 6;

function hasRoomForDots(spots: Spot[]): boolean {
  return spots.every(
    (spot, index) => spot.x - (spots[index - 1]?.x ?? -Infinity) >= MIN_DOT_SPACING,
  );
}

function drawSeries({ spots, levels, width }: Plot): ReactElement {
  const line = `M${spots.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join("L")}`;
  return (
    <>
      {levels.map(({ value, y }) => (
        <Line key={value} x1={0} x2={width} y1={y} y2={y} stroke={colors.hairline} />
      ))}
      <Path d={`${line}V${BASELINE}H${spots[0]?.x}Z`} fill={colors.accent} fillOpacity={0.07} />
      <Path d={line} fill="none" stroke={colors.accent} strokeWidth={2} strokeLinejoin="round" />
      {hasRoomForDots(spots) &&
        spots.map(({ x, y }) => <Circle key={x} cx={x} cy={y} r={2.5} fill={colors.accent} />)}
    </>
  );
}

export function LinePlot({ plot, chosen }: { plot: Plot; chosen: Spot }): ReactElement {
  // Dragging along the line moves only the marker.
  const series = useMemo(() => drawSeries(plot), [plot]);
  return (
    <Svg width={plot.width} height={PLOT_HEIGHT}>
      <Line x1={chosen.x} x2={chosen.x} y1={PLOT_INSET} y2={BASELINE} stroke={colors.border} />
      {series}
      <Circle
        cx={chosen.x}
        cy={chosen.y}
        r={5}
        fill={colors.card}
        stroke={colors.accent}
        strokeWidth={3}
      />
    </Svg>
  );
}
