import { randomBytes } from "node:crypto";
import { existsSync, mkdirSync, readFileSync, writeFileSync } from "node:fs";
import { readSettings, type Settings } from "@shelfpark/server/settings";
import { developmentDatabaseUrl } from "./databases";

const SECRET_FILE = ".data/dev-secret";

/** Kept between runs, so that a restart signs nobody out. */
function localSecret(): string {
  if (!existsSync(SECRET_FILE)) {
    mkdirSync(".data", { recursive: true });
    writeFileSync(SECRET_FILE, randomBytes(32).toString("hex"), { mode: 0o600 });
  }
  return readFileSync(SECRET_FILE, "utf8");
}

export function developmentSettings(host: string, smtpUrl: string): Settings {
  const settings = readSettings({
    MAIL_FROM: "Shelfpark <hello@shelfpark.test>",
    AUTH_SECRET: localSecret(),
    LOG_LEVEL: "warn",
    ...process.env,
    DATABASE_URL: developmentDatabaseUrl(),
    SMTP_URL: smtpUrl,
    PUBLIC_URL: "http://127.0.0.1",
  });
  // Set after the check, which allows plain http:// on loopback alone.
  return { ...settings, HOST: host, PUBLIC_URL: `http://${host}:${settings.PORT}` };
}
