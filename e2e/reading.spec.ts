import type { Page } from "@playwright/test";
import { adminRoutes } from "@shared/routes/admin";
import type { Backend } from "@testing/backend";
import { magazinePdf } from "../scripts/demo/magazine";
import { PLEDGES } from "../scripts/demo/organisation";
import { illustration } from "../scripts/demo/pictures";
import { upload } from "../scripts/demo/upload";
import { button, dropCachedReplies } from "./support/media";
import { expect, expectAccessible, test } from "./support/test";

async function publishIssue(backend: Backend) {
  const jpeg = await illustration("coast");
  const stories = Array.from({ length: 11 }, (_, index) => ({
    title: `Story on sheet ${index + 2}.`,
    paragraphs: ["Words."],
    jpeg,
  }));
  return backend.publish.magazine({
    issueTitle: "Summer issue",
    coverUrl: (await upload(backend.admin, jpeg)).url,
    pdfUrl: (await upload(backend.admin, await magazinePdf("Summer", jpeg, stories))).url,
  });
}

/** The canvas holds the words that pdf.js read from the page it drew. */
async function expectPage(page: Page, number: number) {
  await expect(page.getByText(`Page ${number} of 12`, { exact: true })).toBeVisible();
  await expect(page.locator("canvas")).toContainText(`Story on sheet ${number}.`);
}

test.describe("with the app stored", () => {
  test.use({ serviceWorkers: "allow" });

  test("acceptance check 11: a magazine closed at page 7 reopens at page 7, offline too", async ({
    page,
    context,
    backend,
    server,
    open,
  }) => {
    await publishIssue(backend);
    await open("/magazines");
    await page.getByText("Summer issue").click();
    await expect(button(page, "Previous page")).toBeDisabled();
    for (let turn = 0; turn < 6; turn++) await button(page, "Next page").click();
    await expectPage(page, 7);
    await expectAccessible(page);
    await button(page, "Back").click();
    await expect(page.getByText("Up to page 7")).toBeVisible();
    await expectAccessible(page);
    await page.getByText("Summer issue").click();
    await expectPage(page, 7);

    // An offline restart, with nothing left of the cached lists.
    await page.evaluate(() => navigator.serviceWorker.ready);
    await dropCachedReplies(page);
    await context.setOffline(true);
    await server.stop();
    await page.goto("/magazines");
    await page.getByText("Summer issue").click();
    await expectPage(page, 7);
    await page.getByRole("slider", { name: "Go to page" }).press("End");
    await expectPage(page, 12);
    await expect(button(page, "Next page")).toBeDisabled();
  });
});

test("the reader recovers from each failure with Retry, and still opens where nothing can be stored", async ({
  page,
  backend,
  open,
}) => {
  const { id, pdfUrl } = await publishIssue(backend);
  // As on a page served over plain http.
  await page.addInitScript(() => Reflect.deleteProperty(window, "caches"));
  await page.route(`**${pdfUrl}`, (route) => route.fulfill({ body: "<h1>Sign in to the Wi-Fi</h1>" }));
  await open(`/magazines/${id}`, { stores: { lastPages: { [id]: 7 } } });
  await expect(page.getByText(/If this Wi-Fi has a login page/)).toBeVisible();
  await expectAccessible(page);

  for (const blocked of ["pdf.min.mjs", "pdf.worker.min.mjs"]) {
    await page.unrouteAll();
    await page.route(`**/${blocked}*`, (route) => route.abort());
    await Promise.all([
      page.waitForEvent("requestfailed", (request) => request.url().includes(blocked)),
      button(page, "Retry").click(),
    ]);
    await expect(page.getByText(/The reader could not load/)).toBeVisible();
  }

  await page.unrouteAll();
  await button(page, "Retry").click();
  await expectPage(page, 7);
  await expect(page.getByText(/can't keep the file for offline use/)).toBeVisible();
});

test("news pages on, a failed picture has Retry, and pledges are read offline at a chosen size", async ({
  page,
  context,
  backend,
  open,
}) => {
  const { url: imageUrl } = await upload(backend.admin, await illustration("camp"));
  for (let number = 1; number <= 21; number++)
    await backend.publish.news({ title: `Story ${number}`, imageUrl });
  for (const id of ["youth", "children"] as const)
    await backend.admin(adminRoutes.putPledge, { params: { id }, body: PLEDGES[id] });

  await open("/news");
  await expect(page.getByRole("button", { name: /^Story/ }).first()).toContainText("Story 21");
  await expectAccessible(page);
  await page.route("**/media/pictures/**", (route) => route.abort());
  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await page.getByText("Story 1", { exact: true }).click({ timeout: 1000 });
  }).toPass();
  await expect(page.getByText("The picture could not be loaded.")).toBeVisible();
  await page.unrouteAll();
  await button(page, "Retry").click();
  await expect(page.locator(`img[src$="${imageUrl}"]`)).toHaveJSProperty("naturalWidth", 1600);

  await page.goto("/pledges");
  await button(page, "Increase font size").click();
  await page.reload();
  await expect(page.getByText(PLEDGES.youth.englishText)).toHaveCSS("font-size", "20px");
  await expect(page.getByText(PLEDGES.youth.originalText)).toHaveCSS("direction", "rtl");
  await context.setOffline(true);
  await page.getByRole("tab", { name: "Children" }).click();
  await expect(page.getByText(PLEDGES.children.englishText)).toBeVisible();
  await expectAccessible(page);
});
