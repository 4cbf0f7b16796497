import type { OwnCar } from "@shelfpark/contract";
import { useState, type ReactElement } from "react";
import { Button } from "../../../components/Button";
import { Card } from "../../../components/Card";
import { Row } from "../../../components/Row";
import type { CarSale } from "../../../services/stats/sales";
import { formatDate, formatMoney } from "../../../utils/format";
import { UndoSaleDialog } from "./UndoSaleDialog";

const SHOWN_AT_FIRST = 5;

/** A car's sales, the last recorded first. */
export function SalesCard({ car }: { car: OwnCar }): ReactElement | null {
  const [undoing, setUndoing] = useState<CarSale>();
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  if (car.sales.length === 0) return null;
  return (
    <Card flush>
      {car.sales
        .slice(-shown)
        .reverse()
        .map((sale) => (
          <Row
            key={sale.id}
            icon="cash-outline"
            title={`Sold for ${formatMoney(sale.price, sale.currency)}`}
            detail={formatDate(sale.soldOn)}
            trailing={
              !car.removed && (
                <Button variant="link" label="Undo" onPress={() => setUndoing({ ...sale, car })} />
              )
            }
          />
        ))}
      {car.sales.length > shown && (
        <Button variant="text" label="Show earlier sales" onPress={() => setShown(shown * 2)} />
      )}
      {undoing && <UndoSaleDialog sale={undoing} onClose={() => setUndoing(undefined)} />}
    </Card>
  );
}
