import type { ReactElement } from "react";
import { useMe } from "../../../api/me";
import { Card } from "../../../components/Card";
import { CurrencyField } from "../../../components/fields/RegionFields";
import { CarField, CarPrice, FieldPair } from "../CarField";

export function ValueSection(): ReactElement {
  const { hideValues } = useMe();
  return (
    <Card title="Value (optional)">
      <FieldPair>
        <CarPrice name="purchasePrice" label="Purchase price" hint="Only you see it." />
        <CarPrice
          name="currentValue"
          label="Current value"
          hint={hideValues ? "Only you see it." : "Others can see it."}
        />
      </FieldPair>
      <CarField name="currency">
        {(field) => (
          <CurrencyField
            {...field}
            label="Currency"
            hint="Changing it doesn't convert the amounts."
          />
        )}
      </CarField>
    </Card>
  );
}
