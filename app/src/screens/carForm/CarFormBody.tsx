import type { ReactElement, ReactNode } from "react";
import { CarFormContext } from "./formContext";
import { FormScroller } from "./FormScroller";
import type { CarForm } from "./useCarForm";

/** Scrolls a form's sections, and hands them the form. */
export function CarFormBody({
  form,
  children,
}: {
  form: CarForm;
  children: ReactNode;
}): ReactElement {
  return (
    <CarFormContext value={form.api}>
      <FormScroller refusedFields={form.refusedFields}>{children}</FormScroller>
    </CarFormContext>
  );
}
