import { fieldErrorsOf, type FieldErrors } from "@shelfpark/contract";
import {
  createFormHook,
  createFormHookContexts,
  type AnyFieldApi,
  type AnyFormApi,
} from "@tanstack/react-form";
import type { ReactElement } from "react";
import type { z } from "zod";
import { ApiError } from "../../api/errors";
import type { FieldProps } from "./FieldFrame";
import { SwitchField } from "./SwitchField";
import { TextField, type TextFieldProps } from "./TextField";

const { fieldContext, formContext, useFieldContext } = createFormHookContexts();

export function errorOf(field: AnyFieldApi): string | undefined {
  return field.state.meta.errors[0];
}

function BoundText(props: TextFieldProps): ReactElement {
  const field = useFieldContext<string>();
  return (
    <TextField
      value={field.state.value}
      onChangeText={field.handleChange}
      error={errorOf(field)}
      {...props}
    />
  );
}

function BoundSwitch(props: FieldProps): ReactElement {
  const field = useFieldContext<boolean>();
  return (
    <SwitchField
      value={field.state.value}
      onChange={field.handleChange}
      error={errorOf(field)}
      {...props}
    />
  );
}

export const { useAppForm } = createFormHook({
  fieldContext,
  formContext,
  fieldComponents: { Text: BoundText, Switch: BoundSwitch },
  formComponents: {},
});

/** Checks a form with the schema that the server uses, in the shape that a validator returns. */
export function problemsIn(schema: z.ZodType, input: unknown): { fields: FieldErrors } | undefined {
  const result = schema.safeParse(input);
  return result.success ? undefined : { fields: fieldErrorsOf(result.error) };
}

/** Puts the server's objections beside their fields. Any other failure is thrown on. */
export function showFieldErrors(form: AnyFormApi, error: unknown): void {
  const fields = error instanceof ApiError ? error.fields : {};
  if (!Object.keys(fields).some((name) => form.getFieldMeta(name))) throw error;
  form.setErrorMap({ onSubmit: { fields } });
}
