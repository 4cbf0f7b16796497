import { useEffect, useMemo, type ReactElement } from "react";
import { useChat } from "../../api/chat";
import { useListedConversation } from "../../api/conversations";
import { ApiError } from "../../api/errors";
import { useRefetchOnFocus } from "../../api/useRefetchOnFocus";
import { ErrorPage } from "../../components/ErrorPage";
import { Notice } from "../../components/Notice";
import { Screen } from "../../components/Screen";
import type { ScreenProps } from "../../navigation/types";
import { useAccount } from "../../services/account";
import { isAddressedTo } from "../../services/chat/outbox";
import { lastCarIn, timelineOf } from "../../services/chat/timeline";
import { useOutbox } from "../../services/chat/useOutbox";
import { useIsOnline } from "../../services/connectivity";
import { ChatComposer } from "./ChatComposer";
import { ChatMenu } from "./ChatMenu";
import { ChatSkeleton, EmptyChat } from "./ChatPlaceholders";
import { ChatTitle } from "./ChatTitle";
import { MessageList } from "./MessageList";
import { OpenedCar, PinnedCar } from "./PinnedCar";
import { useMessageReport } from "./useMessageReport";
import { useReadReceipts } from "./useReadReceipts";

const OFFLINE = "Offline. Your messages will be sent when you reconnect.";

export function ChatScreen({ route, navigation }: ScreenProps<"Chat">): ReactElement {
  const { carId, ...target } = route.params ?? {};
  const { userId } = useAccount();
  const { query, older } = useChat(target);
  const { data: chat, error, refetch } = query;
  const listed = useListedConversation(target.conversationId);
  const conversation = chat ?? listed;
  const { unsent } = useOutbox();
  const isOnline = useIsOnline();
  const report = useMessageReport();
  useReadReceipts(chat);
  useRefetchOnFocus(query);

  // In the address, it finds the conversation again while offline or after a block.
  const conversationId = chat?.id ?? target.conversationId;
  useEffect(() => navigation.setParams({ conversationId }), [navigation, conversationId]);

  const otherId = chat?.other?.id ?? target.userId;
  const known = useMemo(() => ({ conversationId, userId: otherId }), [conversationId, otherId]);
  const lines = useMemo(
    () =>
      timelineOf({
        userId,
        messages: chat?.messages ?? [],
        unsent: unsent.filter((message) => isAddressedTo(known, message)),
        otherReadSeq: chat?.otherReadSeq ?? 0,
      }),
    [userId, chat, unsent, known],
  );
  const lastCar = chat && lastCarIn(chat.messages);
  const isRefused = !chat && error instanceof ApiError && !error.isPassing;

  function body(): ReactElement {
    if (!chat && !error) return <ChatSkeleton />;
    if (lines.length > 0) {
      return <MessageList lines={lines} query={query} older={older} onReport={report.pick} />;
    }
    return chat ? <EmptyChat chat={chat} /> : <ErrorPage error={error} onRetry={refetch} />;
  }

  return (
    <Screen
      red
      title="Chat"
      middle={conversation && <ChatTitle conversation={conversation} />}
      actions={chat && <ChatMenu chat={chat} onReportMessage={report.start} />}
      footer={
        report.prompt ??
        (!isRefused && (
          <ChatComposer
            target={known}
            readOnly={chat?.readOnly}
            carId={carId === lastCar?.id ? undefined : carId}
          />
        ))
      }
      subheader={
        <>
          {!isOnline && <Notice slim icon="cloud-offline-outline" message={OFFLINE} />}
          {carId ? <OpenedCar id={carId} /> : lastCar && <PinnedCar car={lastCar} />}
        </>
      }
    >
      {body()}
    </Screen>
  );
}
