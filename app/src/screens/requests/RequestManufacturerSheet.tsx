import { manufacturerNameSchema, OTHER_MANUFACTURER_ID, type CarFields } from "@shelfpark/contract";
import { useState, type ReactElement } from "react";
import { useCatalog } from "../../api/catalog";
import { Button } from "../../components/Button";
import { problemsIn, useAppForm } from "../../components/fields/form";
import { NearMatches } from "../../components/fields/NearMatches";
import { Sheet } from "../../components/Sheet";
import { useToast } from "../../components/Toast";
import { useAfterClosing } from "../../components/useAfterClosing";
import { useCollection } from "../../services/collection/hooks";
import { useIsOnline } from "../../services/connectivity";
import { findByName } from "../../utils/nearMatches";

export type Choice = Pick<CarFields, "manufacturerId" | "requestedManufacturer">;

interface RequestManufacturerSheetProps {
  typed: string;
  onClose(): void;
  /** What a car should be saved under: a listed manufacturer, or Other and the requested name. */
  onChosen?(choice: Choice): void;
}

export function RequestManufacturerSheet({
  typed,
  onClose,
  onChosen,
}: RequestManufacturerSheetProps): ReactElement {
  const toast = useToast();
  const [isOpen, setOpen] = useState(true);
  const afterClosing = useAfterClosing();
  const isOnline = useIsOnline();
  const { requestManufacturer } = useCollection();
  const listed = useCatalog().manufacturers.filter(({ active }) => active);

  function finish(choice: Choice, message: string): void {
    setOpen(false);
    // The choice closes the picker that this sheet lies over.
    afterClosing.run(() => {
      onChosen?.(choice);
      onClose();
      toast.show(message);
    });
  }

  function chooseListed({ id, name }: { id: string; name: string }): void {
    finish({ manufacturerId: id, requestedManufacturer: null }, `${name} is already on the list.`);
  }

  const form = useAppForm({
    defaultValues: { name: typed },
    validators: { onSubmit: ({ value }) => problemsIn(manufacturerNameSchema, value) },
    async onSubmit({ value }) {
      const { name } = manufacturerNameSchema.parse(value);
      const existing = findByName(listed, name);
      if (existing) return chooseListed(existing);
      await requestManufacturer(name);
      finish(
        { manufacturerId: OTHER_MANUFACTURER_ID, requestedManufacturer: name },
        isOnline
          ? "Requested. A moderator will review it."
          : "Your request will be sent when you reconnect.",
      );
    },
  });

  return (
    <Sheet
      title="New manufacturer"
      visible={isOpen}
      onDismiss={afterClosing.onDismiss}
      onClose={onClose}
      footer={<Button label="Send request" onPress={form.handleSubmit} />}
    >
      <form.AppField name="name">
        {(field) => (
          <>
            <field.Text
              label="Manufacturer name"
              hint={
                onChosen
                  ? "Save your car right away. It gets this name once a moderator approves it."
                  : "It joins the list once a moderator approves it."
              }
              autoCapitalize="words"
              autoCorrect={false}
            />
            <NearMatches
              label="Did you mean"
              name={field.state.value}
              among={listed}
              onPick={chooseListed}
            />
          </>
        )}
      </form.AppField>
    </Sheet>
  );
}
