import type { Page } from "@playwright/test";
import { adminRoutes } from "@shared/routes/admin";
import { installSampleStream } from "../scripts/demo/sampleStream";
import { expect, expectAccessible, test } from "./support/test";

const unavailable = (page: Page) => page.getByText("Broadcast unavailable");
const retry = (page: Page) => page.getByRole("button", { name: "Retry" }).click();

async function expectPlaying(page: Page) {
  await expect
    .poll(() => page.locator("video").evaluate((video: HTMLVideoElement) => video.currentTime))
    .toBeGreaterThan(0.5);
  await expect(page.locator("video")).toHaveJSProperty("videoWidth", 640);
}

test("acceptance check 10: an unreachable stream shows Broadcast unavailable with Retry", async ({
  page,
  backend,
  server,
  open,
}) => {
  await open("/live");
  await expect(unavailable(page)).toBeVisible();
  await expect(page.getByText("No live stream has been set up yet.")).toBeVisible();

  // The stream's files are not there yet.
  await backend.admin(adminRoutes.putOrganisation, { body: { streamUrl: "/media/stream/sample.m3u8" } });
  await retry(page);
  await expect(page.getByText(/It may be off air/)).toBeVisible();
  await expect(unavailable(page)).toBeVisible();
  await expectAccessible(page);

  installSampleStream(server.dataDir);
  await retry(page);
  await expectPlaying(page);
  expect((await page.locator("video").boundingBox())?.width).toBe(page.viewportSize()?.width);
  await expectAccessible(page);

  // A server that takes the request and never answers.
  await page.clock.install();
  await page.route("**/media/stream/*", () => undefined);
  await page.getByRole("button", { name: "Reload" }).click();
  await expect(page.locator("video")).toHaveJSProperty("readyState", 0);
  await page.clock.fastForward(16_000);
  await expect(unavailable(page)).toBeVisible();
});

test("a browser without HLS of its own plays the stream through hls.js", async ({
  page,
  backend,
  server,
  open,
}) => {
  await page.addInitScript(() => (HTMLMediaElement.prototype.canPlayType = () => ""));
  await backend.admin(adminRoutes.putOrganisation, { body: { streamUrl: "/media/stream/sample.m3u8" } });
  await open("/live");
  await expect(unavailable(page)).toBeVisible();
  installSampleStream(server.dataDir);
  await retry(page);
  await expectPlaying(page);
  await expect(page.locator("video")).toHaveAttribute("src", /^blob:/);
});
