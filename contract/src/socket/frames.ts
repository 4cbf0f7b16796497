import { z } from "zod";
import { errorReplySchema } from "../core/errors";
import { idSchema } from "../core/route";
import { textSchema } from "../core/text";
import { messageSchema, messageSeqSchema } from "../routes/chat";
import { mediaKeySchema } from "../routes/media";
import { notificationSchema } from "../routes/notifications";

export const SOCKET_PATH = "/ws";

/** A browser can set no header, so it offers this subprotocol with its access token as a second. */
export const BEARER_PROTOCOL = "bearer";

const MAX_MESSAGE_LENGTH = 2000;

export const messageTextSchema = textSchema("A message", 1, MAX_MESSAGE_LENGTH);

const sendFrameSchema = z
  .strictObject({
    type: z.literal("message.send"),
    id: idSchema,
    conversationId: idSchema,
    text: messageTextSchema.nullish(),
    imageKey: mediaKeySchema.nullish(),
    carId: idSchema.nullish(),
  })
  .refine(({ text, imageKey }) => text != null || imageKey != null, {
    path: ["text"],
    error: "Write a message or add a photo.",
  });
export type SendFrame = z.output<typeof sendFrameSchema>;

const readFrameSchema = z.strictObject({
  type: z.literal("read"),
  conversationId: idSchema,
  /** Left out, it stands for the newest message. */
  seq: messageSeqSchema.optional(),
});
export type ReadFrame = z.output<typeof readFrameSchema>;

export const clientFrameSchema = z.discriminatedUnion(
  "type",
  [sendFrameSchema, readFrameSchema, z.strictObject({ type: z.literal("ping") })],
  "A frame is a JSON object whose type is message.send, read or ping.",
);
export type ClientFrame = z.output<typeof clientFrameSchema>;

export const serverFrameSchema = z.discriminatedUnion("type", [
  z.object({ type: z.literal("message.new"), message: messageSchema }),
  z.object({
    type: z.literal("read"),
    conversationId: idSchema,
    userId: idSchema,
    seq: messageSeqSchema,
  }),
  /** Its other member, a message or a car in it is no longer as it was sent: fetch it again. */
  z.object({ type: z.literal("conversation.changed"), conversationId: idSchema }),
  z.object({ type: z.literal("notification.new"), notification: notificationSchema }),
  z.object({ type: z.literal("pong") }),
  errorReplySchema.extend({
    type: z.literal("error"),
    /** The id of the message that was not sent. */
    id: idSchema.optional(),
    /** What HTTP would have answered. */
    status: z.int(),
  }),
]);
export type ServerFrame = z.output<typeof serverFrameSchema>;
export type ServerFrameOf<Type extends ServerFrame["type"]> = Extract<ServerFrame, { type: Type }>;
