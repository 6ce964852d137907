import http from "node:http";
import type { AddressInfo } from "node:net";
import type { Page } from "@playwright/test";
import type { Backend } from "@testing/backend";
import { surfRecording } from "../scripts/demo/audio";
import { upload } from "../scripts/demo/upload";
import { button, dropCachedReplies } from "./support/media";
import { expect, expectAccessible, test } from "./support/test";

const RECORDING = surfRecording(120);
const position = async (page: Page) => Number(await page.getByRole("slider", { name: "Seek" }).inputValue());

async function publish(backend: Backend, title: string) {
  const { url, durationSec } = await upload(backend.admin, RECORDING);
  return backend.publish.podcast({ title, description: "Surf and birds.", audioUrl: url, durationSec });
}

/** The position moves only when the browser really decodes and plays the file. */
async function expectPlaying(page: Page) {
  const from = await position(page);
  await expect.poll(() => position(page)).toBeGreaterThan(from + 1);
}

test.describe("with the app stored", () => {
  test.use({ serviceWorkers: "allow" });

  test("acceptance check 9: a downloaded episode plays in airplane mode", async ({
    page,
    context,
    backend,
    server,
    open,
  }) => {
    await publish(backend, "Left online");
    await publish(backend, "For the road");
    await open("/podcasts");
    await button(page, "Download For the road").click();
    await expect(page.getByText("Downloaded")).toBeVisible();
    await expectAccessible(page);
    await page.evaluate(() => navigator.serviceWorker.ready);

    await context.setOffline(true);
    await server.stop();
    await page.getByText("Left online").click();
    await button(page, "Play").click();
    await expect(page.getByText("You're offline, and this episode has not been downloaded.")).toBeVisible();
    await button(page, "Back").click();
    await page.getByText("For the road").click();
    await button(page, "Play").click();
    await expectPlaying(page);

    // A restart, with nothing left of the cached lists.
    await dropCachedReplies(page);
    await page.goto("/podcasts");
    await page.getByText("For the road").click();
    await button(page, "Play").click();
    await expectPlaying(page);

    await button(page, "Remove download of For the road").click();
    await button(page, "Remove").click();
    await expect
      .poll(() => page.evaluate(async () => (await (await caches.open("saved-media")).keys()).length))
      .toBe(0);
  });
});

test("the player seeks, skips, changes speed, plays on across screens and remembers its place", async ({
  page,
  backend,
  open,
}) => {
  const { id } = await publish(backend, "Long talk");
  await page.addInitScript(() => {
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function () {
      Object.assign(window, { lastPlayed: this });
      return play.call(this);
    };
  });
  const heard = (property: string) => page.evaluate(`lastPlayed.${property}`);
  await open(`/podcasts/${id}`);
  await button(page, "Play").click();
  await expectPlaying(page);
  await button(page, "Pause").click();
  await page.getByRole("slider", { name: "Seek" }).fill("20");
  await button(page, "Skip forward 15 seconds").dblclick();
  await button(page, "Skip back 15 seconds").click();
  await page.getByRole("radio", { name: "1.25x" }).click();
  expect([await heard("currentTime"), await heard("playbackRate")]).toEqual([35, 1.25]);
  await expectAccessible(page);

  await page.reload();
  await expect(page.getByText("0:35")).toBeVisible();
  await button(page, "Play").click();
  await expectPlaying(page);
  expect(await heard("currentTime")).toBeGreaterThan(35);
  expect(await heard("playbackRate")).toBe(1.25);

  await button(page, "Back").click();
  await expect(page.getByText("Now playing")).toBeVisible();
  expect(await heard("paused")).toBe(false);
  await button(page, "Pause").click();
  expect(await heard("paused")).toBe(true);
  await expectAccessible(page);

  await page.getByText("Long talk").click();
  await page.getByRole("slider", { name: "Seek" }).fill("119");
  await button(page, "Play").click();
  await expect(page.getByText("0:00")).toBeVisible();
  await expect(button(page, "Play")).toBeVisible();
});

test("a login page or a cut-off file is not marked downloaded, and Retry recovers", async ({
  page,
  backend,
  open,
}) => {
  const { id, audioUrl } = await publish(backend, "Poor Wi-Fi");
  const retry = button(page, "Retry download of Poor Wi-Fi");
  await open(`/podcasts/${id}`);

  await page.route(`**${audioUrl}`, (route) =>
    route.fulfill({ contentType: "text/html", body: "<h1>Sign in to the Wi-Fi</h1>" }),
  );
  await button(page, "Play").click();
  await expect(page.getByText("The audio could not be loaded.")).toBeVisible();
  await button(page, "Download Poor Wi-Fi").click();
  await expect(page.getByText(/If this Wi-Fi has a login page/)).toBeVisible();
  await expectAccessible(page);

  // Sends 30%, and then nothing until the test cuts it off.
  const weak = http.createServer((_, response) => {
    response.writeHead(200, { "Content-Length": RECORDING.length, "Access-Control-Allow-Origin": "*" });
    response.write(RECORDING.subarray(0, Math.ceil(RECORDING.length * 0.3)));
  });
  await new Promise<void>((resolve) => weak.listen(0, "127.0.0.1", resolve));
  await page.route(`**${audioUrl}`, (route) =>
    route.continue({ url: `http://127.0.0.1:${(weak.address() as AddressInfo).port}/` }),
  );
  await retry.click();
  await expect(page.getByText("Downloading… 30%")).toBeVisible();
  await button(page, "Cancel download of Poor Wi-Fi").click();
  await button(page, "Download Poor Wi-Fi").click();
  await expect(page.getByText("Downloading… 30%")).toBeVisible();
  weak.close().closeAllConnections();
  await expect(page.getByText(/The download did not finish/)).toBeVisible();
  await expect(page.getByText("Downloaded")).toBeHidden();

  await page.unrouteAll();
  await retry.click();
  await expect(page.getByText("Downloaded")).toBeVisible();
  await button(page, "Retry").click();
  await expectPlaying(page);
});
