import type { ReactElement } from "react";
import { ChoiceField } from "../../../components/fields/ChoiceField";
import { SwitchField } from "../../../components/fields/SwitchField";
import { Notice } from "../../../components/Notice";
import { plural } from "../../../utils/format";
import { FileRow } from "../FileRow";
import { StepCard } from "../StepCard";
import { Questions } from "./Questions";
import type { StepProps } from "./steps";

export function SourceStep({
  preview,
  options,
  choose,
  name,
  onLeave,
}: StepProps & { name: string; onLeave(): void }): ReactElement {
  const { sheets, rowCount } = preview;
  return (
    <StepCard number={1} title="Your list">
      <FileRow name={name} detail={plural(rowCount, "row")} action="Change" onPress={onLeave} />
      {sheets.length > 1 && (
        <ChoiceField
          label="Sheet"
          choices={Object.fromEntries(sheets.map((sheet) => [sheet, sheet]))}
          value={options.sheet ?? preview.sheet}
          onChange={(sheet) => choose({ sheet, hasHeader: undefined, columns: {}, answers: {} })}
        />
      )}
      <SwitchField
        label="Starts with column titles"
        value={options.hasHeader ?? preview.hasHeader}
        onChange={(hasHeader) => choose({ hasHeader })}
      />
      {rowCount === 0 && (
        <Notice message="No cars were found here. Check that it's the right list." />
      )}
      <Questions preview={preview} options={options} choose={choose} />
    </StepCard>
  );
}
