import type { ImportOptions, ImportQuestion } from "@shelfpark/contract";

/** Gives the collector's answer, or else the suggested one. A question is put only once. */
export type Ask = <Choice extends string>(
  id: string,
  prompt: string,
  choices: [choice: Choice, label: string][],
  suggested?: Choice,
) => Choice | undefined;

export function startQuestions(answers: ImportOptions["answers"] = {}): {
  ask: Ask;
  asked: ImportQuestion[];
} {
  const asked: ImportQuestion[] = [];
  const ask: Ask = (id, prompt, choices, suggested) => {
    const answer = choices.find(([choice]) => choice === answers[id])?.[0] ?? suggested;
    if (asked.every((question) => question.id !== id)) {
      asked.push({ id, prompt, choices: Object.fromEntries(choices), answer: answer ?? null });
    }
    return answer;
  };
  return { ask, asked };
}
