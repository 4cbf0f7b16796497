import type { CarCard, Message } from "@shelfpark/contract";
import { isSameDay } from "date-fns/isSameDay";
import type { UnsentMessage } from "./outbox";

export type Delivery = "sending" | "failed" | "sent" | "read";

/** A bubble of the chat: a stored message or an unsent one. */
export interface Line
  extends
    Pick<UnsentMessage, "id" | "createdAt" | "photoKey" | "failure">,
    Partial<Pick<Message, "text" | "image" | "car" | "removed">> {
  /** Only one's own have one. */
  delivery?: Delivery;
  startsDay?: boolean;
}

interface TimelineParts {
  userId: string;
  /** Oldest first, as is `unsent`. */
  messages: Message[];
  unsent: UnsentMessage[];
  otherReadSeq: number;
}

/** Oldest first. Of two copies of a message, the one from the later list is kept. */
export function mergeMessages(...lists: Message[][]): Message[] {
  const bySeq = new Map(lists.flat().map((message) => [message.seq, message]));
  return [...bySeq.values()].sort((a, b) => a.seq - b.seq);
}

/** Newest first. */
export function timelineOf({ userId, messages, unsent, otherReadSeq }: TimelineParts): Line[] {
  const storedIds = new Set(messages.map(({ id }) => id));
  const lines = [
    ...messages.map((message): Line => {
      if (message.senderId !== userId) return message;
      return { ...message, delivery: message.seq <= otherReadSeq ? "read" : "sent" };
    }),
    ...unsent
      // One whose acknowledgement was lost is in both lists until it has been sent again.
      .filter(({ id }) => !storedIds.has(id))
      .map((message): Line => ({ ...message, delivery: message.failure ? "failed" : "sending" })),
  ];
  return lines
    .map((line, index) => {
      const before = lines[index - 1];
      const continuesDay = before && isSameDay(before.createdAt, line.createdAt);
      return continuesDay ? line : { ...line, startsDay: true };
    })
    .reverse();
}

export function lastCarIn(messages: Message[]): CarCard | undefined {
  return messages.findLast(({ car }) => car)?.car ?? undefined;
}

/** What stands in for a message of which nothing is left. */
export function absenceOf(message: Omit<Line, "id" | "createdAt">): string | undefined {
  if (message.removed) return "Removed by moderator";
  return message.text || message.image || message.photoKey ? undefined : "Photo deleted";
}
