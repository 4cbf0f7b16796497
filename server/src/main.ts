import { once } from "node:events";
import { fileURLToPath } from "node:url";
import { runProgram } from "./runProgram";
import { startServer } from "./server";
import { readSettings } from "./settings";

runProgram(async () => {
  const server = await startServer({
    settings: readSettings(process.env),
    browserBuild: fileURLToPath(new URL("../../app/dist/web", import.meta.url)),
  });
  server.ctx.log.info({ port: server.port }, "Shelfpark is listening");

  await Promise.race([once(process, "SIGINT"), once(process, "SIGTERM")]);
  await server.stop();
});
