import { afterAll } from "vitest";
import { startSite } from "./site";

/** A site for one test file: `const site = await siteForTests();` at its top. */
export async function siteForTests(options?: Parameters<typeof startSite>[0]) {
  const site = await startSite(options);
  afterAll(site.stop);
  return site;
}
