import { routes } from "@shelfpark/contract";
import compression from "compression";
import cors from "cors";
import express, { type Express } from "express";
import helmet from "helmet";
import type { Context } from "./context";
import { ApiError } from "./errors";
import { appLinks } from "./middleware/appLinks";
import { browserApp } from "./middleware/browserApp";
import { errorReplies } from "./middleware/errorReplies";
import { identify } from "./middleware/identify";
import { requestLimit } from "./middleware/requestLimit";
import { requestLog } from "./middleware/requestLog";
import { handlers } from "./routes";
import { mount } from "./routes/handle";

export function createHttpApp(ctx: Context, browserBuild: string | undefined): Express {
  const app = express();
  // Replies are never cached and photos never change, so hashing them would buy nothing.
  app.set("etag", false);
  app.set("trust proxy", ctx.settings.TRUST_PROXY);
  app.use(requestLog(ctx.log));
  app.use(helmet({ crossOriginResourcePolicy: { policy: "cross-origin" } }));
  // Any origin may call: access rests on a bearer token, never on a cookie.
  app.use(cors({ exposedHeaders: ["Retry-After", "Content-Disposition"], maxAge: 7200 }));
  app.use(identify(ctx), requestLimit(ctx));
  // These come whole, often over a weak signal. Compressing a page costs more than making it.
  app.use([routes.sync.path, routes.listManufacturers.path, routes.listScales.path], compression());

  for (const handler of handlers) mount(app, ctx, handler);
  app.use("/.well-known", appLinks(ctx.settings));
  if (browserBuild) {
    app.get("/", (_request, response) => response.redirect("/app/"));
    app.use("/app", browserApp(browserBuild, ctx.settings.SENTRY_DSN));
  }
  app.use(() => {
    throw new ApiError(404, "not_found", "There is nothing at this address.");
  });
  app.use(errorReplies(ctx.log));
  return app;
}
