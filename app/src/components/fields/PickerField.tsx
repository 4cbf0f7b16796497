import { useState, type ReactElement } from "react";
import { SearchPicker, type SearchPickerProps } from "../SearchPicker";
import type { FieldProps } from "./FieldFrame";
import { SelectField } from "./SelectField";

export interface PickerFieldProps
  extends FieldProps, Pick<SearchPickerProps, "options" | "sections" | "find" | "renderFooter"> {
  value: string | null;
  onChange(value: string): void;
  placeholder: string;
  onOpen?(): void;
}

/** One choice from a long list, made in the full-page picker. */
export function PickerField({
  value,
  onChange,
  options,
  sections,
  find,
  renderFooter,
  onOpen,
  ...field
}: PickerFieldProps): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <>
      <SelectField
        {...field}
        value={options.find((option) => option.value === value)?.label}
        onPress={() => {
          setOpen(true);
          onOpen?.();
        }}
      />
      {open && (
        <SearchPicker
          title={field.label}
          options={options}
          sections={sections}
          find={find}
          renderFooter={renderFooter}
          selected={value}
          onPick={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
