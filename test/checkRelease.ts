// Builds what is shipped, and checks what only the built files can show. It takes minutes, so it
// is no part of `npm test`.
import assert from "node:assert/strict";
import { execFileSync, spawnSync } from "node:child_process";
import { readdirSync, readFileSync } from "node:fs";
import { signUp } from "./support/collectors";
import { startServerProcess } from "./support/serverProcess";
import { prepareSurroundings } from "./support/site";

const bundles = "app/dist/all";
execFileSync(
  process.execPath,
  ["expoOffline.cjs", "export", "--output-dir", "dist/all", "--source-maps", "--no-bytecode"],
  { cwd: "app", stdio: "inherit" },
);

const maps = readdirSync(bundles, { recursive: true, encoding: "utf8" }).filter((file) =>
  file.endsWith(".js.map"),
);
for (const platform of ["ios", "android", "web"]) {
  const sources = maps
    .filter((file) => file.includes(`/${platform}/`))
    .flatMap((file) => JSON.parse(readFileSync(`${bundles}/${file}`, "utf8")).sources);
  assert.ok(sources.includes("/app/App.tsx"), `The ${platform} bundle holds the app`);
  assert.deepEqual(
    sources.filter((source) => /^\/(dev|test|bench|server)\//.test(source)),
    [],
  );
  console.log(`None of the ${sources.length} modules for ${platform} is from dev/.`);
}

execFileSync("npm", ["run", "build"], { stdio: "inherit" });
const surroundings = await prepareSurroundings();
try {
  const withoutSecret = spawnSync("npm", ["start"], {
    env: { ...process.env, ...surroundings.env, AUTH_SECRET: "" },
    encoding: "utf8",
  });
  assert.equal(withoutSecret.status, 1);
  assert.match(withoutSecret.stderr, /AUTH_SECRET must be/);

  const server = await startServerProcess(surroundings.env, [], "server/dist");
  const collector = await signUp(surroundings);
  const { photos } = await collector.addCar();
  assert.equal((await fetch(photos[0].thumbUrl)).status, 200);
  assert.match(await (await fetch(server.url)).text(), /<title>Shelfpark<\/title>/);
  const headers = { authorization: `Bearer ${collector.accessToken}` };
  assert.match(await (await fetch(`${server.url}/export?format=pdf`, { headers })).text(), /^%PDF/);
  assert.equal(await server.stop(), 0);
  console.log("The built server needs its secret, serves the app and stops cleanly.");
} finally {
  await surroundings.remove();
}
