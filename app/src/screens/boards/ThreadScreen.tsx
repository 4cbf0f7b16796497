import type { NewReply, ReplyOrder } from "@shelfpark/contract";
import { useState, type ReactElement } from "react";
import { useBoard, useThread } from "../../api/boards";
import { isNotFound } from "../../api/errors";
import { useAddReply, useReplies } from "../../api/replies";
import { QueryView } from "../../components/QueryView";
import { Screen } from "../../components/Screen";
import type { ScreenProps } from "../../navigation/types";
import { ReplyComposer } from "./ReplyComposer";
import { ThreadPosts } from "./ThreadPosts";
import { useReplyInView } from "./useReplyInView";

export function ThreadScreen({ route: { params } }: ScreenProps<"Thread">): ReactElement {
  // A link can carry any text as its order.
  const [order, setOrder] = useState<ReplyOrder>(params.order === "desc" ? "desc" : "asc");
  const thread = useThread(params.id);
  const replies = useReplies(params.id, order);
  const board = useBoard(thread.data?.boardId);
  const addReply = useAddReply(params.id, order);
  const { listRef, reveal } = useReplyInView(replies.data);

  async function send(reply: NewReply): Promise<void> {
    const sent = await addReply(reply);
    setOrder(sent.order);
    reveal(sent.reply.id);
  }

  return (
    <Screen
      title={board?.name ?? "Thread"}
      footer={
        thread.data &&
        !isNotFound(thread.error) && <ReplyComposer thread={thread.data} onSend={send} />
      }
    >
      <QueryView query={thread}>
        {(shown) => (
          <ThreadPosts
            ref={listRef}
            thread={shown}
            replies={replies}
            order={order}
            onOrderChange={setOrder}
          />
        )}
      </QueryView>
    </Screen>
  );
}
