import { CONDITION_LABELS, PACKAGING_LABELS } from "@shelfpark/contract";
import type { ReactElement } from "react";
import { Card } from "../../../components/Card";
import { ChoiceField } from "../../../components/fields/ChoiceField";
import { CarField, CarText, FieldPair } from "../CarField";

export function DescriptionSection(): ReactElement {
  return (
    <Card title="Description (optional)">
      <FieldPair>
        <CarText name="year" label="Year" hint="Of the real car." inputMode="numeric" />
        <CarText name="color" label="Color" />
      </FieldPair>
      <CarText name="series" label="Series" />
      <CarText name="castingName" label="Casting name" />
      <CarField name="condition">
        {(field) => <ChoiceField {...field} label="Condition" choices={CONDITION_LABELS} />}
      </CarField>
      <CarField name="packaging">
        {(field) => <ChoiceField {...field} label="Packaging" choices={PACKAGING_LABELS} />}
      </CarField>
      <CarText
        name="notes"
        label="Notes"
        hint="Anyone who sees this car can read them."
        multiline
      />
    </Card>
  );
}
