import { mayDeleteComment, type Comment } from "@shelfpark/contract";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View, type ScrollViewProps } from "react-native";
import { useCar } from "../../api/cars";
import { useComments, useDeleteComment } from "../../api/comments";
import { spacing } from "../../constants/theme";
import { useAccount } from "../../services/account";
import { plural } from "../../utils/format";
import { QueryList } from "../QueryList";
import { RowsSkeleton } from "../Skeleton";
import { Text } from "../Text";
import { usePullToRefresh } from "../usePullToRefresh";
import { CommentComposer } from "./CommentComposer";
import { PostCard } from "./PostCard";
import { usePostMenu } from "./PostMenu";
import { useComposerInView } from "./useComposerInView";

interface CommentListProps extends Pick<ScrollViewProps, "onScroll"> {
  carId: string;
  ownerId: string;
  /** The car, from edge to edge. */
  header: ReactNode;
  /** False for a car that hasn't been posted yet: only the header shows. */
  enabled?: boolean;
}

/** Car Detail's scroller: the car, then its comments, newest first. */
export function CommentList({
  carId,
  ownerId,
  header,
  enabled = true,
  onScroll,
}: CommentListProps): ReactElement {
  const { userId } = useAccount();
  const car = useCar(carId, { enabled });
  const comments = useComments(carId, enabled);
  const refreshControl = usePullToRefresh(
    async () => enabled && Promise.all([car.refetch(), comments.refetch()]),
  );
  const { listRef, onLayout, onFocusChange } = useComposerInView<Comment>();
  const menu = usePostMenu();
  const deleteComment = useDeleteComment();
  // The car's own count includes comments that a block hides from this viewer.
  const count = comments.hasNextPage ? car.data?.commentCount : comments.data?.length;

  function renderComment(comment: Comment): ReactElement {
    const canDelete = mayDeleteComment(userId, comment, ownerId);
    return (
      <PostCard
        type="comment"
        post={comment}
        text={comment.text}
        tag={comment.authorId === ownerId ? "Owner" : undefined}
        onMore={menu.openerFor({
          type: "comment",
          id: comment.id,
          canReport: comment.authorId !== userId && !comment.removed,
          onDelete: canDelete ? () => deleteComment(comment) : undefined,
        })}
      />
    );
  }

  return (
    <View onLayout={onLayout} style={styles.fill}>
      <QueryList
        ref={listRef}
        onScroll={onScroll}
        query={comments}
        renderItem={renderComment}
        ListHeaderComponent={
          <>
            {header}
            {enabled && (
              <View style={styles.heading}>
                <Text role="heading" variant="subtitle" color="heading">
                  {count ? plural(count, "comment") : "Comments"}
                </Text>
                <CommentComposer carId={carId} onFocusChange={onFocusChange} />
              </View>
            )}
          </>
        }
        empty={
          <Text color="secondary" style={styles.inset}>
            {userId === ownerId
              ? "No comments yet."
              : "No comments yet. Be the first to write one."}
          </Text>
        }
        skeleton={
          <View style={styles.inset}>
            <RowsSkeleton count={2} />
          </View>
        }
        {...(!enabled && { ListEmptyComponent: null })}
        refreshControl={refreshControl}
        contentContainerStyle={styles.content}
      />
      {menu.sheets}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { paddingBottom: spacing.xxl },
  heading: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
    gap: spacing.md,
  },
  inset: { paddingHorizontal: spacing.lg },
});
