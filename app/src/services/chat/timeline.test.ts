import type { Message } from "@shelfpark/contract";
import { expect, test } from "vitest";
import type { UnsentMessage } from "./outbox";
import { mergeMessages, timelineOf } from "./timeline";

const message = (seq: number, senderId: string | null, createdAt: string) =>
  ({ id: String(seq), seq, senderId, createdAt }) as Message;

test("each message shows once, with its state, and each local day starts with a separator", () => {
  const older = [message(1, "me", "2026-03-01T09:00"), message(2, null, "2026-03-01T23:59")];
  const newer = [message(3, "me", "2026-03-02T00:00"), older[1]!];
  const unsent = [{ id: "3" }, { id: "4", failure: "No." }, { id: "5" }].map(
    (fields) => ({ ...fields, createdAt: "2026-03-02T08:00" }) as UnsentMessage,
  );
  const messages = mergeMessages(newer, older);
  const lines = timelineOf({ userId: "me", messages, unsent, otherReadSeq: 2 });
  expect(lines.map(({ id, delivery, startsDay }) => [id, delivery, startsDay])).toEqual([
    ["5", "sending", undefined],
    ["4", "failed", undefined],
    ["3", "sent", true],
    ["2", undefined, undefined],
    ["1", "read", true],
  ]);
});
