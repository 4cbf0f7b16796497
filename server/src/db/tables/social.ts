import type { NotificationType } from "@shelfpark/contract";
import type { Generated } from "kysely";

export interface SocialTables {
  blocks: { blockerId: string; blockedId: string; seq: Generated<number> };
  follows: {
    followerId: string;
    followeeId: string;
    seq: Generated<number>;
    createdAt: Generated<Date>;
  };
  likes: { userId: string; carId: string; createdAt: Generated<Date> };
  comments: {
    id: Generated<string>;
    seq: Generated<number>;
    carId: string;
    authorId: string;
    text: string;
    removed: Generated<boolean>;
    createdAt: Generated<Date>;
  };
  deletedPosts: { id: string; deletedAt: Generated<Date> };
  notificationMarks: { userId: string; readSeq: number };
  notifications: {
    id: Generated<string>;
    seq: Generated<number>;
    userId: string;
    type: NotificationType;
    actorId: string;
    targetId: string;
    commentId: string | null;
    read: Generated<boolean>;
    createdAt: Generated<Date>;
  };
}
