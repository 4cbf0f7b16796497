import { useState, type ReactElement } from "react";
import { Button } from "../../components/Button";
import type { Tally } from "../../services/stats/breakdowns";
import { formatCount } from "../../utils/format";
import { Bar } from "./Bar";
import { StatsCard } from "./StatsCard";

const FIRST_BARS = 6;

export function BarChart({ title, tallies }: { title: string; tallies: Tally[] }): ReactElement {
  const [showsAll, setShowsAll] = useState(false);
  const most = tallies[0]?.count ?? 1;
  return (
    <StatsCard title={title}>
      {(showsAll ? tallies : tallies.slice(0, FIRST_BARS)).map(({ label, count }) => (
        <Bar key={label} label={label} figure={formatCount(count)} share={count / most} />
      ))}
      {tallies.length > FIRST_BARS && (
        <Button
          variant="text"
          label={showsAll ? "Show fewer" : `Show all ${tallies.length}`}
          onPress={() => setShowsAll(!showsAll)}
        />
      )}
    </StatsCard>
  );
}
