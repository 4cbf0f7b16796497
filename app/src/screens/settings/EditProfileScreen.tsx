import type { NewProfile } from "@shelfpark/contract";
import { useQueryClient } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useUpdateMe } from "../../api/account";
import { useMe } from "../../api/me";
import { Header } from "../../components/Header";
import { useToast } from "../../components/Toast";
import type { ScreenProps } from "../../navigation/types";
import { ProfileForm } from "../profile/ProfileForm";
import { DiscardQuestion } from "./DiscardQuestion";

export function EditProfileScreen({ navigation }: ScreenProps<"EditProfile">): ReactElement {
  const { avatarUrl, handle, country } = useMe();
  const updateMe = useUpdateMe();
  const queryClient = useQueryClient();
  const toast = useToast();

  async function save(profile: NewProfile): Promise<void> {
    await updateMe(profile);
    // The handle and photo stand beside everything that their owner has posted.
    void queryClient.invalidateQueries();
    toast.show("Profile saved.");
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <ProfileForm
      header={<Header title="Edit profile" onBack={navigation.goBack} />}
      initial={{ avatarUri: avatarUrl, handle: handle ?? "", country }}
      submitLabel="Save"
      onSave={save}
      whileUnsaved={<DiscardQuestion />}
    />
  );
}
