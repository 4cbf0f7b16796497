import { CONDITION_LABELS, PACKAGING_LABELS } from "@shelfpark/contract";
import type { ReactElement } from "react";
import { ChoiceField } from "../../../components/fields/ChoiceField";
import { ManufacturerField } from "../../../components/fields/ManufacturerField";
import { CurrencyField } from "../../../components/fields/RegionFields";
import { ScaleField } from "../../../components/fields/ScaleField";
import { TextField } from "../../../components/fields/TextField";
import { BULK_FIELD_LABELS, type BulkFieldName } from "./bulkEdit";

const CHOICES: Partial<Record<BulkFieldName, Record<string, string>>> = {
  condition: CONDITION_LABELS,
  packaging: PACKAGING_LABELS,
  private: { public: "Everyone", private: "Only me" },
};

const PRICE_HINT = "Per piece, in each car's own currency.";
const HINTS: Partial<Record<BulkFieldName, string>> = {
  currentValue: PRICE_HINT,
  purchasePrice: PRICE_HINT,
  currency: "The amounts stay as they are. Nothing is converted.",
  private: "A car that only you see is no longer for sale.",
};

interface BulkFieldProps {
  name: BulkFieldName;
  value: string | null;
  error?: string;
  onChange(value: string): void;
}

export function BulkField({ name, ...control }: BulkFieldProps): ReactElement {
  if (name === "manufacturerId") return <ManufacturerField {...control} />;
  if (name === "scaleId") return <ScaleField {...control} />;

  const frame = { label: BULK_FIELD_LABELS[name], hint: HINTS[name] };
  const choices = CHOICES[name];
  if (choices) return <ChoiceField {...frame} {...control} choices={choices} />;
  if (name === "currency")
    return <CurrencyField {...frame} {...control} value={control.value ?? ""} />;
  return (
    <TextField
      {...frame}
      inputMode={name === "currentValue" || name === "purchasePrice" ? "decimal" : "text"}
      value={control.value ?? ""}
      error={control.error}
      onChangeText={control.onChange}
    />
  );
}
