import { isToPhotograph, worthInCents, type OwnCar } from "@shelfpark/contract";
import { useMemo, type ReactElement } from "react";
import { Button } from "../../components/Button";
import { useAppNavigation } from "../../navigation/types";
import { sumByCurrency, type CurrencySum, type Totals } from "../../services/stats/totals";
import { formatMoney, plural } from "../../utils/format";
import { TO_PHOTOGRAPH } from "../collection/shelves";
import { Figure } from "./Figure";
import { StatsCard } from "./StatsCard";

function worthLine({ currency, amount, count }: CurrencySum): ReactElement {
  return (
    <Figure
      key={currency}
      label={`${plural(count, "car")} in ${currency}`}
      figure={formatMoney(amount, currency)}
    />
  );
}

export function NotConverted({ totals }: { totals: Totals }): ReactElement | null {
  if (totals.notConverted.length === 0) return null;
  return (
    <StatsCard
      title="Other currencies, not converted"
      note={`These cars are counted, but their value isn't in your ${totals.currency} total.`}
    >
      {totals.notConverted.map(({ currency, totalValue, carCount }) =>
        worthLine({ currency, amount: totalValue, count: carCount }),
      )}
    </StatsCard>
  );
}

export function UnpostedLine({ cars }: { cars: OwnCar[] }): ReactElement | null {
  const navigation = useAppNavigation();
  const unposted = useMemo(() => cars.filter(isToPhotograph), [cars]);
  const sums = useMemo(() => sumByCurrency(unposted, worthInCents), [unposted]);
  if (unposted.length === 0) return null;
  const open = (): void =>
    navigation.popTo("Tabs", { screen: "Collection", params: { shelf: TO_PHOTOGRAPH } });
  return (
    <StatsCard
      title="To photograph"
      note="A car joins your totals and graphs with its first photo."
      action={<Button variant="outlined" label="See these cars" onPress={open} />}
    >
      {sums.map(worthLine)}
    </StatsCard>
  );
}
