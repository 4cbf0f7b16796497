import type { Generated } from "kysely";

/** A null user is one who has deleted their account. */
export interface ChatTables {
  conversations: {
    id: Generated<string>;
    firstUserId: string | null;
    secondUserId: string | null;
    lastSeq: Generated<number>;
  };
  conversationMembers: {
    conversationId: string;
    userId: string;
    readSeq: Generated<number>;
    unreadCount: Generated<number>;
    /** Orders the member's list. Null keeps out a conversation that only the other has opened. */
    activeAt: Date | null;
  };
  messages: {
    id: string;
    conversationId: string;
    seq: number;
    senderId: string | null;
    text: string | null;
    imageKey: string | null;
    carId: string | null;
    removed: Generated<boolean>;
    createdAt: Generated<Date>;
  };
}
