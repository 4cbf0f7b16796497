import { newManufacturerSchema, type NewManufacturer } from "@shelfpark/contract";
import { useStore } from "@tanstack/react-form";
import type { ReactElement } from "react";
import { useCatalog } from "../../api/catalog";
import { Button } from "../../components/Button";
import { problemsIn, showFieldErrors, useAppForm } from "../../components/fields/form";
import { NearMatches } from "../../components/fields/NearMatches";
import { CountryField } from "../../components/fields/RegionFields";
import { Notice } from "../../components/Notice";
import { Sheet } from "../../components/Sheet";
import { findByName } from "../../utils/nearMatches";

interface ManufacturerSheetProps {
  title: string;
  submitLabel: string;
  name: string;
  hint?: string;
  onSubmit(manufacturer: NewManufacturer): Promise<void>;
  onClose(): void;
}

export function ManufacturerSheet({
  title,
  submitLabel,
  name,
  hint,
  onSubmit,
  onClose,
}: ManufacturerSheetProps): ReactElement {
  const { manufacturers } = useCatalog();
  const form = useAppForm({
    defaultValues: { name, country: null as string | null },
    validators: { onSubmit: ({ value }) => problemsIn(newManufacturerSchema, value) },
    onSubmit: ({ value, formApi }) =>
      onSubmit(value).then(onClose, (error) => showFieldErrors(formApi, error)),
  });
  const typed = useStore(form.store, ({ values }) => values.name);
  const existing = findByName(manufacturers, typed);

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button label={submitLabel} onPress={form.handleSubmit} />}
    >
      <form.AppField name="name">
        {(field) => (
          <field.Text label="Name" hint={hint} autoCapitalize="words" autoCorrect={false} />
        )}
      </form.AppField>
      {existing ? (
        <Notice message={`${existing.name} is in the catalog, so nothing new will be added.`} />
      ) : (
        <>
          <NearMatches
            label="Similar names in the catalog"
            name={typed}
            among={manufacturers}
            onPick={(match) => form.setFieldValue("name", match.name)}
          />
          <form.Field name="country">
            {(field) => (
              <CountryField
                label="Country"
                hint="Optional."
                value={field.state.value}
                onChange={field.handleChange}
              />
            )}
          </form.Field>
        </>
      )}
    </Sheet>
  );
}
