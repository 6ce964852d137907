// Installs the package in an empty folder, as a volunteer would, and uses it. From `npm pack`'s tarball, or from
// the source named as the argument, such as git+file:///path/to/clone.
import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import fs from "node:fs";
import path from "node:path";
import { contentRoutes } from "@shared/routes/content";
import { routeTable } from "@shared/routes/table";
import { connect } from "@testing/backend";
import { upload } from "@testing/sampleCalls";
import { removeFolder, runCommand, spawnServer, tempFolder } from "@testing/serverProcess";
import { ADMIN, TEST_SETTINGS } from "@testing/settings";

function npm(cwd: string, ...args: string[]): void {
  // Without what `npm run` exports, which describes this checkout and not the empty folder.
  const env = Object.entries(process.env).filter(
    ([name]) => !/^npm_(package|lifecycle|config_local_prefix)/.test(name),
  );
  execFileSync("npm", args, { cwd, stdio: "inherit", env: Object.fromEntries(env) as NodeJS.ProcessEnv });
}

function pack(folder: string): string {
  npm(".", "pack", "--silent", "--pack-destination", folder);
  return path.join(folder, fs.readdirSync(folder).find((name) => name.endsWith(".tgz")) ?? "");
}

async function checkWebApp(url: string): Promise<void> {
  const page = await (await fetch(`${url}/centres`)).text();
  const scripts = [...page.matchAll(/<script[^>]* src="([^"]+)"/g)].map(([, source]) => source);
  assert.ok(scripts.length > 0, "The web app's page names no script");
  for (const source of scripts)
    assert.match((await fetch(url + source)).headers.get("content-type") ?? "", /javascript/, source);
}

/** Every chunk, since a package that is missing from `dependencies` fails only when its chunk is first used. */
function checkImports(folder: string): void {
  const built = path.join(folder, "node_modules/youth-companion/dist/server");
  const chunks = fs.readdirSync(built).filter((name) => name.endsWith(".mjs") && name !== "cli.mjs");
  const imports = chunks.map((name) => `await import("./${name}");`).join("");
  execFileSync(process.execPath, ["--input-type=module", "-e", imports], { cwd: built, stdio: "inherit" });
}

async function check(folder: string, source: string): Promise<void> {
  fs.writeFileSync(path.join(folder, "package.json"), "{}");
  npm(folder, "install", "--no-audit", "--no-fund", source);
  checkImports(folder);

  const installed = { cli: path.join(folder, "node_modules/.bin/youth-companion"), cwd: folder };
  const server = await spawnServer(TEST_SETTINGS, installed);
  try {
    const backend = await connect(server.url);
    const { url } = await upload(backend.admin);
    const article = await backend.publish.news({ imageUrl: url });
    assert.deepEqual((await backend.guest(contentRoutes.dashboard)).popular, [article]);
    assert.equal((await fetch(server.url + url)).status, 200);
    const { paths } = await backend.guest(contentRoutes.openApi);
    assert.equal(Object.values(paths as object).flatMap(Object.keys).length, routeTable.length);
    await checkWebApp(server.url);
    await runCommand(["backup", "saved.tar"], {}, installed);
    await runCommand(["reset-password", ADMIN.email], {}, installed);
    await runCommand(["restore", "saved.tar"], { DATA_DIR: "copy" }, installed);
  } finally {
    assert.equal(await server.stop("SIGTERM"), 0, server.output());
  }
}

async function main(source?: string): Promise<void> {
  const folder = tempFolder();
  try {
    await check(folder, source ?? pack(folder));
    console.log(`Installed from ${source ?? "the tarball"}, the API, the web app and the commands work.`);
  } finally {
    removeFolder(folder);
  }
}

void main(process.argv[2]);
