import { once } from "node:events";
import fs from "node:fs";
import type { AddressInfo } from "node:net";
import path from "node:path";
import type { Page } from "@playwright/test";
import express from "express";
import { serveWebApp } from "@server/http/webApp";
import { memberRoutes } from "@shared/routes/member";
import { STATES } from "@shared/states";
import { DAY, HOUR } from "@shared/time/wallClock";
import type { Backend } from "@testing/backend";
import { prayerDays } from "@testing/factories";
import { removeFolder, tempFolder } from "@testing/serverProcess";
import { filesIn } from "../scripts/build/files";
import { buildServiceWorker } from "../scripts/build/serviceWorker";
import { illustration } from "../scripts/demo/pictures";
import { upload } from "../scripts/demo/upload";
import { expect, test } from "./support/test";

test.use({ serviceWorkers: "allow" });

const storedKeys = (page: Page, part: string) =>
  page.evaluate((text) => Object.keys(localStorage).filter((key) => key.includes(text)), part);
const workerInControl = (page: Page) =>
  expect
    .poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state), { timeout: 60_000 })
    .toBe("activated");

async function publishAll(backend: Backend) {
  await backend.publish.prayerDays(STATES.flatMap((state) => prayerDays(state, 60)));
  const { url: imageUrl } = await upload(backend.admin, await illustration("camp"));
  const event = await backend.publish.event({ title: "Annual rally", featured: true });
  const article = await backend.publish.news({
    title: "Camp report",
    body: "It rained.",
    imageUrl,
    featured: true,
  });
  const session = await backend.newMember();
  await session.api(memberRoutes.register, { params: event });
  return { session, article };
}

async function expectWholeDashboard(page: Page) {
  await expect(page.getByTestId("next-prayer").getByTestId("countdown")).toHaveText(/^\d\d:\d\d:\d\d$/);
  await expect(page.getByTestId("upcoming-events")).toContainText(/Annual rally.*Registered/);
  await expect(page.getByTestId("featured-track")).toContainText(/Annual rally.*Camp report/);
  await expect(page.getByTestId("popular-updates")).toContainText("Camp report");
}

async function expectReadyForOffline(page: Page) {
  await expectWholeDashboard(page);
  await workerInControl(page);
  await expect.poll(() => storedKeys(page, "timetable")).toHaveLength(STATES.length);
}

test("with the network off, the app starts with everything that it showed, and 30 days of times", async ({
  page,
  context,
  open,
  backend,
}) => {
  const { session, article } = await publishAll(backend);
  await open("/", { session });
  await expectReadyForOffline(page);
  for (const kept of ["pledges", "centres"]) await expect.poll(() => storedKeys(page, kept)).not.toEqual([]);
  await page.reload();
  const thumbnail = page.getByTestId("popular-updates").locator("img");
  await thumbnail.scrollIntoViewIfNeeded();
  await expect(thumbnail).toHaveJSProperty("naturalWidth", 320);

  const browser = await context.newCDPSession(page);
  await browser.send("Network.clearBrowserCache");
  await context.setOffline(true);
  await page.clock.setSystemTime(Date.now() + 3.5 * HOUR);
  await page.reload();
  await expectWholeDashboard(page);
  await expect(page.getByText("Offline · updated 3 h ago")).toBeVisible();
  await thumbnail.scrollIntoViewIfNeeded();
  await expect(thumbnail).toHaveJSProperty("naturalWidth", 320);

  await page.goto(`/news/${article.id}`);
  await expect(page.getByText("It rained.")).toBeVisible();
  await expect(page.goto("/api/health")).rejects.toThrow();

  await page.clock.setSystemTime(Date.now() + 29 * DAY);
  await page.goto("/");
  await page.getByRole("button", { name: "NT times" }).click();
  await expect(page.getByTestId("next-prayer")).toContainText("ACST");
  await expect(page.getByTestId("upcoming-events")).toContainText("No upcoming events");

  await page.clock.setSystemTime(Date.now() + 40 * DAY);
  await expect(page.getByTestId("next-prayer")).toContainText("Times not saved on this device");
  await context.setOffline(false);
  await expect(page.getByTestId("next-prayer").getByTestId("countdown")).toBeVisible();
  await expect(page.getByText(/^Offline/)).toHaveCount(0);
});

test("a server that accepts and never answers counts as offline, until it recovers", async ({
  page,
  open,
  server,
  backend,
}) => {
  await open("/", await publishAll(backend));
  await expectReadyForOffline(page);

  // The system still accepts connections for a process that is paused.
  process.kill(server.pid, "SIGSTOP");
  await page.reload();
  await expectWholeDashboard(page);
  await expect(page.getByText(/^Offline · updated/)).toBeVisible();
  await expectWholeDashboard(page);

  process.kill(server.pid, "SIGCONT");
  await expect(page.getByText(/^Offline/)).toHaveCount(0);
});

/** Turns a built app into a later one: every script under a new name, the old ones gone, and a mark on the page. */
async function release(folder: string) {
  const renamed = (text: string) => text.replace(/-([0-9a-f]{32})\.js/g, "-ff$1.js");
  for (const file of filesIn(folder).filter((name) => /\.(js|html)$/.test(name))) {
    const text = fs.readFileSync(file, "utf8");
    fs.rmSync(file);
    fs.writeFileSync(renamed(file), renamed(text).replace("<body>", '<body data-release="2">'));
  }
  await buildServiceWorker(folder);
}

test("a new release replaces the old, while an open tab keeps its typing and its code", async ({
  page,
  context,
}) => {
  const folder = tempFolder();
  fs.cpSync("dist/web", folder, { recursive: true, filter: (file) => !/\.(br|gz)$/.test(file) });
  const site = express().use(serveWebApp(folder)).listen(0, "127.0.0.1");
  await once(site, "listening");
  try {
    await page.goto(`http://127.0.0.1:${(site.address() as AddressInfo).port}`);
    await page.getByRole("radio", { name: /^VIC/ }).click();
    await page.getByRole("button", { name: "Sign in" }).click();
    await page.getByLabel("E-mail").fill("half.typed@");
    await workerInControl(page);
    const browser = await context.newCDPSession(page);
    expect((await browser.send("Page.getAppManifest")).errors).toEqual([]);

    const oldChunk = path.relative(
      folder,
      filesIn(folder).find((file) => /Carousel-.*\.js$/.test(file))!,
    );
    await release(folder);
    await page.evaluate(async () => {
      const replaced = new Promise((resolve) =>
        navigator.serviceWorker.addEventListener("controllerchange", resolve),
      );
      await (await navigator.serviceWorker.ready).update();
      await replaced;
    });
    await workerInControl(page);
    await browser.send("Network.clearBrowserCache");
    await expect(page.getByLabel("E-mail")).toHaveValue("half.typed@");
    expect(await page.evaluate(async (file) => (await fetch(`/${file}`)).status, oldChunk)).toBe(200);

    await context.setOffline(true);
    await page.reload();
    await expect(page.locator("body")).toHaveAttribute("data-release", "2");
    await expect(page.getByLabel("E-mail")).toBeVisible();
  } finally {
    site.closeAllConnections();
    site.close();
    removeFolder(folder);
  }
});
