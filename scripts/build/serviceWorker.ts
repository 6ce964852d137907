import { build } from "esbuild";
import { getManifest } from "workbox-build";

/** Writes sw.js, which lists the files now in the folder. */
export async function buildServiceWorker(folder: string): Promise<void> {
  const { manifestEntries, warnings } = await getManifest({
    globDirectory: folder,
    globPatterns: ["**/*"],
    // Few PDFs need the fonts and decoders beside pdf.js, and hls.js is of no use offline.
    globIgnores: ["**/*.{br,gz,map}", "sw.js", "pdfjs/*/!(*.mjs)", "pdfjs/*/*/*", "**/hls-*.js"],
    dontCacheBustURLsMatching: /[-.][0-9a-f]{16,}\./,
    maximumFileSizeToCacheInBytes: 8 * 1024 * 1024,
  });
  // A file left out would be found missing only by a member who is offline.
  if (warnings.length > 0) throw new Error(warnings.join("\n"));
  await build({
    entryPoints: ["scripts/build/offlineWorker.ts"],
    outfile: `${folder}/sw.js`,
    bundle: true,
    minify: true,
    target: "es2020",
    define: { RELEASE_FILES: JSON.stringify(manifestEntries), "process.env.NODE_ENV": '"production"' },
  });
}
