import { useState, type ReactElement } from "react";
import { ActionSheet } from "../ActionSheet";
import { Dialog } from "../Dialog";
import { ReportSheet } from "../ReportSheet";

const FINAL = "This can't be undone.";

const WORDS = {
  comment: { title: "Comment", warning: FINAL },
  reply: { title: "Reply", warning: FINAL },
  thread: { title: "Thread", warning: `Any replies by other collectors will stay. ${FINAL}` },
};
export type PostType = keyof typeof WORDS;

interface PostOptions {
  type: PostType;
  id: string;
  canReport: boolean;
  /** Left out where the viewer may not delete it. */
  onDelete?(): Promise<void>;
}

function PostMenu({
  type,
  id,
  canReport,
  onDelete,
  visible,
  onClose,
}: PostOptions & { visible: boolean; onClose(): void }): ReactElement {
  const [step, setStep] = useState<"report" | "delete">();
  const finish = (): void => setStep(undefined);
  return (
    <>
      <ActionSheet
        title={WORDS[type].title}
        visible={visible}
        onClose={onClose}
        actions={[
          canReport && {
            label: `Report ${type}`,
            icon: "flag-outline",
            onPress: () => setStep("report"),
          },
          onDelete !== undefined && {
            label: `Delete ${type}`,
            icon: "trash-outline",
            destructive: true,
            onPress: () => setStep("delete"),
          },
        ]}
      />
      {step === "report" && <ReportSheet targetType={type} targetId={id} onClose={finish} />}
      {step === "delete" && (
        <Dialog
          destructive
          title={`Delete this ${type}?`}
          message={WORDS[type].warning}
          confirmLabel="Delete"
          onConfirm={() => onDelete?.().then(finish)}
          onCancel={finish}
        />
      )}
    </>
  );
}

interface SharedPostMenu {
  /** Gives what opens the menu for a post, if anything can be done with that. */
  openerFor(options: PostOptions): (() => void) | undefined;
  /** Render this beside the list, whose rows are recycled. */
  sheets: ReactElement | undefined;
}

export function usePostMenu(): SharedPostMenu {
  const [chosen, setChosen] = useState<PostOptions & { visible: boolean }>();
  return {
    openerFor: (options) =>
      options.canReport || options.onDelete
        ? () => setChosen({ ...options, visible: true })
        : undefined,
    sheets: chosen && (
      <PostMenu {...chosen} onClose={() => setChosen({ ...chosen, visible: false })} />
    ),
  };
}
