import { isToPhotograph, worthInCents, type OwnCar } from "@shelfpark/contract";
import { useMemo, type ReactElement } from "react";
import { Card } from "../../components/Card";
import { Row } from "../../components/Row";
import { useAppNavigation } from "../../navigation/types";
import { sumByCurrency, type Totals } from "../../services/stats/totals";
import { formatMoney, plural } from "../../utils/format";
import { TO_PHOTOGRAPH } from "../collection/shelves";
import { Figure } from "./Figure";
import { StatsCard } from "./StatsCard";

export function NotConverted({ totals }: { totals: Totals }): ReactElement | null {
  if (totals.notConverted.length === 0) return null;
  return (
    <StatsCard
      title="Other currencies, not converted"
      note={`These cars are counted, but their value isn't in your ${totals.currency} total.`}
    >
      {totals.notConverted.map(({ currency, totalValue, carCount }) => (
        <Figure
          key={currency}
          label={`${plural(carCount, "car")} in ${currency}`}
          figure={formatMoney(totalValue, currency)}
        />
      ))}
    </StatsCard>
  );
}

export function UnpostedLine({ cars }: { cars: OwnCar[] }): ReactElement | null {
  const navigation = useAppNavigation();
  const unposted = useMemo(() => cars.filter(isToPhotograph), [cars]);
  const sums = useMemo(() => sumByCurrency(unposted, worthInCents), [unposted]);
  if (unposted.length === 0) return null;
  const worth = sums.map(({ amount, currency }) => formatMoney(amount, currency)).join(" and ");
  return (
    <Card flush>
      <Row
        icon="camera-outline"
        title={`${plural(unposted.length, "car")} to photograph`}
        detail={`Worth ${worth}, not in your totals yet`}
        onPress={() =>
          navigation.popTo("Tabs", { screen: "Collection", params: { shelf: TO_PHOTOGRAPH } })
        }
      />
    </Card>
  );
}
