import type { Scale } from "@shelfpark/contract";
import { useMemo, type ReactElement } from "react";
import { useCatalog } from "../../api/catalog";
import type { PickerOption } from "../SearchPicker";
import { Text } from "../Text";
import type { FieldProps } from "./FieldFrame";
import { findScales } from "./findScales";
import { PickerField } from "./PickerField";

interface ScaleFieldProps extends Omit<FieldProps, "label"> {
  value: string | null;
  onChange(scaleId: string): void;
}

export function scaleOption({ id, label }: Scale): PickerOption {
  return { value: id, label };
}

export function ScaleField(props: ScaleFieldProps): ReactElement {
  const { scales } = useCatalog();
  const options = useMemo(() => scales.map(scaleOption), [scales]);
  const common = scales.filter((scale) => scale.common || scale.id === props.value);
  return (
    <PickerField
      {...props}
      label="Scale"
      placeholder="Choose a scale"
      options={options}
      sections={[{ title: "Common scales", options: common.map(scaleOption) }]}
      find={(typed) => findScales(scales, typed).map(scaleOption)}
      renderFooter={({ typed }) =>
        typed === "" && (
          <Text variant="small" color="secondary" centered>
            Search for any other scale, such as 1:62.
          </Text>
        )
      }
    />
  );
}
