import { isThreadClosed, type Reply, type ReplyOrder, type Thread } from "@shelfpark/contract";
import type { FlashListRef } from "@shopify/flash-list";
import type { ReactElement, Ref } from "react";
import { StyleSheet, View } from "react-native";
import { threadKey, useDeleteThread } from "../../api/boards";
import type { PagedQuery } from "../../api/pages";
import { readAfresh } from "../../api/readAfresh";
import { useDeleteReply } from "../../api/replies";
import { QueryList } from "../../components/QueryList";
import { RowsSkeleton } from "../../components/Skeleton";
import { PostCard } from "../../components/social/PostCard";
import { usePostMenu } from "../../components/social/PostMenu";
import { Text } from "../../components/Text";
import { usePullToRefresh } from "../../components/usePullToRefresh";
import { spacing } from "../../constants/theme";
import { useAppNavigation } from "../../navigation/types";
import { useAccount } from "../../services/account";
import { PostPhotos } from "./PostPhotos";
import { RepliesBar } from "./RepliesBar";

interface ThreadPostsProps {
  thread: Thread;
  replies: PagedQuery<Reply>;
  order: ReplyOrder;
  onOrderChange(order: ReplyOrder): void;
  ref: Ref<FlashListRef<Reply>>;
}

/** The opening post, then the replies. */
export function ThreadPosts({
  thread,
  replies,
  order,
  onOrderChange,
  ref,
}: ThreadPostsProps): ReactElement {
  const { userId, queryClient } = useAccount();
  const navigation = useAppNavigation();
  const menu = usePostMenu();
  const deleteThread = useDeleteThread();
  const deleteReply = useDeleteReply(order);
  const refreshControl = usePullToRefresh(() => readAfresh(queryClient, threadKey(thread.id)));
  const isOwn = thread.authorId === userId;
  // The thread's own count includes replies that a block hides from this viewer.
  const count =
    replies.data && !replies.hasNextPage && !replies.isFetching
      ? replies.data.length
      : thread.replyCount;

  const openingPost = (
    <PostCard
      type="thread"
      post={thread}
      title={thread.title}
      text={thread.body}
      onMore={menu.openerFor({
        type: "thread",
        id: thread.id,
        canReport: !isOwn && !isThreadClosed(thread),
        onDelete:
          isOwn && !thread.deleted
            ? () => deleteThread(thread.id).then(navigation.goBack)
            : undefined,
      })}
    >
      <PostPhotos photos={thread.photos} />
    </PostCard>
  );

  function renderReply(reply: Reply): ReactElement {
    return (
      <PostCard
        type="reply"
        post={reply}
        text={reply.body}
        tag={reply.authorId === thread.authorId ? "Author" : undefined}
        onMore={menu.openerFor({
          type: "reply",
          id: reply.id,
          canReport: reply.authorId !== userId && !reply.removed,
          onDelete: reply.authorId === userId ? () => deleteReply(reply) : undefined,
        })}
      >
        <PostPhotos key={reply.id} photos={reply.photos} />
      </PostCard>
    );
  }

  return (
    <>
      <QueryList
        ref={ref}
        query={replies}
        renderItem={renderReply}
        ListHeaderComponent={
          <>
            {openingPost}
            <RepliesBar count={count} order={order} onOrderChange={onOrderChange} />
          </>
        }
        empty={
          <Text variant="small" color="secondary" style={styles.inset}>
            {!isThreadClosed(thread) &&
              (isOwn ? "Replies will show up here." : "Be the first to write one.")}
          </Text>
        }
        skeleton={
          <View style={styles.inset}>
            <RowsSkeleton count={3} />
          </View>
        }
        refreshControl={refreshControl}
        contentContainerStyle={styles.content}
      />
      {menu.sheets}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingVertical: spacing.lg },
  inset: { paddingHorizontal: spacing.lg },
});
