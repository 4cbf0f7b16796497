import { newReportSchema, routes, type NewReport, type ReportTarget } from "@shelfpark/contract";
import { revalidateLogic } from "@tanstack/react-form";
import type { ReactElement } from "react";
import { TARGET_NOUNS } from "../constants/reportTargets";
import { useApi } from "../services/account";
import { useStoredState } from "../services/storage/useStoredState";
import { Button } from "./Button";
import { ChoiceField } from "./fields/ChoiceField";
import { errorOf, problemsIn, useAppForm } from "./fields/form";
import { Sheet } from "./Sheet";
import { Text } from "./Text";
import { useToast } from "./Toast";

const PROBLEMS = {
  spam: "Spam",
  scam: "Scam or fake",
  abuse: "Harassment",
  offensive: "Offensive",
  stolen: "Stolen photos",
  other: "Something else",
};

interface ReportForm {
  problem: keyof typeof PROBLEMS | null;
  /** The reporter's own words, which follow the chosen problem in the report's reason. */
  reason: string;
}

const BLANK: ReportForm = { problem: null, reason: "" };

function toReport(target: ReportTarget, { problem, reason }: ReportForm): NewReport {
  const parts = [problem && problem !== "other" && PROBLEMS[problem], reason.trim()];
  return { ...target, reason: parts.filter(Boolean).join(": ") };
}

export function ReportSheet({
  onClose,
  ...target
}: ReportTarget & { onClose(): void }): ReactElement {
  const api = useApi();
  const toast = useToast();
  const [draft, keepDraft] = useStoredState<ReportForm | undefined>(
    `report/${target.targetId}`,
    undefined,
  );
  const form = useAppForm({
    defaultValues: draft ?? BLANK,
    // Either field can put the other's error right.
    validationLogic: revalidateLogic(),
    validators: {
      onDynamic: ({ value }) =>
        value.problem || value.reason
          ? problemsIn(newReportSchema, toReport(target, value))
          : { fields: { problem: "Choose what's wrong." } },
    },
    async onSubmit({ value }) {
      await api.call(routes.createReport, { body: toReport(target, value) });
      toast.show("Report sent. A moderator will take a look.");
      onClose();
      await keepDraft(undefined);
    },
  });

  function leave(): void {
    const { values } = form.state;
    void keepDraft(values.reason ? values : undefined);
    onClose();
  }

  return (
    <Sheet
      title={`Report ${TARGET_NOUNS[target.targetType]}`}
      onClose={leave}
      footer={<Button label="Send report" onPress={form.handleSubmit} />}
    >
      <form.Field name="problem">
        {(field) => (
          <ChoiceField
            label="What's wrong?"
            choices={PROBLEMS}
            value={field.state.value}
            onChange={(problem) => field.handleChange(problem)}
            error={errorOf(field)}
          />
        )}
      </form.Field>
      <form.AppField name="reason">
        {(field) => (
          <field.Text multiline label="Details" placeholder="Anything a moderator should know" />
        )}
      </form.AppField>
      <Text variant="small" color="secondary">
        Only moderators see who sent a report.
        {target.targetType === "message" && " They also see the few messages before this one."}
      </Text>
    </Sheet>
  );
}
