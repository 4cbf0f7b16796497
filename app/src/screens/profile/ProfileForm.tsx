import { newProfileSchema, type NewProfile } from "@shelfpark/contract";
import { useStore } from "@tanstack/react-form";
import { useState, type ReactElement, type ReactNode } from "react";
import { uploadPhoto } from "../../api/media";
import { Button } from "../../components/Button";
import { problemsIn, showFieldErrors, useAppForm } from "../../components/fields/form";
import { CountryField, CurrencyField } from "../../components/fields/RegionFields";
import { Page } from "../../components/Page";
import { ScrollBody } from "../../components/ScrollBody";
import { useApi } from "../../services/account";
import { AvatarField } from "./AvatarField";

interface ProfileValues {
  avatarUri: string | null;
  handle: string;
  country: string | null;
  /** The form asks for a currency only if it starts with one. */
  defaultCurrency?: string;
}

interface ProfileFormProps {
  header: ReactNode;
  initial: ProfileValues;
  submitLabel: string;
  /** Gets no `avatarKey` if the photo is unchanged. */
  onSave(profile: NewProfile): Promise<void>;
  /** Mounted while leaving would lose something. */
  whileUnsaved?: ReactNode;
}

export function ProfileForm({
  header,
  initial,
  submitLabel,
  onSave,
  whileUnsaved,
}: ProfileFormProps): ReactElement {
  const api = useApi();
  const [defaultValues] = useState(initial);

  async function avatarKeyFor(uri: string | null): Promise<NewProfile["avatarKey"]> {
    if (uri === defaultValues.avatarUri) return undefined;
    return uri && uploadPhoto(api, "avatar", uri);
  }

  const form = useAppForm({
    defaultValues,
    validators: {
      onSubmit: ({ value: { avatarUri, ...profile } }) => problemsIn(newProfileSchema, profile),
    },
    async onSubmit({ value: { avatarUri, ...profile }, formApi }) {
      try {
        await onSave({ ...profile, avatarKey: await avatarKeyFor(avatarUri) });
      } catch (error) {
        showFieldErrors(formApi, error);
      }
    },
  });
  const isUnsaved = useStore(form.store, (state) => !state.isDefaultValue && !state.isSubmitting);

  return (
    <Page
      background="card"
      header={header}
      footer={<Button label={submitLabel} onPress={form.handleSubmit} />}
    >
      <ScrollBody>
        <form.AppField name="avatarUri">
          {(field) => (
            <AvatarField
              uri={field.state.value}
              handle={defaultValues.handle}
              onChange={field.handleChange}
            />
          )}
        </form.AppField>
        <form.AppField name="handle">
          {(field) => (
            <field.Text
              label="Handle"
              hint="Your name among collectors: 3 to 20 letters, digits or underscores."
              autoCapitalize="none"
              autoCorrect={false}
            />
          )}
        </form.AppField>
        <form.AppField name="country">
          {(field) => (
            <CountryField
              label="Country"
              hint="Optional. It helps collectors near you find your cars."
              value={field.state.value}
              onChange={field.handleChange}
            />
          )}
        </form.AppField>
        <form.AppField name="defaultCurrency">
          {(field) =>
            field.state.value !== undefined && (
              <CurrencyField
                label="Currency"
                hint="Your collection is valued in this currency."
                value={field.state.value}
                onChange={field.handleChange}
              />
            )
          }
        </form.AppField>
      </ScrollBody>
      {isUnsaved && whileUnsaved}
    </Page>
  );
}
