import fs from "node:fs";
import path from "node:path";
import { chromium, type Page } from "@playwright/test";
import sharp from "sharp";
import { readConfig } from "@server/config";
import { serve } from "@server/serve";
import { connect } from "@testing/backend";
import { removeFolder, tempFolder } from "@testing/serverProcess";
import { TEST_SETTINGS } from "@testing/settings";
import { findBrowser } from "./browser.mjs";
import { fillDemo } from "./demo/fill";
import { memberBrowser } from "./memberBrowser";

// Makes the README's pictures from the demo's content.
const FOLDER = "docs/screenshots";
const MERRYLANDS = { latitude: -33.8363, longitude: 150.9893 };

async function save(page: Page, name: string): Promise<void> {
  await page.waitForLoadState("networkidle");
  await page.waitForTimeout(1000);
  await sharp(await page.screenshot())
    .webp({ quality: 85 })
    .toFile(`${FOLDER}/${name}.webp`);
}

async function main(): Promise<void> {
  const dataDir = tempFolder();
  const server = await serve(readConfig({ ...TEST_SETTINGS, DATA_DIR: dataDir }), path.resolve("dist/web"));
  const browser = await chromium.launch({ executablePath: findBrowser() });
  try {
    const { session } = await fillDemo({ ...server, dataDir, admin: (await connect(server.url)).admin });
    const options = { deviceScaleFactor: 2, geolocation: MERRYLANDS, permissions: ["geolocation"] };
    const page = await (await memberBrowser(browser, server.url, session, options)).newPage();
    fs.mkdirSync(FOLDER, { recursive: true });

    await page.goto("/");
    await save(page, "dashboard");
    await page.emulateMedia({ colorScheme: "dark" });
    await page.getByTestId("featured").evaluate((section) => section.scrollIntoView());
    await save(page, "featured-dark");
    await page.emulateMedia({ colorScheme: "light" });
    await page.getByRole("tab", { name: "Centres" }).click();
    await save(page, "finder");
    await page.getByRole("button", { name: "Nearest" }).click();
    await save(page, "centre");
  } finally {
    await browser.close();
    await server.close();
    removeFolder(dataDir);
  }
}

void main();
