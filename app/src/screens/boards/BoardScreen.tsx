import type { Thread } from "@shelfpark/contract";
import { useQueryClient } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { threadKey, useBoard, useThreads } from "../../api/boards";
import { Button } from "../../components/Button";
import { EmptyState } from "../../components/EmptyState";
import { QueryList } from "../../components/QueryList";
import { Screen } from "../../components/Screen";
import type { ScreenProps } from "../../navigation/types";
import { ThreadRow } from "./ThreadRow";

export function BoardScreen({ route, navigation }: ScreenProps<"Board">): ReactElement {
  const boardId = route.params.id;
  const queryClient = useQueryClient();
  const board = useBoard(boardId);
  const threads = useThreads(boardId);

  function open(thread: Thread): void {
    queryClient.setQueryData(threadKey(thread.id), thread);
    navigation.navigate("Thread", { id: thread.id });
  }

  return (
    <Screen
      title={board?.name ?? "Board"}
      footer={
        board && (
          <Button
            icon="create-outline"
            label="New thread"
            onPress={() => navigation.navigate("NewThread", { boardId })}
          />
        )
      }
    >
      <QueryList
        query={threads}
        renderItem={(thread) => <ThreadRow thread={thread} onPress={() => open(thread)} />}
        empty={
          <EmptyState
            icon="chatbubbles-outline"
            title="No threads yet"
            hint="Be the first: tap New thread to start one."
          />
        }
      />
    </Screen>
  );
}
