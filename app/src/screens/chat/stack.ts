import type { ChatTarget } from "../../api/chat";
import type { StackScreens } from "../../navigation/types";
import { ChatScreen } from "./ChatScreen";

export type ChatParams = {
  /** `carId` is the car that it was opened from. */
  Chat: ChatTarget & { carId?: string };
};

export const chatScreens: StackScreens<ChatParams> = {
  Chat: { component: ChatScreen, path: "chat" },
};
