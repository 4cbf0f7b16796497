import { expect, test } from "vitest";
import { readSettings } from "./settings";

const enough = {
  DATABASE_URL: "postgres://localhost/shelfpark",
  SMTP_URL: "smtp://localhost:25",
  MAIL_FROM: "hello@example.com",
  AUTH_SECRET: "s".repeat(32),
  PUBLIC_URL: "http://localhost:3000/",
};

test("the defaults listen on loopback and trust no proxy", () => {
  expect(readSettings({ ...enough, PORT: "" })).toMatchObject({
    HOST: "127.0.0.1",
    PORT: 3000,
    TRUST_PROXY: 0,
    PUBLIC_URL: "http://localhost:3000",
  });
});

test("a database can be named by its socket, and proxies by their addresses", () => {
  const env = {
    DATABASE_URL: "postgres:///shelfpark?host=/run/postgresql",
    TRUST_PROXY: "loopback, 10.0.0.0/8",
  };
  expect(readSettings({ ...enough, ...env }).TRUST_PROXY).toEqual(["loopback", "10.0.0.0/8"]);
});

test("every missing setting is named at once", () => {
  expect(() => readSettings({})).toThrow(new RegExp(Object.keys(enough).join(".*"), "s"));
});

test.each([
  [{ AUTH_SECRET: "short" }, /^AUTH_SECRET must be at least 32/],
  [{ PUBLIC_URL: "http://cars.example.com" }, /^PUBLIC_URL must begin with https/],
  [{ TERMS_URL: "javascript:alert(1)" }, /^TERMS_URL must be an address/],
  [{ SUPPORT_URL: "help@example.com" }, /^SUPPORT_URL must be an address such as mailto:/],
  [{ MINIMUM_AGE: "0" }, /^MINIMUM_AGE must be an age/],
  [{ SENTRY_DSN: 'https://key@sentry.example.com/"/1' }, /^SENTRY_DSN must be a DSN/],
  [{ TRUST_PROXY: "true" }, /^TRUST_PROXY must be/],
  [{ S3_BUCKET: "photos" }, /^S3_ACCESS_KEY_ID must be set/],
  [{ APPLE_APP_ID: "app.shelfpark" }, /^APPLE_APP_ID must be a team id/],
  [{ ANDROID_PACKAGE: "app.shelfpark" }, /^ANDROID_CERT_SHA256 must be set/],
  [{ ANDROID_PACKAGE: "a.b", ANDROID_CERT_SHA256: "AB:CD" }, /^ANDROID_CERT_SHA256 must be SHA/],
])("%j is refused", (env, message) => {
  expect(() => readSettings({ ...enough, ...env })).toThrow(message);
});
