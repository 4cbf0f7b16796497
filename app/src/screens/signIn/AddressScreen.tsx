import { codeRequestSchema } from "@shelfpark/contract";
import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { messageOf } from "../../api/errors";
import { Button } from "../../components/Button";
import { problemsIn, useAppForm } from "../../components/fields/form";
import { Notice } from "../../components/Notice";
import { SignInStep } from "./SignInStep";
import { useRequestCode } from "./useRequestCode";

export function AddressScreen({ onCodeSent }: { onCodeSent(email: string): void }): ReactElement {
  const request = useMutation({
    mutationFn: useRequestCode(),
    onSuccess: (_, email) => onCodeSent(email),
  });
  const form = useAppForm({
    defaultValues: { email: "" },
    validators: { onSubmit: ({ value }) => problemsIn(codeRequestSchema, value) },
    onSubmit: ({ value }) => request.mutate(codeRequestSchema.parse(value).email),
  });

  return (
    <SignInStep
      headline="What's your e-mail?"
      lead="We'll send you a code that signs you in, or sets up your account if you're new."
    >
      <form.AppField name="email">
        {(field) => (
          <field.Text
            label="E-mail address"
            hint="Other collectors never see it."
            placeholder="name@example.com"
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            autoFocus
            enterKeyHint="send"
            onSubmitEditing={() => form.handleSubmit()}
          />
        )}
      </form.AppField>
      {request.error && <Notice icon="alert-circle-outline" message={messageOf(request.error)} />}
      <Button label="Send code" busy={request.isPending} onPress={form.handleSubmit} />
    </SignInStep>
  );
}
