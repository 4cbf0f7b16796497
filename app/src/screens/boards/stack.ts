import type { StackScreens } from "../../navigation/types";

export type BoardParams = {
  Board: { id: string };
  Thread: { id: string };
};

export const boardScreens: Partial<StackScreens<BoardParams>> = {};
