import fs from "node:fs";
import { build } from "esbuild";

export async function buildServer(folder: string): Promise<void> {
  await build({
    entryPoints: ["server/cli.ts"],
    outdir: folder,
    outExtension: { ".js": ".mjs" },
    bundle: true,
    splitting: true,
    packages: "external",
    platform: "node",
    format: "esm",
    target: "node20",
  });
  fs.cpSync("server/db/migrations", `${folder}/migrations`, { recursive: true });
}
