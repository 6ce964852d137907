import { createHash } from "node:crypto";
import fs from "node:fs";
import { sourceFiles } from "./files";

const COMMON = ["shared", "scripts/build", "package.json", "package-lock.json"];

const TARGETS = {
  server: { sources: ["server"], build: async () => (await import("./server")).buildServer("dist/server") },
  web: {
    sources: ["client", "assets", "public", "app.config.ts", "babel.config.js", "metro.config.js"],
    build: async () => (await import("./web")).buildWeb("dist/web"),
  },
};

function fingerprint(sources: string[]): string {
  const hash = createHash("sha256");
  for (const file of sourceFiles(...COMMON, ...sources)) hash.update(file).update(fs.readFileSync(file));
  return hash.digest("hex");
}

/** Builds the named targets, or all, skipping any whose sources have not changed. */
async function main(names: string[]): Promise<void> {
  for (const [name, { sources, build }] of Object.entries(TARGETS)) {
    if (names.length > 0 && !names.includes(name)) continue;
    const stamp = `dist/${name}.stamp`;
    const current = fingerprint(sources);
    if (fs.existsSync(`dist/${name}`) && fs.existsSync(stamp) && fs.readFileSync(stamp, "utf8") === current)
      continue;
    console.error(`Building the ${name === "web" ? "web app" : name}…`);
    for (const old of [stamp, `dist/${name}`]) fs.rmSync(old, { recursive: true, force: true });
    await build();
    fs.writeFileSync(stamp, current);
  }
}

void main(process.argv.slice(2));
