import { codeRequestSchema } from "@shelfpark/contract";
import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { messageOf } from "../../api/errors";
import { Button } from "../../components/Button";
import { problemsIn, useAppForm } from "../../components/fields/form";
import { Notice } from "../../components/Notice";
import { Screen } from "../../components/Screen";
import { ScrollBody } from "../../components/ScrollBody";
import { Text } from "../../components/Text";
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
    <Screen title="Sign in" background="card">
      <ScrollBody>
        <Text variant="display" color="heading">
          What's your e-mail?
        </Text>
        <Text color="secondary">
          We'll send you a code, so there's no password to remember. New here? The same code sets up
          your account.
        </Text>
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
      </ScrollBody>
    </Screen>
  );
}
