import type { Generated } from "kysely";

export interface BoardTables {
  boards: { id: Generated<string>; name: string; description: string; sortOrder: number };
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
  rankingRuns: { id: Generated<number>; computedAt: Generated<Date>; finished: Generated<boolean> };
  rankings: {
    run: number;
    /** The ranking's type, or the id of its manufacturer. */
    list: string;
    place: number;
    /** Near enough to the head to be shown. Any other row only tells its user their place. */
    top: boolean;
    score: number;
    userId: string;
    carId: string | null;
  };
}
