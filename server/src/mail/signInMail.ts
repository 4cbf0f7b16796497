import { CODE_MINUTES } from "@shelfpark/contract";
import type { Mail } from "./mailer";

export function signInMail(to: string, code: string): Mail {
  return {
    to,
    subject: "Your Shelfpark sign-in code",
    text: [
      `Your code is ${code}`,
      `Enter it in Shelfpark within ${CODE_MINUTES} minutes. It works once.`,
      "If you didn't ask for it, you can ignore this e-mail.",
    ].join("\n\n"),
  };
}
