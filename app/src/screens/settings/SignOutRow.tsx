import { useState, type ReactElement } from "react";
import { Dialog } from "../../components/Dialog";
import { Row } from "../../components/Row";
import { useAccount } from "../../services/account";
import { useUnsentWarning } from "./useUnsentWarning";

export function SignOutRow(): ReactElement {
  const { leave } = useAccount();
  const warning = useUnsentWarning();
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Row
        icon="log-out-outline"
        title="Sign out"
        destructive
        trailing={null}
        onPress={() => setAsking(true)}
      />
      <Dialog
        visible={asking}
        title="Sign out?"
        message={warning ?? "Your collection stays in your account."}
        confirmLabel={warning ? "Sign out anyway" : "Sign out"}
        destructive
        onConfirm={() => leave("chosen")}
        onCancel={() => setAsking(false)}
      />
    </>
  );
}
