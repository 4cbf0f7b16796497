import { routes, type NewProfile } from "@shelfpark/contract";
import type { ReactElement } from "react";
import { meKey } from "../../api/me";
import { Header } from "../../components/Header";
import { useAccount } from "../../services/account";
import { deviceCurrency } from "../../services/device";
import { ProfileForm } from "../profile/ProfileForm";

export function CreateProfileScreen(): ReactElement {
  const { api, queryClient, leave } = useAccount();

  async function create(body: NewProfile): Promise<void> {
    queryClient.setQueryData(meKey, await api.call(routes.createProfile, { body }));
  }

  return (
    <ProfileForm
      header={<Header title="Create profile" onBack={() => leave("chosen")} />}
      initial={{ avatarUri: null, handle: "", country: null, defaultCurrency: deviceCurrency() }}
      submitLabel="Start collecting"
      onSave={create}
    />
  );
}
