import type { ReactElement } from "react";
import { Dialog } from "../../../components/Dialog";
import { useCollection } from "../../../services/collection/hooks";
import type { CarSale } from "../../../services/stats/sales";
import { formatMoney } from "../../../utils/format";

export function UndoSaleDialog({
  sale: { id, car, price, currency },
  onClose,
}: {
  sale: CarSale;
  onClose(): void;
}): ReactElement {
  const { undoSale } = useCollection();
  return (
    <Dialog
      title="Undo this sale?"
      message={`The piece goes back into your collection, and its sale for ${formatMoney(price, currency)} is erased.`}
      confirmLabel="Undo sale"
      onConfirm={() => undoSale(car.id, id).then(onClose)}
      onCancel={onClose}
    />
  );
}
