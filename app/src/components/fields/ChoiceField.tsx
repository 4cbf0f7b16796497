import type { ReactElement } from "react";
import { ChoiceChips, type ChoiceChipsProps } from "../ChoiceChips";
import { FieldFrame, type FieldProps } from "./FieldFrame";

export function ChoiceField<Value extends string>({
  hint,
  error,
  ...chips
}: ChoiceChipsProps<Value> & FieldProps): ReactElement {
  return (
    <FieldFrame label={chips.label} hint={hint} error={error}>
      <ChoiceChips {...chips} />
    </FieldFrame>
  );
}
