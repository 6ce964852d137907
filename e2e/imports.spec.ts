import fs from "node:fs";
import type { Page } from "@playwright/test";
import { calculatedTimetable } from "@server/services/calculatedTimetable";
import { PRAYERS } from "@shared/prayers";
import { contentRoutes } from "@shared/routes/content";
import { expect, expectAccessible, test } from "./support/test";

const FIXTURES = "server/areas/imports/fixtures";

async function chooseFile(page: Page, file: string | { name: string; mimeType: string; buffer: Buffer }) {
  const chooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: "Choose a file" }).click();
  await (await chooser).setFiles(file);
}

async function pick(page: Page, picker: string, option: RegExp | string) {
  await page.getByRole("button", { name: new RegExp(`^${picker}:`) }).click();
  await page.getByRole("dialog").getByRole("radio", { name: option }).click();
}

async function download(page: Page, button: string) {
  const saved = page.waitForEvent("download");
  await page.getByRole("button", { name: button, exact: true }).click();
  return (await saved).path();
}

test.beforeEach(({ page }) => page.clock.setSystemTime("2027-02-01T00:00:00Z"));

test("a timetable file is asked about, corrected, published, exported and found unchanged", async ({
  page,
  open,
  backend,
}) => {
  const published = async () =>
    (
      await backend.guest(contentRoutes.prayerDays, {
        query: { state: "NSW", from: "2027-01-01", to: "2027-12-31" },
      })
    ).items;
  await open("/admin/import/timetable", { session: backend.adminSession });
  await chooseFile(page, "assets/icon.png");
  await expect(page.getByRole("alert")).toContainText("This is a PNG file");

  const text = fs.readFileSync(`${FIXTURES}/week-congregation.csv`, "utf8").replace("27-04-01", "27-04-31");
  await chooseFile(page, { name: "autumn.csv", mimeType: "text/csv", buffer: Buffer.from(text) });
  await expect(page.getByText("The file does not say which state it is for.")).toBeVisible();
  await pick(page, "State", /^NSW/);
  await expect(page.getByText("Row 4: There is no 31 April 2027")).toBeVisible();
  await expect(page.getByRole("button", { name: "Date order: Year, month, day" })).toBeVisible();
  await expect(page.getByTestId("import-change").first()).toContainText("4:21 pm");
  await page.clock.setSystemTime("2028-02-01T00:00:00Z");
  await page.clock.runFor("01:00");
  await expect(page.getByText(/^All of these days have passed/)).toBeVisible();
  await page.clock.setSystemTime("2027-02-01T00:00:00Z");
  await page.clock.runFor("01:00");
  await expect(page.getByText(/^All of these days have passed/)).toHaveCount(0);
  await pick(page, "Asr column", /asr_mithl_2/);
  await expect(page.getByTestId("import-change").first()).toContainText("5:11 pm");
  await expectAccessible(page);

  const publish = page.getByRole("button", { name: "Publish 6 days" });
  await expect(publish).toBeDisabled();
  await page.getByRole("switch", { name: "Leave out 1 row with problems" }).click();
  await publish.click();
  await expect(page.getByRole("dialog")).toContainText("NSW is missing 1 day: Thu 1 Apr 2027.");
  expect(await published()).toEqual([]);
  await page.getByRole("button", { name: "Publish anyway" }).click();
  await expect(page.getByText("Published 6 days. Left out 1 row.")).toBeVisible();
  expect((await published())[0]).toMatchObject({ date: "2027-03-30", fajr: "05:42", asr: "17:11" });

  await chooseFile(page, await download(page, "Export CSV"));
  await expect(page.getByText("all of this is published already")).toBeVisible();
});

test("pasted cells kept in daylight time are converted, then replaced by a calculated draft", async ({
  page,
  open,
  backend,
}) => {
  const july = calculatedTimetable("NSW", "2027-07-01", "2027-07-31", {
    method: "MuslimWorldLeague",
    adjustments: Object.fromEntries(PRAYERS.map((prayer) => [prayer, 60])),
  });
  const cells = [
    ["Day", ...PRAYERS],
    ...july.map((day, index) => [index + 1, ...PRAYERS.map((prayer) => day[prayer])]),
  ];
  await open("/admin/import/timetable", { session: backend.adminSession });
  await page.getByRole("radio", { name: "Paste cells" }).click();
  await page.getByLabel("Cells, with their headings").fill(cells.map((row) => row.join("\t")).join("\n"));
  await page.getByRole("button", { name: "Preview", exact: true }).click();
  await pick(page, "State", /^NSW/);
  await pick(page, "Month", "July");
  await pick(page, "Year", "2027");
  await expect(page.getByText("Maghrib on Thu 1 Jul 2027 goes from 17:57 to 16:57")).toBeVisible();
  await expect(page.getByRole("button", { name: "Publish 31 days" })).toBeDisabled();
  await expectAccessible(page);
  await page.getByRole("radio", { name: "Convert to the wall clock" }).click();
  await expect(page.getByTestId("import-change").first()).toContainText("4:57 pm");
  await page.getByRole("button", { name: "Publish 31 days" }).click();
  await expect(page.getByText("Published 31 days.")).toBeVisible();

  await page.getByRole("radio", { name: "Draft by calculation" }).click();
  await page.getByLabel("Maghrib minutes").fill("three");
  await page.getByRole("button", { name: "Preview the draft" }).click();
  await expect(page.getByRole("alert")).toHaveText("Enter a number");
  await page.getByLabel("Maghrib minutes").fill("+3");
  await page.getByRole("button", { name: "Preview the draft" }).click();
  await expect(page.getByText("2,889 days added")).toBeVisible();
  await expect(page.getByText("31 changed")).toBeVisible();
  await expectAccessible(page);
  await page.getByRole("button", { name: "Publish 2,920 days" }).click();
  await expect(page.getByText("Published 2,920 days.")).toBeVisible();
  const { items } = await backend.guest(contentRoutes.prayerDays, {
    query: { state: "NSW", from: "2027-07-01", to: "2027-07-01" },
  });
  expect(items).toMatchObject([{ maghrib: "17:00" }]);
});

test("centres are imported from a workbook once, however often it is chosen", async ({
  page,
  open,
  backend,
}) => {
  await backend.publish.centre({ name: "Example Mosque", fridayTime: "13:00" });
  await open("/admin/import/centres", { session: backend.adminSession });
  expect(fs.readFileSync(await download(page, "Template"), "utf8")).toMatch(/^\uFEFFName,Kind,State,/);

  await chooseFile(page, `${FIXTURES}/centres.xlsx`);
  await expect(page.getByText("2 centres added")).toBeVisible();
  await expect(page.getByTestId("import-change").first()).toContainText("1:15 pmwas 1:00 pm");
  await expectAccessible(page);

  await page.route("**/api/admin/centres", (route) => route.abort(), { times: 1 });
  await page.getByRole("button", { name: "Publish 3 centres" }).click();
  await expect(page.getByRole("alert")).toContainText("Can't reach the server");
  await page.getByRole("button", { name: "Publish 3 centres" }).click();
  await expect(page.getByText("Published 3 centres.")).toBeVisible();

  await chooseFile(page, `${FIXTURES}/centres.xlsx`);
  await expect(page.getByText("all of this is published already")).toBeVisible();
  expect((await backend.guest(contentRoutes.centres)).items).toHaveLength(3);
});
