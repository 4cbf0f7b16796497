import { newProfileSchema, routes } from "@shelfpark/contract";
import type { ReactElement } from "react";
import { meKey } from "../../api/me";
import { uploadPhoto } from "../../api/media";
import { Button } from "../../components/Button";
import { problemsIn, showFieldErrors, useAppForm } from "../../components/fields/form";
import { CountryField, CurrencyField } from "../../components/fields/RegionFields";
import { Header } from "../../components/Header";
import { Page } from "../../components/Page";
import { ScrollBody } from "../../components/ScrollBody";
import { useAccount } from "../../services/account";
import { deviceCurrency } from "../../services/device";
import { AvatarField } from "./AvatarField";

export function CreateProfileScreen(): ReactElement {
  const { api, queryClient, leave } = useAccount();
  const form = useAppForm({
    defaultValues: {
      avatarUri: null as string | null,
      handle: "",
      country: null as string | null,
      defaultCurrency: deviceCurrency(),
    },
    validators: {
      onSubmit: ({ value: { avatarUri, ...profile } }) => problemsIn(newProfileSchema, profile),
    },
    async onSubmit({ value: { avatarUri, ...profile }, formApi }) {
      try {
        const avatarKey = avatarUri && (await uploadPhoto(api, "avatar", avatarUri));
        const me = await api.call(routes.createProfile, { body: { ...profile, avatarKey } });
        queryClient.setQueryData(meKey, me);
      } catch (error) {
        showFieldErrors(formApi, error);
      }
    },
  });

  return (
    <Page
      background="card"
      header={<Header title="Create profile" onBack={() => leave("chosen")} />}
      footer={<Button label="Start collecting" onPress={form.handleSubmit} />}
    >
      <ScrollBody>
        <form.AppField name="avatarUri">
          {(field) => <AvatarField uri={field.state.value} onChange={field.handleChange} />}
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
          {(field) => (
            <CurrencyField
              label="Currency"
              hint="Your collection is valued in this currency."
              value={field.state.value}
              onChange={field.handleChange}
            />
          )}
        </form.AppField>
      </ScrollBody>
    </Page>
  );
}
