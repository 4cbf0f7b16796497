import type { ReportTargetType } from "@shelfpark/contract";

/** What each thing that can be reported is called on screen. */
export const TARGET_NOUNS: Record<ReportTargetType, string> = {
  car: "car",
  comment: "comment",
  thread: "thread",
  reply: "reply",
  user: "collector",
  message: "message",
};
