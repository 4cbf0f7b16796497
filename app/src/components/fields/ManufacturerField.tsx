import { useQueryClient } from "@tanstack/react-query";
import { useMemo, type ReactElement } from "react";
import { catalogKey, useCatalog } from "../../api/catalog";
import { PickerField, type PickerFieldProps } from "./PickerField";

/** What most first cars are, which the alphabet would bury. */
const POPULAR = ["Hot Wheels", "Matchbox", "Tomica", "Mini GT", "Majorette", "Bburago"];

interface ManufacturerFieldProps extends Pick<
  PickerFieldProps,
  "value" | "onChange" | "hint" | "error" | "renderFooter"
> {
  label?: string;
  /** Listed first, in this order. */
  recentIds?: readonly string[];
}

export function ManufacturerField({
  label = "Manufacturer",
  recentIds = [],
  ...field
}: ManufacturerFieldProps): ReactElement {
  const queryClient = useQueryClient();
  const { manufacturers } = useCatalog();
  const options = useMemo(
    () =>
      manufacturers
        // An inactive one stays on the car that has it.
        .filter(({ id, active }) => active || id === field.value)
        .map(({ id, name }) => ({ value: id, label: name })),
    [manufacturers, field.value],
  );
  const recent = recentIds.flatMap((id) => options.find(({ value }) => value === id) ?? []);
  const popular = POPULAR.flatMap((name) => options.find(({ label }) => label === name) ?? []);
  return (
    <PickerField
      {...field}
      label={label}
      placeholder="Choose a manufacturer"
      options={options}
      // A requested name may have been approved a moment ago.
      onOpen={() => void queryClient.invalidateQueries({ queryKey: catalogKey })}
      sections={[
        recent.length > 0
          ? { title: "Recent", options: recent }
          : { title: "Popular", options: popular },
        { title: "All manufacturers", options },
      ]}
    />
  );
}
