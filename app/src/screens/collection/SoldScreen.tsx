import { carTitle } from "@shelfpark/contract";
import { useMemo, useState, type ReactElement } from "react";
import { Button } from "../../components/Button";
import { Dialog } from "../../components/Dialog";
import { EmptyState } from "../../components/EmptyState";
import { Screen } from "../../components/Screen";
import type { ScreenProps } from "../../navigation/types";
import { useCollection, useShelf } from "../../services/collection/hooks";
import { salesOf, type CarSale } from "../../services/stats/sales";
import { SalesSummary } from "../stats/SalesSummary";
import { SaleCard } from "./SaleCard";
import { ShelfList } from "./ShelfList";

export function SoldScreen({ navigation }: ScreenProps<"Sold">): ReactElement {
  const collection = useCollection();
  const { cars } = useShelf();
  const sales = useMemo(() => salesOf(cars), [cars]);
  const [undoing, setUndoing] = useState<CarSale>();

  async function undo({ car, id }: CarSale): Promise<void> {
    await collection.undoSale(car.id, id);
    setUndoing(undefined);
  }

  return (
    <Screen title="Sold">
      <ShelfList
        items={sales}
        header={sales.length > 0 ? <SalesSummary sales={sales} /> : undefined}
        renderItem={(sale) => <SaleCard sale={sale} onUndo={() => setUndoing(sale)} />}
        empty={
          <EmptyState
            icon="pricetag-outline"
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
      {undoing && (
        <Dialog
          title="Undo this sale?"
          message={`${carTitle(undoing.car)} goes back into your collection, and the sale is forgotten.`}
          confirmLabel="Undo sale"
          onConfirm={() => undo(undoing)}
          onCancel={() => setUndoing(undefined)}
        />
      )}
    </Screen>
  );
}
