import path from "node:path";
import { fieldErrorsOf } from "@shelfpark/contract";
import { z } from "zod";
import { SetupError } from "./errors";

function address(protocol: RegExp, example: string): z.ZodURL {
  return z.url({ protocol, error: `must be an address such as ${example}` });
}

const databaseUrl = address(/^postgres(ql)?$/, "postgres://localhost/shelfpark");
const secretRule = "must be at least 32 random characters (try: openssl rand -hex 32)";
const senderRule = "must be a sender such as Shelfpark <hello@example.com>";

const settingsSchema = z.object({
  DATABASE_URL: databaseUrl,
  SMTP_URL: address(/^smtps?$/, "smtps://user:password@mail.example.com"),
  MAIL_FROM: z.string(senderRule).includes("@", senderRule),
  AUTH_SECRET: z.string(secretRule).min(32, secretRule),
  PUBLIC_URL: address(/^https?$/, "https://cars.example.com").overwrite((url) =>
    url.replace(/\/+$/, ""),
  ),
  HOST: z.string().default("127.0.0.1"),
  PORT: z.coerce.number("must be a port number").int().min(0).max(65535).default(3000),
  MEDIA_DIR: z
    .string()
    .default(".data/media")
    .transform((folder) => path.resolve(folder)),
  LOG_LEVEL: z.enum(["debug", "info", "warn", "error", "silent"]).default("info"),
});

export type Settings = z.output<typeof settingsSchema>;
export type Environment = Record<string, string | undefined>;

function read<Schema extends z.ZodType>(schema: Schema, env: Environment): z.output<Schema> {
  const result = schema.safeParse(env);
  if (result.success) return result.data;
  const problems = Object.entries(fieldErrorsOf(result.error));
  throw new SetupError(problems.map(([name, problem]) => `${name} ${problem}.`).join("\n"));
}

export function readSettings(env: Environment): Settings {
  return read(settingsSchema, env);
}

/** Operator commands need no other setting. */
export function readDatabaseUrl(env: Environment): string {
  return read(z.object({ DATABASE_URL: databaseUrl }), env).DATABASE_URL;
}
