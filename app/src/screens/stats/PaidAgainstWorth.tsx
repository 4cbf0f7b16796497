import type { ReactElement } from "react";
import type { PaidAndWorth } from "../../services/stats/totals";
import { formatMoney, plural } from "../../utils/format";
import { Bar } from "./Bar";
import { Figure } from "./Figure";
import { formatGain } from "./formatGain";
import { StatsCard } from "./StatsCard";

export function PaidAgainstWorth({
  sums,
  currency,
}: {
  sums: PaidAndWorth;
  currency: string;
}): ReactElement {
  const { paid, worth, gain, carCount } = sums;
  const most = Math.max(Number(paid), Number(worth));
  const note =
    carCount > 0
      ? `For the ${plural(carCount, "car")} with a purchase price in ${currency}.`
      : "Enter what you paid for a car to see how its value compares.";
  return (
    <StatsCard title="Paid against worth" note={note}>
      {carCount > 0 && (
        <>
          <Bar
            label="Paid"
            figure={formatMoney(paid, currency)}
            share={Number(paid) / most}
            color="secondary"
          />
          <Bar label="Worth" figure={formatMoney(worth, currency)} share={Number(worth) / most} />
          <Figure label="Difference" figure={formatGain(gain, currency)} />
        </>
      )}
    </StatsCard>
  );
}
