import type { Me } from "@shelfpark/contract";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useUpdateMe } from "../../api/account";
import { useMe } from "../../api/me";
import { useToast } from "../../components/Toast";

type Settings = Pick<Me, "defaultCurrency" | "hideValues" | "mutedNotifications">;

/** A change shows at once. If it can't be saved it is taken back, and a toast says why. */
export function useSettings(): [Settings, (change: Partial<Settings>) => void] {
  const me = useMe();
  const toast = useToast();
  const [unsaved, setUnsaved] = useState<Partial<Settings>[]>([]);
  const { mutate: save } = useMutation({
    // One at a time, so that the last tap wins.
    scope: { id: "settings" },
    mutationFn: useUpdateMe(),
    onError: toast.showError,
    onSettled: (_saved, _error, change) => setUnsaved((all) => all.filter((it) => it !== change)),
  });
  return [
    Object.assign({}, me, ...unsaved),
    (change) => {
      setUnsaved((all) => [...all, change]);
      save(change);
    },
  ];
}
