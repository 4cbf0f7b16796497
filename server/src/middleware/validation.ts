import { fieldErrorsOf } from "@shelfpark/contract";
import type { z } from "zod";
import { InputError } from "../errors";

export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (!result.success) throw new InputError(fieldErrorsOf(result.error));
  return result.data;
}
