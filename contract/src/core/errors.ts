import { z } from "zod";

/** The first problem of each field, by the field's name. */
export type FieldErrors = Record<string, string>;

export const errorReplySchema = z.object({
  error: z.object({
    code: z.string(),
    message: z.string(),
    fields: z.record(z.string(), z.string()).optional(),
  }),
});
export type ErrorReply = z.output<typeof errorReplySchema>;

export function fieldErrorsOf(error: z.ZodError): FieldErrors {
  const fields = new Map<string, string>();
  for (const issue of error.issues) {
    if (issue.code === "unrecognized_keys") {
      for (const key of issue.keys) fields.set(key, "This field isn't known.");
    } else {
      const name = String(issue.path[0] ?? "body");
      if (!fields.has(name)) fields.set(name, issue.message);
    }
  }
  return Object.fromEntries(fields);
}
