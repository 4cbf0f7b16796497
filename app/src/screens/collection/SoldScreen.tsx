import { useMemo, useState, type ReactElement } from "react";
import { Button } from "../../components/Button";
import { EmptyState } from "../../components/EmptyState";
import { OfflineNotice } from "../../components/OfflineNotice";
import { Screen } from "../../components/Screen";
import type { ScreenProps } from "../../navigation/types";
import { useShelf } from "../../services/collection/hooks";
import { salesOf, type CarSale } from "../../services/stats/sales";
import { UndoSaleDialog } from "../carDetail/owner/UndoSaleDialog";
import { SalesSummary } from "../stats/SalesSummary";
import { SaleCard } from "./SaleCard";
import { ShelfList } from "./ShelfList";

export function SoldScreen({ navigation }: ScreenProps<"Sold">): ReactElement {
  const { cars } = useShelf();
  const sales = useMemo(() => salesOf(cars), [cars]);
  const [undoing, setUndoing] = useState<CarSale>();

  return (
    <Screen title="Sold" subheader={<OfflineNotice />}>
      <ShelfList
        items={sales}
        header={sales.length > 0 ? <SalesSummary sales={sales} /> : undefined}
        renderItem={(sale) => <SaleCard sale={sale} onUndo={() => setUndoing(sale)} />}
        empty={
          <EmptyState
            icon="cash-outline"
            title="No sales yet"
            hint="Open a car and choose Mark as sold. Only you see your sales."
          >
            <Button
              label="See your cars"
              onPress={() => navigation.popTo("Tabs", { screen: "Collection" })}
            />
          </EmptyState>
        }
      />
      {undoing && <UndoSaleDialog sale={undoing} onClose={() => setUndoing(undefined)} />}
    </Screen>
  );
}
