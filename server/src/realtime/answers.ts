import {
  clientFrameSchema,
  idParams,
  type ClientFrame,
  type ServerFrame,
} from "@shelfpark/contract";
import type { Context } from "../context";
import { ApiError } from "../errors";
import { parseInput } from "../middleware/validation";
import { markRead, sendMessage } from "../services/chat/messages";
import { toRefusal } from "./refusals";

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new ApiError(400, "malformed_frame", "The frame isn't valid JSON.");
  }
}

async function act(
  ctx: Context,
  userId: string,
  frame: ClientFrame,
): Promise<ServerFrame | undefined> {
  switch (frame.type) {
    case "message.send": {
      const message = await sendMessage(ctx, userId, frame);
      return message && { type: "message.new", message };
    }
    case "read":
      await markRead(ctx, userId, frame);
      return undefined;
    case "ping":
      return { type: "pong" };
  }
}

/** Acts on a client's frame. Gives the reply that only its own socket gets, if there is one. */
export async function answerFrame(
  ctx: Context,
  userId: string,
  text: string,
): Promise<ServerFrame | undefined> {
  let input: unknown;
  try {
    input = parseJson(text);
    return await act(ctx, userId, parseInput(clientFrameSchema, input));
  } catch (thrown) {
    const { status, code, message, fields } = toRefusal(thrown, ctx.log);
    const id = idParams.safeParse(input).data?.id;
    return { type: "error", id, status, error: { code, message, fields } };
  }
}
