import { CODE_RESEND_SECONDS } from "@shelfpark/contract";
import { useEffect, useState, type ReactElement } from "react";
import { Button } from "../../components/Button";
import { Text } from "../../components/Text";
import { useToast } from "../../components/Toast";
import { useRequestCode } from "./useRequestCode";

export function ResendButton({ email }: { email: string }): ReactElement {
  const toast = useToast();
  const requestCode = useRequestCode();
  const [tooSoon, setTooSoon] = useState(true);

  useEffect(() => {
    if (!tooSoon) return;
    const timer = setTimeout(() => setTooSoon(false), CODE_RESEND_SECONDS * 1000);
    return () => clearTimeout(timer);
  }, [tooSoon]);

  async function resend(): Promise<void> {
    await requestCode(email);
    setTooSoon(true);
    toast.show("A new code is on its way.");
  }

  return tooSoon ? (
    <Text variant="small" color="secondary" centered>
      Nothing yet? Look in your spam folder. You can ask for a new code in a minute.
    </Text>
  ) : (
    <Button variant="text" label="Send a new code" onPress={resend} />
  );
}
