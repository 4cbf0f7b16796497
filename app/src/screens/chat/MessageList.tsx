import type { UseQueryResult } from "@tanstack/react-query";
import { useEffect, useRef, type ReactElement } from "react";
import { ActivityIndicator, FlatList, StyleSheet } from "react-native";
import type { Chat, OlderMessages } from "../../api/chat";
import { Button } from "../../components/Button";
import { colors, spacing } from "../../constants/theme";
import type { Line } from "../../services/chat/timeline";
import { MessageRow } from "./MessageRow";

// A new message moves the list only for someone who is at its foot.
const KEPT_POSITION = { minIndexForVisible: 0, autoscrollToTopThreshold: 80 };

interface MessageListProps {
  /** Newest first. */
  lines: Line[];
  query: UseQueryResult<Chat>;
  older: OlderMessages;
  onReport?(messageId: string): void;
}

export function MessageList({ lines, query, older, onReport }: MessageListProps): ReactElement {
  const list = useRef<FlatList<Line>>(null);
  const chat = query.data;
  const lastOwnId = lines.find(({ delivery }) => delivery)?.id;
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [lastOwnId]);

  function loadOlder(): void {
    if (chat?.olderCursor && !older.isPending) older.mutate(chat);
  }

  function beforeOldest(): ReactElement | null {
    if (!chat || older.isError) {
      const retry = chat ? loadOlder : query.refetch;
      return (
        <Button variant="text" label="Couldn't load earlier messages. Retry" onPress={retry} />
      );
    }
    if (!chat.olderCursor) return null;
    return <ActivityIndicator aria-label="Loading earlier messages" color={colors.accent} />;
  }

  return (
    // FlashList can't be inverted, and only an inverted list stays put as the keyboard opens.
    <FlatList
      inverted
      ref={list}
      role="log"
      aria-label="Messages"
      tabIndex={0}
      data={lines}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <MessageRow {...item} onReport={onReport} />}
      ListFooterComponent={beforeOldest()}
      onEndReached={() => older.isError || loadOlder()}
      initialNumToRender={16}
      windowSize={9}
      maintainVisibleContentPosition={KEPT_POSITION}
      // On Android, clipping stops text from being selected.
      removeClippedSubviews={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
