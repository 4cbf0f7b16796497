import { CODE_DIGITS, CODE_MINUTES, signInSchema, type SignIn } from "@shelfpark/contract";
import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { messageOf } from "../../api/errors";
import { Button } from "../../components/Button";
import { errorOf, problemsIn, useAppForm } from "../../components/fields/form";
import { Text } from "../../components/Text";
import { typography } from "../../constants/theme";
import { deviceName } from "../../services/device";
import { ResendButton } from "./ResendButton";
import { SignInStep } from "./SignInStep";

interface CodeScreenProps {
  email: string;
  signIn(input: SignIn): Promise<void>;
}

export function CodeScreen({ email, signIn }: CodeScreenProps): ReactElement {
  const attempt = useMutation({
    mutationFn: (code: string) => signIn({ email, code, deviceName }),
  });
  const form = useAppForm({
    defaultValues: { code: "" },
    validators: { onSubmit: ({ value }) => problemsIn(signInSchema, { email, ...value }) },
    onSubmit({ value }) {
      if (!attempt.isPending) attempt.mutate(value.code);
    },
  });
  const failure = attempt.error ? messageOf(attempt.error) : undefined;

  return (
    <SignInStep
      headline="Check your e-mail"
      lead={
        <>
          We sent {CODE_DIGITS} digits to <Text variant="strong">{email}</Text>. They work for{" "}
          {CODE_MINUTES} minutes.
        </>
      }
    >
      <form.AppField name="code">
        {(field) => (
          <field.Text
            label="Code"
            error={
              errorOf(field) ?? (field.state.value === attempt.variables ? failure : undefined)
            }
            inputMode="numeric"
            autoComplete="one-time-code"
            autoFocus
            style={styles.code}
            onSubmitEditing={() => form.handleSubmit()}
          />
        )}
      </form.AppField>
      <Button label="Continue" busy={attempt.isPending} onPress={form.handleSubmit} />
      <ResendButton email={email} />
    </SignInStep>
  );
}

const styles = StyleSheet.create({
  code: {
    fontSize: typography.headline.fontSize,
    fontWeight: "600",
    letterSpacing: 6,
    textAlign: "center",
  },
});
