import { once } from "node:events";
import { SMTPServer } from "smtp-server";
import { expect, onTestFinished, test } from "vitest";
import { createMailer } from "./mailer";

// The test server's certificate is self-signed.
const TRUSTING = "?tls.rejectUnauthorized=false";
const MODES = { plain: { disabledCommands: ["STARTTLS"] }, STARTTLS: {}, TLS: { secure: true } };

test.each([
  ["remote", "plain", TRUSTING, "not at all"],
  ["remote", "STARTTLS", "", "not at all"],
  ["remote", "TLS", "", "not at all"],
  ["remote", "STARTTLS", TRUSTING, "encrypted"],
  ["remote", "TLS", TRUSTING, "encrypted"],
  ["local", "TLS", TRUSTING, "encrypted"],
  ["local", "STARTTLS", "", "in the clear"],
])("to a %s %s server%s, a code goes %s", async (place, mode, options, expected) => {
  let travelled = "not at all";
  const smtp = new SMTPServer({
    ...MODES[mode],
    authOptional: true,
    disableReverseLookup: true,
    onData(stream, { secure }, done) {
      travelled = secure ? "encrypted" : "in the clear";
      stream.on("end", done).resume();
    },
  }).on("error", () => {});
  const listener = smtp.listen(0, "127.0.0.1");
  await once(listener, "listening");
  onTestFinished(() => void smtp.close());

  const SMTP_URL = `${mode === "TLS" ? "smtps" : "smtp"}://127.0.0.1:${listener.address().port}${options}`;
  const mailer = createMailer({ SMTP_URL, MAIL_FROM: "hello@shelfpark.test" }, place === "local");
  const [{ status }] = await Promise.allSettled([
    mailer.send({ to: "ann@example.test", subject: "Code", text: "12345678" }),
  ]);
  expect([travelled, status === "rejected"]).toEqual([expected, expected === "not at all"]);
});
