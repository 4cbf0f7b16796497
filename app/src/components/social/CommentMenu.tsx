import type { Comment } from "@shelfpark/contract";
import { useState, type ReactElement } from "react";
import { useDeleteComment } from "../../api/comments";
import { ActionSheet } from "../ActionSheet";
import { Dialog } from "../Dialog";
import { ReportSheet } from "../ReportSheet";

export interface CommentOptions {
  comment: Comment;
  canDelete: boolean;
  canReport: boolean;
}

interface CommentMenuProps extends CommentOptions {
  visible: boolean;
  onClose(): void;
}

export function CommentMenu({
  comment,
  canDelete,
  canReport,
  visible,
  onClose,
}: CommentMenuProps): ReactElement {
  const deleteComment = useDeleteComment();
  const [step, setStep] = useState<"report" | "delete">();
  const finish = (): void => setStep(undefined);
  return (
    <>
      <ActionSheet
        title="Comment"
        visible={visible}
        onClose={onClose}
        actions={[
          canReport && {
            label: "Report comment",
            icon: "flag-outline",
            onPress: () => setStep("report"),
          },
          canDelete && {
            label: "Delete comment",
            icon: "trash-outline",
            destructive: true,
            onPress: () => setStep("delete"),
          },
        ]}
      />
      {step === "report" && (
        <ReportSheet targetType="comment" targetId={comment.id} onClose={finish} />
      )}
      {step === "delete" && (
        <Dialog
          destructive
          title="Delete this comment?"
          message="This can't be undone."
          confirmLabel="Delete"
          onConfirm={() => deleteComment(comment).then(finish)}
          onCancel={finish}
        />
      )}
    </>
  );
}
