import fs from "node:fs";
import { collectionRoutes } from "@shared/routes/collections";
import { contentRoutes } from "@shared/routes/content";
import { memberRoutes } from "@shared/routes/member";
import { prayerDays } from "@testing/factories";
import { surfRecording } from "../scripts/demo/audio";
import { chooseFile, fill, press, rows, save } from "./support/console";
import { expect, expectAccessible, test } from "./support/test";

const LAPTOP = { width: 1280, height: 800 };

test("every list and editor is accessible", async ({ page, backend, open }) => {
  test.slow();
  const { publish } = backend;
  await Promise.all([
    publish.event(),
    publish.news(),
    publish.podcast(),
    publish.centre(),
    publish.officer(),
  ]);
  await Promise.all([publish.magazine(), publish.prayerDays(prayerDays("NSW", 5))]);
  await page.setViewportSize({ width: 320, height: 700 });
  await open("/admin", { session: backend.adminSession });
  await expect(page.getByRole("heading", { name: "Publish" })).toBeVisible();
  await expectAccessible(page);

  for (const title of [
    "Events",
    "News",
    "Magazines",
    "Podcasts",
    "Prayer days",
    "Centres",
    "Directory",
    "Pledges",
    "Contribution rates",
    "Organisation",
  ]) {
    await press(page, new RegExp(`^${title}`));
    if (title !== "Organisation") {
      await expect(rows(page).first()).toBeVisible();
      await expectAccessible(page);
      await rows(page).first().getByRole("button").first().click();
    }
    await expect(page.getByRole("button", { name: "Save", exact: true })).toBeVisible();
    await expectAccessible(page);
    await press(page, "Back");
    if (title !== "Organisation") await press(page, "Back");
  }
});

test("registrations download for Excel, and the inbox and People are accessible", async ({
  page,
  backend,
  open,
}) => {
  const { id } = await backend.publish.event({ title: "Spring camp" });
  const { api } = await backend.newMember({ displayName: "محمد عثمان" });
  await api(memberRoutes.register, { params: { id } });
  await api(memberRoutes.submitLetter, { body: { recipientType: "head", subject: "Salaam", body: "Words" } });
  await page.setViewportSize(LAPTOP);
  await open(`/admin/events/${id}/registrations`, { session: backend.adminSession });
  const downloading = page.waitForEvent("download");
  await press(page, "Export CSV");
  const download = await downloading;
  expect(download.suggestedFilename()).toBe("Registrations-Spring-camp.csv");
  expect(fs.readFileSync(await download.path(), "utf8")).toMatch(/^\uFEFFName,.*\r\nمحمد عثمان,registered,/);
  await expectAccessible(page);

  for (const path of ["/admin/letters", "/admin/people"]) {
    await page.goto(path);
    await expect(rows(page).first()).toBeVisible();
    await expectAccessible(page);
    await rows(page).first().click();
    await expect(page.getByRole("dialog")).toBeVisible();
    await expectAccessible(page);
  }
});

test("an upload shows its progress, holds back Save, and can be cancelled", async ({
  page,
  context,
  backend,
  open,
}) => {
  await open("/admin/podcasts/new", { session: backend.adminSession });
  await fill(page, { Title: "By the sea" });
  const recording = surfRecording(30);
  const network = await context.newCDPSession(page);
  const limitTo = (uploadThroughput: number) =>
    network.send("Network.emulateNetworkConditions", {
      offline: false,
      latency: 0,
      downloadThroughput: -1,
      uploadThroughput,
    });
  await network.send("Network.enable");
  await limitTo(recording.length / 60);
  await chooseFile(page, "Upload Audio", "sea.wav", recording);
  await expect(page.getByRole("progressbar")).toHaveAttribute("aria-valuenow", /^[1-9]\d?$/);
  await expect(page.getByRole("button", { name: "Waiting for the upload" })).toBeDisabled();
  await press(page, "Cancel upload");
  await expect(page.getByRole("alert")).toHaveText(/The upload was cancelled/);

  await limitTo(-1);
  await chooseFile(page, "Upload Audio", "notes.mp3", Buffer.from("Only words"));
  await expect(page.getByRole("alert")).toContainText("MP3");
  await chooseFile(page, "Upload Audio", "sea.wav", recording);
  await expect(page.getByLabel("Duration")).toHaveValue("30 s");
  await save(page, "By the sea");
  const [episode] = (await backend.guest(contentRoutes.podcasts)).items;
  expect((await (await page.request.get(episode!.audioUrl)).body()).equals(recording)).toBe(true);
});

test.describe("on a laptop in Perth", () => {
  test.use({ timezoneId: "Australia/Perth", viewport: LAPTOP });

  test("an edit that clashes keeps both admins' work, and a publishing time is this clock's", async ({
    page,
    backend,
    open,
  }) => {
    const article = await backend.publish.news({ publishedAt: "2020-06-01T00:00:00Z" });
    const params = { id: article.id };
    await open(`/admin/news/${article.id}`, { session: backend.adminSession });
    await expect(page.getByLabel("Publish at")).toHaveValue("1 Jun 2020 8:00 am");
    await fill(page, { "Publish at (optional)": "2/6/2020 9am" });
    await backend.admin(collectionRoutes.news.update, { params, body: { ...article, title: "Their title" } });
    await press(page, "Save");
    await expect(page.getByTestId("conflict")).toContainText("Title is nowTheir title");
    await expectAccessible(page);
    await press(page, "Add my changes to theirs");
    await expect(page.getByLabel("Title")).toHaveValue("Their title");
    await save(page, "Their title");
    await expectAccessible(page);
    expect((await backend.guest(contentRoutes.article, { params })).publishedAt).toBe(
      "2020-06-02T01:00:00.000Z",
    );
  });

  test("a list pages as it is scrolled", async ({ page, backend, open }) => {
    for (let number = 10; number < 55; number++) await backend.publish.centre({ name: `Centre ${number}` });
    await open("/admin/centres", { session: backend.adminSession });
    await rows(page).first().hover();
    await expect(async () => {
      await page.mouse.wheel(0, 2000);
      await expect(page.getByText("Centre 54")).toBeInViewport({ timeout: 500 });
    }).toPass();
  });
});
