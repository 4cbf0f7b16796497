import { routes, type ProfilePatch, type SignedInDevice } from "@shelfpark/contract";
import { useAccount, useApi } from "../services/account";
import { meKey } from "./me";
import { updatePages, usePages, type PagedQuery } from "./pages";

const devicesKey = ["devices"] as const;

export function useUpdateMe(): (patch: ProfilePatch) => Promise<void> {
  const { api, queryClient } = useAccount();
  return async (body) => {
    const me = await api.call(routes.updateMe, { body });
    // A reply that is already on its way would bring the old values back.
    await queryClient.cancelQueries({ queryKey: meKey });
    queryClient.setQueryData(meKey, me);
  };
}

export function useDevices(): PagedQuery<SignedInDevice> {
  const api = useApi();
  return usePages(
    devicesKey,
    (cursor, signal) => api.call(routes.listSessions, { query: { cursor }, signal }),
    { staleTime: 0 },
  );
}

export function useSignOutDevice(): (id: string) => Promise<void> {
  const { api, queryClient } = useAccount();
  return async (id) => {
    await api.call(routes.endSession, { params: { id } });
    updatePages<SignedInDevice>(queryClient, devicesKey, (devices) =>
      devices.filter((device) => device.id !== id),
    );
  };
}

export function useSignOutEverywhere(): () => Promise<void> {
  const { api, leave } = useAccount();
  return async () => {
    await api.call(routes.endAllSessions, {});
    await leave("chosen");
  };
}

export function useDeleteAccount(): () => Promise<void> {
  const { api, leave } = useAccount();
  return async () => {
    await api.call(routes.deleteMe, {});
    await leave("deleted");
  };
}
