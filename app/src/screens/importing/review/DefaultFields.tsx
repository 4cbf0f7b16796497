import { CONDITION_LABELS, PACKAGING_LABELS, type ImportDefaults } from "@shelfpark/contract";
import type { ReactElement } from "react";
import { ChoiceField } from "../../../components/fields/ChoiceField";
import { ManufacturerField } from "../../../components/fields/ManufacturerField";
import { CurrencyField } from "../../../components/fields/RegionFields";
import { ScaleField } from "../../../components/fields/ScaleField";
import { SwitchField } from "../../../components/fields/SwitchField";
import { plural } from "../../../utils/format";
import type { StepProps } from "./steps";

interface Bound<Value> {
  hint: string;
  value: Value;
  onChange(value: Value): void;
}

/** A field for each thing that some rows don't say. */
export function DefaultFields({ preview, options, choose }: StepProps): ReactElement {
  const { lacking, rowCount, counts } = preview;
  const goodRows = rowCount - counts.problem;
  const defaults = { ...preview.defaults, ...options.defaults };

  function bind<Field extends keyof ImportDefaults>(field: Field): Bound<ImportDefaults[Field]> {
    const count = lacking[field];
    return {
      hint: count === goodRows ? "For every row." : `For the ${plural(count, "row")} with none.`,
      value: defaults[field],
      onChange: (value) => choose({ defaults: { ...options.defaults, [field]: value } }),
    };
  }

  return (
    <>
      {lacking.manufacturerId > 0 && <ManufacturerField {...bind("manufacturerId")} />}
      {lacking.scaleId > 0 && <ScaleField {...bind("scaleId")} />}
      {lacking.currency > 0 && <CurrencyField label="Currency" {...bind("currency")} />}
      {lacking.condition > 0 && (
        <ChoiceField label="Condition" choices={CONDITION_LABELS} {...bind("condition")} />
      )}
      {lacking.packaging > 0 && (
        <ChoiceField label="Packaging" choices={PACKAGING_LABELS} {...bind("packaging")} />
      )}
      {lacking.owned > 0 && (
        <SwitchField
          {...bind("owned")}
          label="I own these"
          hint="Turn off to put them on your Wishlist."
        />
      )}
    </>
  );
}
