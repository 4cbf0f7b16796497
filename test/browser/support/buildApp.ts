import { execFileSync } from "node:child_process";
import { availableParallelism } from "node:os";
import { fileURLToPath } from "node:url";

const devProject = fileURLToPath(new URL("../../../dev", import.meta.url));

export const browserBuild = `${devProject}/dist/web`;

/** The production browser build of the dev entry point, which hands in the stand-ins. */
export default function buildApp() {
  const command = [
    "../app/expoOffline.cjs",
    "export",
    "--platform",
    "web",
    "--output-dir",
    browserBuild,
    // Metro would leave one of two cores idle.
    `--max-workers=${availableParallelism()}`,
  ];
  execFileSync(process.execPath, command, {
    cwd: devProject,
    stdio: ["ignore", "ignore", "inherit"],
  });
}
