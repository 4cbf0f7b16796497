import { saleSchema, type OwnCar } from "@shelfpark/contract";
import { randomUUID } from "expo-crypto";
import { useState, type ReactElement } from "react";
import { Button } from "../../../components/Button";
import { DayField } from "../../../components/fields/DayField";
import { errorOf, problemsIn, useAppForm } from "../../../components/fields/form";
import { CurrencyField } from "../../../components/fields/RegionFields";
import { Sheet } from "../../../components/Sheet";
import { Text } from "../../../components/Text";
import { useCollection } from "../../../services/collection/hooks";
import { dayAgo } from "../../../utils/days";
import { formatCount } from "../../../utils/format";

export function SoldSheet({ car, onClose }: { car: OwnCar; onClose(): void }): ReactElement {
  const { recordSale } = useCollection();
  const [defaultValues] = useState(() => ({
    id: randomUUID(),
    price: (car.forSale && car.askingPrice) || "",
    currency: car.currency,
    soldOn: dayAgo(0),
  }));
  const form = useAppForm({
    defaultValues,
    validators: { onSubmit: ({ value }) => problemsIn(saleSchema, value) },
    onSubmit: ({ value }) => recordSale(car.id, saleSchema.parse(value)).then(onClose),
  });
  const outcome =
    car.quantity > 1
      ? `This sells one piece, and leaves you ${formatCount(car.quantity - 1)}.`
      : "The car moves to your Sold list, out of your totals and out of public view.";

  return (
    <Sheet
      title="Mark as sold"
      onClose={onClose}
      footer={<Button label="Record sale" onPress={form.handleSubmit} />}
    >
      <Text variant="small" color="secondary">
        {outcome} Only you see the sale, and you can undo it.
      </Text>
      <form.AppField name="price">
        {(field) => <field.Text label="Sale price" inputMode="decimal" />}
      </form.AppField>
      <form.AppField name="currency">
        {(field) => (
          <CurrencyField label="Currency" value={field.state.value} onChange={field.handleChange} />
        )}
      </form.AppField>
      <form.AppField name="soldOn">
        {(field) => (
          <DayField
            required
            label="Sale date"
            value={field.state.value}
            onChange={field.handleChange}
            error={errorOf(field)}
          />
        )}
      </form.AppField>
    </Sheet>
  );
}
