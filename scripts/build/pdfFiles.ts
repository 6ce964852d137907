import fs from "node:fs/promises";
import path from "node:path";
import { version } from "pdfjs-dist/package.json";

/** The legacy build is the one that also runs in browsers a few years old. */
const NEEDED = [
  "legacy/build/pdf.min.mjs",
  "legacy/build/pdf.worker.min.mjs",
  "cmaps",
  "iccs",
  "standard_fonts",
  "wasm",
  "LICENSE",
];

/** What the web's magazine reader fetches, in a folder named by version so that no cached file is ever stale. */
export async function copyPdfFiles(folder: string): Promise<void> {
  for (const name of NEEDED) {
    const target = path.join(folder, "pdfjs", version, path.basename(name));
    await fs.cp(path.join("node_modules/pdfjs-dist", name), target, { recursive: true });
  }
}
