import { routes, type Notification } from "@shelfpark/contract";
import { useQuery } from "@tanstack/react-query";
import { useAccount, useApi } from "../services/account";
import { updatePages, usePages, type PagedQuery } from "./pages";

export const notificationsKey = ["notifications"] as const;
const listKey = [...notificationsKey, "list"];
const unreadKey = [...notificationsKey, "unread"];

export function useNotifications(): PagedQuery<Notification> {
  const api = useApi();
  return usePages(
    listKey,
    (cursor, signal) => api.call(routes.listNotifications, { query: { cursor }, signal }),
    { staleTime: 0 },
  );
}

export function useUnreadNotificationCount(): number {
  const api = useApi();
  const { data } = useQuery({
    queryKey: unreadKey,
    queryFn: ({ signal }) => api.call(routes.countUnreadNotifications, { signal }),
    staleTime: 0,
  });
  return data?.count ?? 0;
}

/** Marks one notification as read or, given no id, all of them. */
export function useMarkNotificationsRead(): (id?: string) => Promise<void> {
  const { api, queryClient } = useAccount();
  return async (id) => {
    if (id) await api.call(routes.readNotification, { params: { id } });
    else await api.call(routes.readAllNotifications, {});

    updatePages<Notification>(queryClient, listKey, (items) =>
      items.map((item) => (!id || item.id === id ? { ...item, read: true } : item)),
    );
    // A reply that is already on its way would show them as unread again.
    void queryClient.invalidateQueries({ queryKey: listKey, fetchStatus: "fetching" });
    void queryClient.invalidateQueries({ queryKey: unreadKey });
  };
}
