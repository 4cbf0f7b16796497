import { existsSync } from "node:fs";
import path from "node:path";
import type { Tokens } from "@shelfpark/contract";

const NAMES = ["chromium", "chromium-browser", "google-chrome"];

export const PHONE = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  locale: "en-US",
  timezoneId: "UTC",
};

export function chromiumOptions() {
  const onPath = (process.env.PATH ?? "")
    .split(path.delimiter)
    .flatMap((folder) => NAMES.map((name) => path.join(folder, name)));
  const executablePath = process.env.CHROMIUM_PATH ?? onPath.find((file) => existsSync(file));
  if (!executablePath) throw new Error("Install Chromium, or set CHROMIUM_PATH to where it is.");
  return { executablePath, args: ["--disable-gpu", "--disable-quic"] };
}

/** A browser context's `storageState` in which the app starts signed in. */
export function signedInState(
  origin: string,
  { id, accessToken, refreshToken }: Tokens & { id: string },
) {
  const value = JSON.stringify({ userId: id, tokens: { accessToken, refreshToken } });
  return {
    cookies: [],
    origins: [{ origin, localStorage: [{ name: "shelfpark.session", value }] }],
  };
}
