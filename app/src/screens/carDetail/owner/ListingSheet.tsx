import type { OwnCar } from "@shelfpark/contract";
import type { ReactElement } from "react";
import { Button } from "../../../components/Button";
import { useAppForm } from "../../../components/fields/form";
import { Notice } from "../../../components/Notice";
import { Sheet } from "../../../components/Sheet";
import { useCollection } from "../../../services/collection/hooks";
import { readCarForm, toFormValues } from "../../carForm/formValues";

export function ListingSheet({ car, onClose }: { car: OwnCar; onClose(): void }): ReactElement {
  const { editCars } = useCollection();
  const defaultValues = { askingPrice: car.askingPrice ?? "", openToTrades: car.openToTrades };
  const read = (terms: typeof defaultValues): ReturnType<typeof readCarForm> =>
    readCarForm({ ...toFormValues(car), ...terms, forSale: true, private: false }, car, true);
  const form = useAppForm({
    defaultValues,
    validators: {
      onSubmit({ value }) {
        const { problems } = read(value);
        return problems && { fields: problems };
      },
    },
    onSubmit: ({ value }) => editCars([car.id], read(value).patch).then(onClose),
  });
  return (
    <Sheet
      title={car.forSale ? "Edit listing" : "Mark for sale"}
      onClose={onClose}
      footer={
        <Button
          label={car.forSale ? "Update listing" : "List for sale"}
          onPress={form.handleSubmit}
        />
      }
    >
      {car.private && <Notice message="This car is private. Listing it makes it public." />}
      <form.AppField name="askingPrice">
        {(field) => (
          <field.Text
            label="Asking price"
            hint={`In ${car.currency}, for one piece. Buyers message you, and pay you directly.`}
            inputMode="decimal"
          />
        )}
      </form.AppField>
      <form.AppField name="openToTrades">
        {(field) => <field.Switch label="Open to trades" />}
      </form.AppField>
    </Sheet>
  );
}
