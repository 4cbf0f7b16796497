import { readFile } from "node:fs/promises";
import { SENTRY_DSN_META } from "@shelfpark/contract";
import compression from "compression";
import express, { type Router } from "express";
import helmet from "helmet";
import { ApiError } from "../errors";

async function readPage(folder: string, sentryDsn: string | undefined): Promise<string> {
  const page = await readFile(`${folder}/index.html`, "utf8").catch(() => {
    throw new ApiError(404, "not_found", "This server was built without the browser app.");
  });
  if (!sentryDsn) return page;
  // The setting's pattern allows no character that HTML would need escaped.
  return page.replace("</head>", `<meta name="${SENTRY_DSN_META}" content="${sentryDsn}"></head>`);
}

/** Serves the app's browser build. Any address that is no file is a screen, and gets the page. */
export function browserApp(folder: string, sentryDsn: string | undefined): Router {
  const crashReports = sentryDsn ? [new URL(sentryDsn).origin] : [];
  const policy = helmet.contentSecurityPolicy({
    directives: {
      imgSrc: ["'self'", "blob:", "data:"],
      connectSrc: ["'self'", "blob:", "data:", ...crashReports],
      upgradeInsecureRequests: null,
    },
  });
  // The bundler puts a hash of the content in these files' names.
  const hashed = { immutable: true, maxAge: "1y" };

  return express
    .Router()
    .use(policy, compression())
    .use("/_expo", express.static(`${folder}/_expo`, hashed))
    .use("/assets", express.static(`${folder}/assets`, hashed))
    .use(express.static(folder, { index: false }))
    .get(/^[^.]*$/, async (_request, response) => {
      response.set("Cache-Control", "no-cache").send(await readPage(folder, sentryDsn));
    });
}
