import express, { type Router } from "express";
import type { Settings } from "../settings";

/** The files by which this host lets the phone apps open its links, for under /.well-known/. */
export function appLinks({ APPLE_APP_ID, ANDROID_PACKAGE, ANDROID_CERT_SHA256 }: Settings): Router {
  const router = express.Router();
  const serve = (path: string, file: object): Router =>
    router.get(path, (_request, response) => response.json(file));

  if (APPLE_APP_ID) {
    serve("/apple-app-site-association", {
      applinks: { details: [{ appIDs: [APPLE_APP_ID], components: [{ "/": "/app/*" }] }] },
    });
  }
  if (ANDROID_PACKAGE) {
    serve("/assetlinks.json", [
      {
        relation: ["delegate_permission/common.handle_all_urls"],
        target: {
          namespace: "android_app",
          package_name: ANDROID_PACKAGE,
          sha256_cert_fingerprints: ANDROID_CERT_SHA256,
        },
      },
    ]);
  }
  return router;
}
