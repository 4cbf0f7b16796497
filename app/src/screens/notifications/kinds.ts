import type { Notification, NotificationType } from "@shelfpark/contract";
import type { IconName } from "../../components/Icon";
import type { ColorName } from "../../constants/theme";
import type { useAppNavigation } from "../../navigation/types";

type Navigation = ReturnType<typeof useAppNavigation>;

interface Kind {
  icon: IconName;
  color: ColorName;
  /** Follows the actor's handle. */
  deed: string;
  target: "car" | "collector" | "conversation" | "thread";
}

export const KINDS: Record<NotificationType, Kind> = {
  like: { icon: "heart", color: "accent", deed: "liked your car", target: "car" },
  comment: { icon: "chatbubble", color: "info", deed: "commented on your car", target: "car" },
  follow: {
    icon: "person-add",
    color: "success",
    deed: "started following you",
    target: "collector",
  },
  message: { icon: "mail", color: "info", deed: "sent you a message", target: "conversation" },
  reply: {
    icon: "chatbubbles",
    color: "success",
    deed: "replied to your thread",
    target: "thread",
  },
  wishlist: {
    icon: "pricetag",
    color: "warning",
    deed: "is selling a car from your wishlist",
    target: "car",
  },
};

export function goneMessage(type: NotificationType): string {
  return `This ${KINDS[type].target} is no longer available.`;
}

export function openTarget(
  navigation: Navigation,
  { type, targetId: id }: Pick<Notification, "type" | "targetId">,
): void {
  switch (KINDS[type].target) {
    case "car":
      return navigation.push("CarDetail", { id });
    case "collector":
      return navigation.push("Collector", { id });
    case "conversation":
      return navigation.push("Chat", { conversationId: id });
    case "thread":
      return navigation.push("Thread", { id, order: "desc" });
  }
}
