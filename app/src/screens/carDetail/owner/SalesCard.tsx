import type { OwnCar } from "@shelfpark/contract";
import { useState, type ReactElement } from "react";
import { Button } from "../../../components/Button";
import { Card } from "../../../components/Card";
import { Row } from "../../../components/Row";
import { useCollection } from "../../../services/collection/hooks";
import { formatDate, formatMoney } from "../../../utils/format";

const SHOWN_AT_FIRST = 5;

/** A car's sales, the last recorded first. */
export function SalesCard({ car }: { car: OwnCar }): ReactElement | null {
  const { undoSale } = useCollection();
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  if (car.sales.length === 0) return null;
  return (
    <Card flush>
      {car.sales
        .slice(-shown)
        .reverse()
        .map(({ id, price, currency, soldOn }) => (
          <Row
            key={id}
            icon="cash-outline"
            title={`Sold for ${formatMoney(price, currency)}`}
            detail={formatDate(soldOn)}
            trailing={
              !car.removed && (
                <Button variant="text" label="Undo" onPress={() => undoSale(car.id, id)} />
              )
            }
          />
        ))}
      {car.sales.length > shown && (
        <Button variant="text" label="Show earlier sales" onPress={() => setShown(shown * 2)} />
      )}
    </Card>
  );
}
