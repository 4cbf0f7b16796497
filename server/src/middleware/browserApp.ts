import compression from "compression";
import express, { type Router } from "express";
import helmet from "helmet";

/** Serves the app's browser build. Any address that is no file is a screen, and gets the page. */
export function browserApp(folder: string): Router {
  const policy = helmet.contentSecurityPolicy({
    directives: {
      imgSrc: ["'self'", "blob:", "data:"],
      connectSrc: ["'self'", "blob:", "data:"],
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
    .use(express.static(folder))
    .get(/^[^.]*$/, (_request, response) => response.sendFile("index.html", { root: folder }));
}
