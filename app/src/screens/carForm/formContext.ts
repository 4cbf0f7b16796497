import type { FieldErrors } from "@shelfpark/contract";
import { useStore } from "@tanstack/react-form";
import { createContext } from "react";
import type { useAppForm } from "../../components/fields/form";
import { useProvided } from "../../utils/useProvided";
import type { CarFormValues, FieldName } from "./formValues";

type Validator = (form: { value: CarFormValues }) => { fields: FieldErrors } | undefined;
type None = undefined;

export type CarFormApi = ReturnType<
  typeof useAppForm<
    CarFormValues,
    None,
    None,
    None,
    None,
    None,
    None,
    None,
    Validator,
    None,
    None,
    unknown
  >
>;

export const CarFormContext = createContext<CarFormApi | undefined>(undefined);

export function useFormApi(): CarFormApi {
  return useProvided(CarFormContext);
}

/** Redraws its component only when this one field changes. */
export function useFormValue<Name extends FieldName>(name: Name): CarFormValues[Name] {
  return useStore(useFormApi().store, (state) => state.values[name]);
}
