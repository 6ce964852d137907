import fs from "node:fs";
import { expo } from "../expo";
import { compress } from "./compress";
import { buildFonts } from "./fonts";
import { finishPage } from "./page";
import { copyPdfFiles } from "./pdfFiles";
import { buildServiceWorker } from "./serviceWorker";

export async function buildWeb(folder: string): Promise<void> {
  // The web app calls the server that serves it, whatever address a phone build has been given.
  expo(["export", "--platform", "web", "--output-dir", folder], { EXPO_PUBLIC_API_URL: "" });
  fs.rmSync(`${folder}/metadata.json`);
  finishPage(folder, await buildFonts(folder));
  await copyPdfFiles(folder);
  await buildServiceWorker(folder);
  await compress(folder);
}
