import type { Page } from "@playwright/test";
import { prayerDay, prayerDays } from "@testing/factories";
import { expect, expectAccessible, test } from "./support/test";

const highlighted = (page: Page) => page.locator('[data-testid="prayer-row"][aria-current="true"]');
const press = (page: Page, name: string) => page.getByRole("button", { name }).click();

for (const timezoneId of ["UTC", "Australia/Sydney", "Australia/Perth", "America/Los_Angeles"]) {
  test.describe(`on a device in ${timezoneId}`, () => {
    test.use({ timezoneId });

    test("acceptance check 6: after Isha the prayer screen highlights tomorrow's Fajr", async ({
      page,
      backend,
      open,
    }) => {
      await backend.publish.prayerDays([
        prayerDay("VIC", "2027-01-06"),
        prayerDay("VIC", "2027-01-07", { fajr: "04:13" }),
      ]);
      await page.clock.install({ time: "2027-01-06T21:30+11:00" });
      await open("/prayers", { homeState: "VIC" });
      await expect(highlighted(page)).toContainText(/Isha.*9:42 pm/);

      await page.clock.fastForward("15:00");
      await expect(highlighted(page)).toContainText(/Fajr.*4:13 am/);
      await expect(page.getByRole("heading", { name: "Tomorrow, Thu 7 Jan" })).toBeVisible();
      await page.reload();
      await expect(highlighted(page)).toContainText(/Fajr.*4:13 am/);

      await press(page, "Previous day");
      await expect(page.getByTestId("prayer-row").first()).toContainText("4:12 am");
      await expect(highlighted(page)).toHaveCount(0);
    });
  });
}

test("the arrows pass missing days and the offline window, and Friday leads to the centres", async ({
  page,
  context,
  backend,
  open,
}) => {
  await backend.publish.prayerDays([
    ...prayerDays("NSW", 2, "2027-01-07"),
    prayerDay("NSW", "2027-01-05", { asr: "16:05" }),
  ]);
  await page.clock.setFixedTime("2027-01-08T12:00+11:00");
  await open("/prayers");
  await expect(highlighted(page)).toContainText("Jumu'ah");
  await expectAccessible(page);

  await context.setOffline(true);
  await press(page, "Previous day");
  await expect(page.getByTestId("prayer-row")).toHaveCount(6);
  await press(page, "Previous day");
  await expect(page.getByText("This day is not saved on your device")).toBeVisible();
  await context.setOffline(false);
  await expect(page.getByText("Timetable not yet published")).toBeVisible();
  await press(page, "Previous day");
  await expect(page.getByText("4:05 pm")).toBeVisible();
  await press(page, "Back to today");

  await press(page, "State: NSW");
  await page.getByRole("radio", { name: /^WA/ }).click();
  await expect(page.getByText("Timetable not yet published")).toBeVisible();
  await press(page, "Back to NSW");
  await page.getByRole("link", { name: "Friday prayer times at the centres" }).click();
  await expect(page).toHaveURL(/\/centres/);
});

test("a traveller's Friday link lists the centres of the state visited, until they are back", async ({
  page,
  backend,
  open,
}) => {
  for (const state of ["NSW", "WA"] as const)
    await backend.publish.prayerDays(prayerDays(state, 2, "2027-01-07"));
  await backend.publish.centre({ name: "Home Mosque", fridayTime: "13:15" });
  await backend.publish.centre({
    name: "Away Mosque",
    fridayTime: "13:00",
    state: "WA",
    lat: -31.95,
    lng: 115.86,
  });
  await page.clock.setFixedTime("2027-01-08T12:00+11:00");
  await open("/prayers", { stores: { settings: { homeState: "NSW", visitingState: "WA" } } });
  const fridayLink = page.getByRole("link", { name: "Friday prayer times at the centres" });
  await fridayLink.click();
  await expect(page.getByTestId("centre-row")).toHaveText([/Away Mosque/]);

  await page.getByRole("tab", { name: "Prayers" }).click();
  await press(page, "Back to NSW");
  await fridayLink.click();
  await expect(page.getByTestId("centre-row")).toHaveText([/Home Mosque/]);
});

test("in a browser a reminder fires while the app is open, but not one slept through", async ({
  page,
  backend,
  open,
}) => {
  await backend.publish.prayerDays(prayerDays("NSW", 30, "2027-01-06"));
  await page.clock.install({ time: "2027-01-06T12:50+11:00" });
  await open("/prayers");
  await expect(page.getByText(/only while the app is open/)).toBeVisible();
  for (const name of ["Dhuhr reminder", "Asr reminder", "Isha reminder"])
    await page.getByRole("switch", { name }).click();

  // Tried again if the reminders had not started yet: they load after the first screen.
  await expect(async () => {
    await page.clock.setSystemTime("2027-01-06T13:01+11:00");
    await page.getByRole("switch", { name: "Fajr reminder" }).click();
    await page.clock.fastForward("01:01");
    await expect(page.getByRole("alert")).toContainText("It is time for Dhuhr: 1:02 pm AEDT in NSW.", {
      timeout: 1000,
    });
  }).toPass();
  await press(page, "Dismiss");

  await page.clock.fastForward("05:00:00");
  await expect(highlighted(page)).toContainText("Maghrib");
  await expect(page.getByRole("alert")).toHaveCount(0);
  await page.clock.fastForward("03:41:00");
  await expect(page.getByRole("alert")).toContainText("It is time for Isha");
});
