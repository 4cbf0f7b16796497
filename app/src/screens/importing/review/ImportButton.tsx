import type { ImportPreview } from "@shelfpark/contract";
import type { ReactElement } from "react";
import { messageOf } from "../../../api/errors";
import { Button } from "../../../components/Button";
import { Notice } from "../../../components/Notice";
import { Text } from "../../../components/Text";
import { plural } from "../../../utils/format";
import { countOpenQuestions } from "./steps";

interface ImportButtonProps {
  preview: ImportPreview;
  /** The preview doesn't show the latest choice yet. */
  isUpdating: boolean;
  /** Why the last try failed. */
  error: Error | null;
  onImport(carCount: number): Promise<void>;
}

export function ImportButton({
  preview,
  isUpdating,
  error,
  onImport,
}: ImportButtonProps): ReactElement {
  const { counts } = preview;
  const open = countOpenQuestions(preview);
  const caution =
    open > 0
      ? `Answer ${plural(open, "question")} in step 1 first.`
      : counts.problem > 0 && `${plural(counts.problem, "row")} will be skipped. See step 4.`;
  const label = counts.new > 0 ? `Import ${plural(counts.new, "car")}` : "Nothing new to import";
  return (
    <>
      {error && <Notice icon="alert-circle-outline" message={messageOf(error)} />}
      {caution && (
        <Text aria-live="polite" variant="caption" color="noticeText" centered>
          {caution}
        </Text>
      )}
      <Button
        label={open > 0 ? "Import" : label}
        busy={isUpdating}
        disabled={isUpdating || counts.new === 0 || open > 0}
        onPress={() => onImport(counts.new)}
      />
    </>
  );
}
