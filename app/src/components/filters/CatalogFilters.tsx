import { useMemo, useState, type ReactElement } from "react";
import { View } from "react-native";
import { useCatalog } from "../../api/catalog";
import { Chip, ChipWrap } from "../Chip";
import { findScales } from "../fields/findScales";
import { PickerField } from "../fields/PickerField";
import { scaleOption } from "../fields/ScaleField";
import { SearchPicker } from "../SearchPicker";
import { OneOfFilter } from "./ChipFilters";
import { toggled, type FilterProps } from "./filterValues";

export function ManufacturersFilter({
  value,
  error,
  onChange,
}: FilterProps<string[]>): ReactElement {
  const { manufacturers, manufacturersById } = useCatalog();
  const options = useMemo(
    () =>
      manufacturers
        .filter(({ id }) => !value?.includes(id))
        .map(({ id, name }) => ({ value: id, label: name })),
    [manufacturers, value],
  );
  const toggle = (id: string): void => onChange(toggled(value, id));
  return (
    <View>
      <PickerField
        label="Manufacturer"
        placeholder={value ? "Add another" : "Any manufacturer"}
        options={options}
        value={null}
        error={error}
        onChange={toggle}
      />
      <ChipWrap>
        {value?.map((id) => (
          <Chip
            key={id}
            removable
            label={manufacturersById.get(id)?.name ?? "Manufacturer"}
            onPress={() => toggle(id)}
          />
        ))}
      </ChipWrap>
    </View>
  );
}

export function ScaleFilter({ value, onChange }: FilterProps<string>): ReactElement {
  const { scales } = useCatalog();
  const [picking, setPicking] = useState(false);
  const shown = scales.filter(({ id, common }) => common || id === value);
  return (
    <>
      <OneOfFilter
        label="Scale"
        choices={Object.fromEntries(shown.map(({ id, label }) => [id, label]))}
        value={value}
        onChange={onChange}
      >
        <Chip label="More scales" icon="search" onPress={() => setPicking(true)} />
      </OneOfFilter>
      {picking && (
        <SearchPicker
          title="Scale"
          options={scales.map(scaleOption)}
          find={(typed) => findScales(scales, typed).map(scaleOption)}
          selected={value ?? null}
          onPick={onChange}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
