import type { Generated } from "kysely";

export interface BoardTables {
  boards: { id: Generated<string>; name: string; sortOrder: number };
  threads: {
    id: Generated<string>;
    boardId: string;
    authorId: string | null;
    title: string | null;
    body: string | null;
    photoKeys: Generated<string[]>;
    replyCount: Generated<number>;
    removed: Generated<boolean>;
    lastActivityAt: Generated<Date>;
    createdAt: Generated<Date>;
  };
  replies: {
    id: Generated<string>;
    seq: Generated<number>;
    threadId: string;
    authorId: string;
    body: string;
    photoKeys: Generated<string[]>;
    removed: Generated<boolean>;
    createdAt: Generated<Date>;
  };
}
