import { OTHER_MANUFACTURER_ID, type ImportQuestion } from "@shelfpark/contract";
import type { ReactElement } from "react";
import { ChoiceField } from "../../../components/fields/ChoiceField";
import { ManufacturerField } from "../../../components/fields/ManufacturerField";
import { Text } from "../../../components/Text";
import { StepCard } from "../StepCard";
import { DefaultFields } from "./DefaultFields";
import type { StepProps } from "./steps";

function Question({
  question,
  options: { answers },
  choose,
}: StepProps & { question: ImportQuestion }): ReactElement {
  const answer = answers?.[question.id] ?? question.answer;
  return (
    <ChoiceField
      label={question.prompt}
      hint="Your answer counts for every cell like it."
      error={answer === null ? "Your list can be read both ways. Choose one." : undefined}
      choices={question.choices}
      value={answer}
      onChange={(choice) => choose({ answers: { ...answers, [question.id]: choice } })}
    />
  );
}

export function GapsStep(step: StepProps): ReactElement {
  const { preview, options, choose } = step;
  const { questions, lacking, unlistedManufacturers } = preview;
  const chosen = new Map(Object.entries(options.manufacturers ?? {}));
  const hasGaps =
    questions.length + unlistedManufacturers.length > 0 || Object.values(lacking).some(Boolean);
  return (
    <StepCard number={3} title="Fill the gaps">
      {questions.map((question) => (
        <Question key={question.id} {...step} question={question} />
      ))}
      <DefaultFields {...step} />
      {unlistedManufacturers.map((name) => (
        <ManufacturerField
          key={name}
          label={`File “${name}” under`}
          hint="It isn't a listed manufacturer. Under Other, its cars keep that name."
          value={chosen.get(name) ?? OTHER_MANUFACTURER_ID}
          onChange={(id) => choose({ manufacturers: { ...options.manufacturers, [name]: id } })}
        />
      ))}
      {!hasGaps && (
        <Text variant="small" color="secondary">
          There are none: your list says it all.
        </Text>
      )}
    </StepCard>
  );
}
