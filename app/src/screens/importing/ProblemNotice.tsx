import type { LineNote } from "@shelfpark/contract";
import type { ReactElement } from "react";
import { Notice } from "../../components/Notice";
import { LineNotes } from "./LineNotes";

interface ProblemNoticeProps {
  problems: LineNote[];
  message: string;
}

export function ProblemNotice({ problems, message }: ProblemNoticeProps): ReactElement | null {
  if (problems.length === 0) return null;
  return (
    <Notice icon="warning-outline" message={message}>
      <LineNotes title="Problems" notes={problems} />
    </Notice>
  );
}
