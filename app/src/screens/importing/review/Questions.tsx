import type { ReactElement } from "react";
import { ChoiceField } from "../../../components/fields/ChoiceField";
import { Notice } from "../../../components/Notice";
import type { StepProps } from "./steps";

export function Questions({
  preview,
  options: { answers },
  choose,
}: StepProps): ReactElement | null {
  if (preview.questions.length === 0) return null;
  return (
    <>
      <Notice
        icon="help-circle-outline"
        message="Some cells can be read more than one way. Each answer counts for all like it."
      />
      {preview.questions.map(({ id, prompt, choices, answer }) => (
        <ChoiceField
          key={id}
          label={prompt}
          choices={choices}
          value={answers?.[id] ?? answer}
          onChange={(choice) => choose({ answers: { ...answers, [id]: choice } })}
        />
      ))}
    </>
  );
}
