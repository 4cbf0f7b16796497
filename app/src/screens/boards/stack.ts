import type { ReplyOrder } from "@shelfpark/contract";
import type { StackScreens } from "../../navigation/types";
import { BoardScreen } from "./BoardScreen";
import { NewThreadScreen } from "./NewThreadScreen";
import { ThreadScreen } from "./ThreadScreen";

export type BoardParams = {
  Board: { id: string };
  NewThread: { boardId: string };
  Thread: { id: string; order?: ReplyOrder };
};

export const boardScreens: StackScreens<BoardParams> = {
  Board: { component: BoardScreen, path: "boards/:id" },
  NewThread: { component: NewThreadScreen, path: "boards/:boardId/new" },
  Thread: { component: ThreadScreen, path: "threads/:id" },
};
