import { build } from "esbuild";
import manifest from "./package.json" with { type: "json" };

await build({
  entryPoints: ["src/main.ts", "src/services/importing/files/printWorkbook.ts"],
  entryNames: "[name]",
  outdir: process.argv[2] ?? "dist",
  bundle: true,
  // Keeps what is imported on demand out of memory until then.
  splitting: true,
  platform: "node",
  format: "esm",
  sourcemap: true,
  // The contract is TypeScript source, so it goes into the bundle.
  external: Object.keys(manifest.dependencies).filter((name) => name !== "@shelfpark/contract"),
});
