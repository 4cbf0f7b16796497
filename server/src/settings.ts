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
const ageRule = "must be an age in whole years";

const dsnRule = "must be a DSN such as https://key@sentry.example.com/1";
const sentryDsn = z.url(dsnRule).regex(/^https?:\/\/\w+@[\w.:-]+(\/[\w-]+)*\/\d+$/, dsnRule);

const appleAppRule = "must be a team id and a bundle id, such as ABCDE12345.app.shelfpark";
const packageRule = "must be an application id such as app.shelfpark";
const fingerprintsRule = "must be SHA-256 fingerprints, each 32 hex pairs joined by colons";

const commaSeparated = z.string().transform((list) => list.split(",").map((entry) => entry.trim()));

const fingerprintsSchema = z
  .string()
  .toUpperCase()
  .pipe(commaSeparated)
  .refine((all) => all.every((one) => /^([\dA-F]{2}:){31}[\dA-F]{2}$/.test(one)), fingerprintsRule);

const httpsRule = "must begin with https://, or sign-ins would cross the network unencrypted";

export function isLoopback(url: string): boolean {
  return URL.canParse(url) && /^(localhost|127(\.\d+){3}|\[::1\])$/.test(new URL(url).hostname);
}

/** How many proxies stand in front, or their addresses. Never "all": anyone can forge the header. */
const proxiesSchema = z.union(
  [
    z.string().regex(/^\d$/).transform(Number),
    commaSeparated.pipe(
      z.array(z.union([z.literal("loopback"), z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()])),
    ),
  ],
  "must be the number of proxies in front of the server, or a list of their addresses",
);

const settingsSchema = z
  .object({
    DATABASE_URL: databaseUrl,
    SMTP_URL: address(/^smtps?$/, "smtps://user:password@mail.example.com"),
    MAIL_FROM: z.string(senderRule).includes("@", senderRule),
    AUTH_SECRET: z.string(secretRule).min(32, secretRule),
    PUBLIC_URL: address(/^https?$/, "https://cars.example.com")
      .refine((url) => url.startsWith("https:") || isLoopback(url), httpsRule)
      .overwrite((url) => url.replace(/\/+$/, "")),
    HOST: z.string().default("127.0.0.1"),
    PORT: z.coerce.number("must be a port number").int().min(0).max(65535).default(3000),
    MEDIA_DIR: z
      .string()
      .default(".data/media")
      .transform((folder) => path.resolve(folder)),
    S3_BUCKET: z.string().optional(),
    S3_ENDPOINT: address(/^https?$/, "https://s3.example.com").optional(),
    S3_REGION: z.string().default("us-east-1"),
    S3_ACCESS_KEY_ID: z.string().default(""),
    S3_SECRET_ACCESS_KEY: z.string().default(""),
    TERMS_URL: address(/^https?$/, "https://example.com/terms").optional(),
    PRIVACY_URL: address(/^https?$/, "https://example.com/privacy").optional(),
    SUPPORT_URL: address(/^(https?|mailto)$/, "mailto:help@example.com").optional(),
    MINIMUM_AGE: z.coerce.number(ageRule).int(ageRule).min(1, ageRule).max(99, ageRule).default(13),
    SENTRY_DSN: sentryDsn.optional(),
    APPLE_APP_ID: z
      .string()
      .regex(/^[A-Z\d]{10}(\.[A-Za-z\d-]+)+$/, appleAppRule)
      .optional(),
    ANDROID_PACKAGE: z
      .string()
      .regex(/^[a-z]\w*(\.[a-z]\w*)+$/i, packageRule)
      .optional(),
    ANDROID_CERT_SHA256: fingerprintsSchema.optional(),
    TRUST_PROXY: proxiesSchema.default(0),
    REQUESTS_PER_MINUTE: z.coerce.number("must be a number above 0").int().min(1).default(6000),
    LOG_LEVEL: z
      .enum(
        ["debug", "info", "warn", "error", "silent"],
        "must be debug, info, warn, error or silent",
      )
      .default("info"),
  })
  .superRefine((settings, context) => {
    type Name = keyof typeof settings;
    function requireTogether(purpose: string, needed: Name[], optional: Name[] = []): void {
      if (![...needed, ...optional].some((name) => settings[name])) return;
      for (const name of needed.filter((name) => !settings[name])) {
        context.addIssue({ code: "custom", path: [name], message: `must be set to ${purpose}` });
      }
    }
    // Half a set would send photos to a folder that the operator doesn't back up.
    requireTogether(
      "keep photos in S3",
      ["S3_BUCKET", "S3_ACCESS_KEY_ID", "S3_SECRET_ACCESS_KEY"],
      ["S3_ENDPOINT"],
    );
    requireTogether("open links in the Android app", ["ANDROID_PACKAGE", "ANDROID_CERT_SHA256"]);
  });

export type Settings = z.output<typeof settingsSchema>;
export type Environment = Record<string, string | undefined>;

function read<Schema extends z.ZodType>(schema: Schema, env: Environment): z.output<Schema> {
  const result = schema.safeParse(
    Object.fromEntries(Object.entries(env).filter(([, value]) => value)),
  );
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
