import { useMemo, useState, type ReactElement } from "react";
import { StyleSheet, View, type GestureResponderEvent } from "react-native";
import { IconButton } from "../../components/IconButton";
import { Text } from "../../components/Text";
import { spacing } from "../../constants/theme";
import { formatCount, formatDate } from "../../utils/format";
import { nearestIndex, PLOT_HEIGHT, plotOf, type ChartPoint } from "./chartGeometry";
import { LinePlot } from "./LinePlot";
import { StatsCard } from "./StatsCard";

const MAX_DAY_AXIS_MS = 200 * 86_400_000;
const axisDays = new Intl.DateTimeFormat(undefined, {
  month: "short",
  day: "numeric",
  timeZone: "UTC",
});
const axisMonths = new Intl.DateTimeFormat(undefined, {
  month: "short",
  year: "numeric",
  timeZone: "UTC",
});

function TimeAxis({ from, to }: { from: string; to: string }): ReactElement {
  const [start, end] = [Date.parse(from), Date.parse(to)];
  const dates = end - start > MAX_DAY_AXIS_MS ? axisMonths : axisDays;
  const labels = {
    left: dates.format(start),
    center: dates.format((start + end) / 2),
    right: "Today",
  };
  return (
    <View style={styles.row}>
      {(["left", "center", "right"] as const).map((textAlign) => (
        <Text key={textAlign} {...axisText} style={[styles.fill, { textAlign }]}>
          {labels[textAlign]}
        </Text>
      ))}
    </View>
  );
}

function trendOf(
  first: ChartPoint,
  today: ChartPoint,
  describe: LineChartProps["describe"],
): string {
  const change = today.value - first.value;
  const trend =
    change === 0 ? "No change" : `${change > 0 ? "Up" : "Down"} ${describe(Math.abs(change))}`;
  return `${trend} since ${formatDate(first.date)}.`;
}

interface LineChartProps {
  title: string;
  /** Shows in place of the trend while today's point is the only one. */
  note?: string;
  from: string;
  /** In order of time. The last one is today's. */
  points: ChartPoint[];
  describe(value: number): string;
}

/** A graph over time. A tap, a drag or the arrows choose the point that is read out above it. */
export function LineChart({
  title,
  note,
  from,
  points,
  describe,
}: LineChartProps): ReactElement | null {
  const [width, setWidth] = useState(0);
  const [chosenDate, setChosenDate] = useState<string>();
  const plot = useMemo(() => plotOf(points, from, width), [points, from, width]);

  const [first] = points;
  const today = points.at(-1);
  const point = points.find(({ date }) => date === chosenDate) ?? today;
  if (!first || !today || !point) return null;
  const index = points.indexOf(point);
  const spot = plot.spots[index];
  const choose = (next: number): void => setChosenDate(points[next]?.date);
  const follow = ({ nativeEvent }: GestureResponderEvent): void =>
    choose(nearestIndex(plot.spots, nativeEvent.locationX));

  return (
    <StatsCard title={title} note={first === today ? note : trendOf(first, today, describe)}>
      <View style={[styles.row, styles.readout]}>
        <View accessible aria-live="polite" style={styles.fill}>
          <Text variant="headline" color="accent">
            {describe(point.value)}
          </Text>
          <Text variant="small" color="secondary">
            {point === today ? "Today" : formatDate(point.date)}
          </Text>
        </View>
        {points.length > 1 && (
          <>
            <IconButton
              icon="chevron-back"
              label="Earlier"
              disabled={index === 0}
              onPress={() => choose(index - 1)}
            />
            <IconButton
              icon="chevron-forward"
              label="Later"
              disabled={point === today}
              onPress={() => choose(index + 1)}
            />
          </>
        )}
      </View>
      <View style={styles.row}>
        <View style={styles.levels}>
          {plot.levels.map(({ value }) => (
            <Text key={value} {...axisText}>
              {formatCount(value)}
            </Text>
          ))}
        </View>
        <View style={styles.fill}>
          <View
            accessible
            role="img"
            aria-label={`${title} since ${formatDate(from)}`}
            onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
            onStartShouldSetResponder={() => true}
            onResponderGrant={follow}
            onResponderMove={follow}
            style={styles.plot}
          >
            {width > 0 && spot && <LinePlot plot={plot} chosen={spot} />}
          </View>
          <TimeAxis from={from} to={today.date} />
        </View>
      </View>
    </StatsCard>
  );
}

const axisText = { variant: "caption", color: "secondary", maxFontSizeMultiplier: 1.2 } as const;

const styles = StyleSheet.create({
  row: { flexDirection: "row" },
  fill: { flex: 1 },
  readout: { marginTop: -spacing.sm, marginRight: -spacing.md, alignItems: "center" },
  levels: {
    height: PLOT_HEIGHT,
    paddingRight: spacing.sm,
    alignItems: "flex-end",
    justifyContent: "space-between",
  },
  plot: { height: PLOT_HEIGHT, pointerEvents: "box-only" },
});
