import { MAX_QUANTITY } from "@shelfpark/contract";
import { useStore } from "@tanstack/react-form";
import { memo, useDeferredValue, type ReactElement } from "react";
import { Button } from "../../components/Button";
import { Notice } from "../../components/Notice";
import { useCollection } from "../../services/collection/hooks";
import { formatCount } from "../../utils/format";
import { CarGlance } from "./CarGlance";
import { useFormApi } from "./formContext";
import type { CarFormValues } from "./formValues";
import { useDeferredCars } from "./useDeferredCars";
import { useDuplicates } from "./useDuplicates";

interface DuplicateNoticeProps {
  /** Once saved, the car is on the shelf while its form is still leaving. */
  newCarId: string;
  /** The collector changed the car that they have, in place of adding one. */
  onUsedInstead(carId: string): Promise<void>;
}

const LikelyDuplicate = memo(function LikelyDuplicate({
  values,
  newCarId,
  onUsedInstead,
}: DuplicateNoticeProps & { values: CarFormValues }): ReactElement | null {
  const { editCars } = useCollection();
  const matches = useDuplicates(values, useDeferredCars()).filter(({ id }) => id !== newCarId);
  const match = matches.find(({ owned }) => owned) ?? matches[0];
  if (!match) return null;

  const pieces = Math.max(1, parseInt(values.quantity, 10) || 1);
  const quantity = Math.min(match.quantity + pieces, MAX_QUANTITY);
  const { message, label, patch } = match.owned
    ? {
        message: "You may have this one already.",
        label: `Raise quantity to ${formatCount(quantity)}`,
        patch: { quantity },
      }
    : {
        message: "This one is on your Wishlist.",
        label: "Mark it as owned",
        patch: { owned: true },
      };
  return (
    <Notice icon="copy-outline" message={message}>
      <CarGlance car={match} />
      {values.owned && (
        <Button
          variant="outlined"
          label={label}
          onPress={() => editCars([match.id], patch).then(() => onUsedInstead(match.id))}
        />
      )}
    </Notice>
  );
});

/** The typed letter is drawn first, and the car that it matches next. */
export function DuplicateNotice(props: DuplicateNoticeProps): ReactElement {
  const values = useDeferredValue(useStore(useFormApi().store, (state) => state.values));
  return <LikelyDuplicate {...props} values={values} />;
}
