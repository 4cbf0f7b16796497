import type { ReactElement } from "react";
import { useMe } from "../../../api/me";
import { Dialog } from "../../../components/Dialog";
import { useAppNavigation } from "../../../navigation/types";
import { useCollection } from "../../../services/collection/hooks";
import type { ShelfCar } from "../../../services/collection/types";
import { deletionWarning } from "./deletionWarning";

export function DeleteCarDialog({
  car,
  onClose,
}: {
  car: ShelfCar;
  onClose(): void;
}): ReactElement {
  const navigation = useAppNavigation();
  const { deleteCars } = useCollection();
  const isSubscribed = useMe().subscriptionStatus === "active";
  return (
    <Dialog
      destructive
      title="Delete this car?"
      message={deletionWarning(car, isSubscribed)}
      confirmLabel="Delete car"
      onConfirm={() => deleteCars([car.id]).then(navigation.goBack)}
      onCancel={onClose}
    />
  );
}
