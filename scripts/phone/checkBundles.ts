import assert from "node:assert/strict";
import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import { filesIn } from "../build/files";
import { expo } from "../expo";

// Exports both phones' release bundles, which catches imports that only the web accepts, and checks their size.
const BUDGET_BYTES = 8_000_000;
const API_URL = "https://app.example.org";

// Hermes's compiler is not published for Linux on Arm.
const bytecode = !(process.platform === "linux" && process.arch === "arm64");
const folder = fs.mkdtempSync(path.join(os.tmpdir(), "youth-companion-bundle-"));

function exportBundle(platform: string, apiUrl: string): string[] {
  expo(["export", "--platform", platform, "--output-dir", folder, ...(bytecode ? [] : ["--no-bytecode"])], {
    EXPO_PUBLIC_API_URL: apiUrl,
  });
  return filesIn(folder);
}

/** Fonts are linked into the native project, so the export does not hold them. */
function linkedFonts(): string[] {
  return [...new Set(expo(["config", "--json"]).match(/\.\/node_modules\/[^"]+\.ttf/g))];
}

try {
  for (const platform of ["android", "ios"]) {
    const files = exportBundle(platform, API_URL);
    const bundle = files.find((file) => file.endsWith(bytecode ? ".hbc" : ".js"));
    assert(
      bundle && fs.readFileSync(bundle).includes(API_URL),
      `The ${platform} bundle does not hold the API's address`,
    );
    const bytes = [...files, ...linkedFonts()].reduce((sum, file) => sum + fs.statSync(file).size, 0);
    console.log(`${platform}: bundle, assets and fonts come to ${(bytes / 1e6).toFixed(2)} MB`);
    assert(bytes <= BUDGET_BYTES, `That is over the budget of ${BUDGET_BYTES / 1e6} MB`);
  }
  assert.throws(
    () => exportBundle("android", "http://app.example.org"),
    /A release build needs EXPO_PUBLIC_API_URL/,
  );
  console.log("A release without an https address is refused");
} finally {
  fs.rmSync(folder, { recursive: true, force: true });
}
