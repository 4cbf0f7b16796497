import { isPosted, type OwnCar } from "@shelfpark/contract";
import type { ReactElement } from "react";
import { Dialog } from "../../../components/Dialog";
import { useAppNavigation } from "../../../navigation/types";
import { useCollection } from "../../../services/collection/hooks";

export function DeleteCarDialog({ car, onClose }: { car: OwnCar; onClose(): void }): ReactElement {
  const navigation = useAppNavigation();
  const { deleteCars } = useCollection();
  const loss = isPosted(car)
    ? "Its photos, likes and comments go with it, and you don't get the post back. "
    : "";
  return (
    <Dialog
      destructive
      title="Delete this car?"
      message={`${loss}This can't be undone.`}
      confirmLabel="Delete car"
      onConfirm={() => deleteCars([car.id]).then(navigation.goBack)}
      onCancel={onClose}
    />
  );
}
