import type { ReactElement } from "react";
import type { FieldProps } from "../../../components/fields/FieldFrame";
import { SwitchField } from "../../../components/fields/SwitchField";
import { CarField } from "../CarField";
import { useFormApi, useFormValue } from "../formContext";

/** A car is for sale only while owned and public, so flipping either switch ends a listing. */
function StandingSwitch({
  name,
  ...words
}: FieldProps & { name: "owned" | "private" }): ReactElement {
  const form = useFormApi();
  return (
    <CarField name={name}>
      {(field) => (
        <SwitchField
          {...field}
          {...words}
          onChange={(value) => {
            form.setFieldValue("forSale", false);
            field.onChange(value);
          }}
        />
      )}
    </CarField>
  );
}

export function OwnedSwitch(): ReactElement {
  const hint = useFormValue("owned")
    ? "Turn off for a car you're still looking for."
    : "It goes on your Wishlist, which only you see, and stays out of your totals.";
  return <StandingSwitch name="owned" label="I own this" hint={hint} />;
}

export function PrivateSwitch(): ReactElement {
  return (
    <StandingSwitch
      name="private"
      label="Private"
      hint="Only you see it. It stays in your totals."
    />
  );
}
