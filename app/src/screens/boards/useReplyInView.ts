import type { Reply } from "@shelfpark/contract";
import type { FlashListRef } from "@shopify/flash-list";
import { useEffect, useRef, useState, type RefObject } from "react";

interface ReplyInView {
  listRef: RefObject<FlashListRef<Reply> | null>;
  /** Scrolls to a reply as soon as the list holds it. */
  reveal(id: string): void;
}

export function useReplyInView(replies: Reply[] = []): ReplyInView {
  const listRef = useRef<FlashListRef<Reply>>(null);
  const [soughtId, reveal] = useState<string>();
  const index = replies.findIndex(({ id }) => id === soughtId);
  useEffect(() => {
    if (index < 0) return;
    void listRef.current?.scrollToIndex({ index, viewPosition: 0.5 }).then(() => reveal(undefined));
  }, [index, soughtId]);
  return { listRef, reveal };
}
