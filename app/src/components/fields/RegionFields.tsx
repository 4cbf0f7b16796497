import { COUNTRIES, CURRENCIES, foldText } from "@shelfpark/contract";
import type { ReactElement } from "react";
import { Button } from "../Button";
import type { FieldProps } from "./FieldFrame";
import { PickerField } from "./PickerField";

const countryOptions = COUNTRIES.map(({ code, name }) => ({
  value: code,
  label: name,
  order: foldText(name),
})).sort((a, b) => (a.order < b.order ? -1 : 1));
const currencyOptions = CURRENCIES.map(({ code, name }) => ({
  value: code,
  label: code,
  detail: name,
}));

const COMMON_CURRENCIES = ["USD", "EUR", "GBP", "CAD", "AUD", "JPY"];

interface RegionFieldProps<Value> extends FieldProps {
  value: Value;
  onChange(value: Value): void;
}

interface CountryFieldProps extends RegionFieldProps<string | null> {
  /** The words for no country, where that is a choice like any other. */
  noneLabel?: string;
}

export function CountryField({ noneLabel, ...props }: CountryFieldProps): ReactElement {
  return (
    <PickerField
      {...props}
      options={countryOptions}
      placeholder={noneLabel ?? "Choose a country"}
      renderFooter={({ close }) =>
        props.value !== null && (
          <Button
            variant="text"
            label={noneLabel ?? "Show no country"}
            onPress={() => {
              props.onChange(null);
              close();
            }}
          />
        )
      }
    />
  );
}

export function CurrencyField(props: RegionFieldProps<string>): ReactElement {
  const common = [...new Set([props.value, ...COMMON_CURRENCIES])].flatMap(
    (code) => currencyOptions.find(({ value }) => value === code) ?? [],
  );
  return (
    <PickerField
      {...props}
      options={currencyOptions}
      sections={[
        { title: "Common", options: common },
        { title: "All currencies", options: currencyOptions },
      ]}
      placeholder="Choose a currency"
    />
  );
}
