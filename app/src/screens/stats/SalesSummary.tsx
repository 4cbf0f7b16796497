import { useMemo, type ReactElement, type ReactNode } from "react";
import { salesTotals, type CarSale } from "../../services/stats/sales";
import { formatMoney, plural } from "../../utils/format";
import { Figure } from "./Figure";
import { formatGain } from "./formatGain";
import { StatsCard } from "./StatsCard";

export function SalesSummary({
  sales,
  action,
}: {
  sales: CarSale[];
  action?: ReactNode;
}): ReactElement {
  const { takings, gains } = useMemo(() => salesTotals(sales), [sales]);
  const allHaveGain = gains.reduce((sum, { count }) => sum + count, 0) === sales.length;
  return (
    <StatsCard
      title="Gain on sales"
      action={action}
      note={
        allHaveGain ? undefined : "A gain needs a purchase price in the same currency as the sale."
      }
    >
      {takings.map(({ currency, amount, count }) => (
        <Figure
          key={currency}
          label={`${plural(count, "sale")} in ${currency}`}
          figure={formatMoney(amount, currency)}
        />
      ))}
      {gains.map(({ currency, amount, count }) => (
        <Figure
          key={currency}
          label={`${Number(amount) < 0 ? "Loss" : "Gain"} on ${plural(count, "sale")}`}
          figure={formatGain(amount, currency)}
        />
      ))}
    </StatsCard>
  );
}
