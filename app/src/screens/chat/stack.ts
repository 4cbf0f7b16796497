import type { StackScreens } from "../../navigation/types";

export type ChatParams = {
  /** Opened by `conversationId`, or by the other member's `userId`. */
  Chat: { conversationId?: string; userId?: string; carId?: string };
};

export const chatScreens: Partial<StackScreens<ChatParams>> = {};
