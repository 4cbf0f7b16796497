import { newScaleSchema, routes } from "@shelfpark/contract";
import type { ReactElement } from "react";
import { useAdminCall } from "../../api/admin";
import { Button } from "../../components/Button";
import { problemsIn, showFieldErrors, useAppForm } from "../../components/fields/form";
import { Sheet } from "../../components/Sheet";
import { useToast } from "../../components/Toast";

/** Takes "220", "1:220" and, from a keypad with a decimal comma, "43,5". */
function toScale({ ratio }: { ratio: string }): { ratio: number } {
  return {
    ratio: Number(
      ratio
        .trim()
        .replace(/^1\s*[:/]/, "")
        .replace(/,(?=\d\d?$)/, "."),
    ),
  };
}

export function ScaleSheet({ onClose }: { onClose(): void }): ReactElement {
  const call = useAdminCall();
  const toast = useToast();
  const form = useAppForm({
    defaultValues: { ratio: "" },
    validators: { onSubmit: ({ value }) => problemsIn(newScaleSchema, toScale(value)) },
    async onSubmit({ value, formApi }) {
      try {
        const { label } = await call(routes.addScale, { body: toScale(value) });
        toast.show(`Added ${label}.`);
        onClose();
      } catch (error) {
        showFieldErrors(formApi, error);
      }
    },
  });

  return (
    <Sheet
      title="Add scale"
      onClose={onClose}
      footer={<Button label="Add" onPress={form.handleSubmit} />}
    >
      <form.AppField name="ratio">
        {(field) => <field.Text label="Scale" hint="For 1:220, enter 220." inputMode="decimal" />}
      </form.AppField>
    </Sheet>
  );
}
