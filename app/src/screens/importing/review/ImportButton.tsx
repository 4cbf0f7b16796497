import type { ImportPreview } from "@shelfpark/contract";
import type { ReactElement } from "react";
import { Button } from "../../../components/Button";
import { Text } from "../../../components/Text";
import { plural } from "../../../utils/format";

interface ImportButtonProps {
  preview: ImportPreview;
  /** The preview doesn't show the latest choice yet. */
  isUpdating: boolean;
  onImport(carCount: number): Promise<void>;
}

export function ImportButton({ preview, isUpdating, onImport }: ImportButtonProps): ReactElement {
  const { counts, questions } = preview;
  const open = questions.filter(({ answer }) => answer === null).length;
  const caution =
    open > 0
      ? `Answer ${plural(open, "question")} in step 3 first.`
      : counts.problem > 0 && `${plural(counts.problem, "row")} will be skipped. See step 4.`;
  const label = counts.new > 0 ? `Import ${plural(counts.new, "car")}` : "Nothing new to import";
  return (
    <>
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
