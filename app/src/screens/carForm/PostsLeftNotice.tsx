import { FREE_POSTS } from "@shelfpark/contract";
import type { ReactElement } from "react";
import { Notice } from "../../components/Notice";
import { usePostsLeft } from "../../services/collection/hooks";

const FIRST_POST_WITH_NOTICE = 40;

export function PostsLeftNotice(): ReactElement | null {
  const left = usePostsLeft();
  const thisPost = FREE_POSTS - left + 1;
  if (thisPost < FIRST_POST_WITH_NOTICE) return null;
  return (
    <Notice
      message={
        left > 0
          ? `${left} of ${FREE_POSTS} free posts left.`
          : "No free posts left. What you enter is kept on this device until you subscribe."
      }
    />
  );
}
