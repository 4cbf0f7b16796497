import { spawn } from "node:child_process";
import { once } from "node:events";
import { createRequire } from "node:module";
import { fileURLToPath } from "node:url";
import { parseArgs } from "node:util";
import { runProgram } from "@shelfpark/server/runProgram";
import { startServer } from "@shelfpark/server/server";
import { describeSampleCollectors, fillWithSamples } from "./samples/fill";
import { localBilling } from "./server/billing";
import { ensureDatabase } from "./server/databases";
import { startMailServer, type ReceivedMail } from "./server/mailServer";
import { lanAddress, requireFreePort } from "./server/network";
import { developmentSettings } from "./server/settings";

const { resolve } = createRequire(import.meta.url);

function printMail({ recipients, subject, text = "" }: ReceivedMail): void {
  console.log(
    `\nMail to ${recipients.join(", ")}: ${subject}\n${text.trim().replace(/^/gm, "  ")}\n`,
  );
}

runProgram(async () => {
  const { lan } = parseArgs({ options: { lan: { type: "boolean" } } }).values;
  const host = lan ? lanAddress() : "127.0.0.1";
  const appPort = Number(process.env.APP_PORT ?? 8081);

  const mail = await startMailServer(printMail);
  const settings = developmentSettings(host, mail.url);
  await requireFreePort(host, settings.PORT, "PORT");
  await requireFreePort(host, appPort, "APP_PORT");
  await ensureDatabase(decodeURIComponent(new URL(settings.DATABASE_URL).pathname.slice(1)));
  const server = await startServer({ settings, billing: localBilling });
  await fillWithSamples(server.ctx);

  const stopAsked = new Promise((stop) => {
    // Not `once`: Ctrl-C arrives from both the terminal and npm, and the second would cut it short.
    for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) process.on(signal, stop);
  });

  const expo = lan
    ? [resolve("expo/bin/cli"), "start", "--lan"]
    : [resolve("../app/expoOffline.cjs"), "start", "--localhost"];
  const bundler = spawn(process.execPath, [...expo, "--port", String(appPort)], {
    cwd: fileURLToPath(new URL(".", import.meta.url)),
    env: {
      ...process.env,
      EXPO_PUBLIC_API_URL: settings.PUBLIC_URL,
      EXPO_NO_TYPESCRIPT_SETUP: "1",
    },
    stdio: "inherit",
  });
  const bundlerEnded = once(bundler, "exit");
  console.log(`\n${describeSampleCollectors()}`);
  console.log(
    `\nOpen Shelfpark at http://localhost:${appPort} (the API is at ${settings.PUBLIC_URL}).`,
  );
  if (lan) console.log(`On a phone, open exp://${host}:${appPort} in Expo Go.`);
  console.log("Sign in with any address: its code is printed here. Ctrl-C stops everything.\n");

  await Promise.race([stopAsked, bundlerEnded]);
  bundler.kill();
  await Promise.all([bundlerEnded, server.stop(), mail.stop()]);
});
