import type { Page, Route } from "@playwright/test";
import { prayerDays } from "@testing/factories";
import { expect, test } from "./support/test";

const BUDGET_BYTES = { splashBodies: 50_000, dashboard: 450_000 };
const APP_CODE = /\/_expo\/.*\/index-\w+\.js$/;

const onSplash = (page: Page) => page.locator("#splash").getByTestId("countdown");
const onDashboard = (page: Page) => page.getByTestId("next-prayer").getByTestId("countdown");

/** Opens the app again with the app's code held back. Returns what lets it through. */
async function launchSlowly(page: Page, path = page.url()) {
  let release = () => {};
  const released = new Promise<void>((resolve) => (release = resolve));
  await page.route(APP_CODE, (route) => released.then(() => route.continue()), { times: 1 });
  await page.goto(path, { waitUntil: "commit" });
  await page.waitForFunction(() => document.readyState === "interactive");
  return release;
}

const received = (page: Page) =>
  page.evaluate(() =>
    [...performance.getEntriesByType("navigation"), ...performance.getEntriesByType("resource")].map(
      (entry) => entry.toJSON(),
    ),
  );
const bytesIn = (entries: Record<string, number>[], size = "transferSize") =>
  entries.reduce((sum, entry) => sum + entry[size], 0);

const storedTimetable = (page: Page) =>
  page.evaluate(() => localStorage.getItem('cache:1:["kept","timetable","NSW"]'));

const forgetReplies = (page: Page) =>
  page.addInitScript(() => {
    for (const key of Object.keys(localStorage)) if (key.startsWith("cache:")) localStorage.removeItem(key);
  });

test("a first visit counts down before the app's code has come, and both keep to their budgets", async ({
  page,
  backend,
  open,
}) => {
  await backend.publish.prayerDays(prayerDays("NSW"));
  await page.route(/\/_expo\/.*\/(?!index-|__expo)[^/]*\.js$/, () => {});
  await open("/");
  await forgetReplies(page);
  const release = await launchSlowly(page);
  await expect(onSplash(page)).toHaveText(/^\d\d:\d\d:\d\d$/);
  await expect(onSplash(page)).not.toHaveText((await onSplash(page).textContent())!);
  expect(bytesIn(await received(page), "encodedBodySize")).toBeLessThanOrEqual(BUDGET_BYTES.splashBodies);

  // From here the timetable cannot be fetched, and no lazy code ever arrives.
  await page.route(/\/api\/prayer-days/, () => {});
  await page.evaluate(() => {
    const counts = new Set<number>();
    new MutationObserver(() =>
      counts.add(document.querySelectorAll("[data-testid=countdown]").length),
    ).observe(document.body, { childList: true, subtree: true });
    Object.assign(window, { counts });
  });
  release();
  await expect(onDashboard(page)).toBeVisible();
  await expect(page.getByTestId("popular-updates")).toContainText("No updates yet");
  expect(await page.evaluate("[...counts]")).toEqual([1]);

  const entries = await received(page);
  expect(bytesIn(entries)).toBeGreaterThan(100_000);
  expect(bytesIn(entries)).toBeLessThanOrEqual(BUDGET_BYTES.dashboard);
  const askers = entries.filter(({ name }) => /\/api\/(dashboard|organisation)$/.test(name));
  expect(askers.slice(0, 2).map(({ initiatorType }) => initiatorType)).toEqual(["link", "link"]);
});

test("the splash reads as the dashboard does, in the same place and colours, with no reception", async ({
  page,
  backend,
  open,
}) => {
  await backend.publish.prayerDays(prayerDays("NSW", 5, "2027-09-30"));
  await page.clock.setFixedTime("2027-10-01T12:00:00+10:00");
  const look = async (within: string) => {
    await page.evaluate("document.fonts.ready");
    const parts = ["Next prayer · NSW", "1:02 pm AEST", "02", "sec"].map((text) =>
      page
        .locator(within)
        .getByText(text, { exact: true })
        .evaluate((node) => {
          const words = new Range();
          words.selectNodeContents(node);
          const { x, y, width } = words.getBoundingClientRect();
          const { color, fontSize, fontWeight } = getComputedStyle(node);
          return { x, y, width, color, fontSize, fontWeight };
        }),
    );
    return Promise.all(parts);
  };
  for (const [width, appearance, homeState = "NSW"] of [
    [320, "light"],
    [360, "dark"],
    [390, "auto"],
    [390, "light", "VIC"],
    [1280, "dark"],
  ] as const) {
    await page.setViewportSize({ width, height: 700 });
    const visitingState = homeState === "NSW" ? null : "NSW";
    await open("/", { stores: { settings: { homeState, visitingState, appearance } } });
    await expect(onDashboard(page)).toBeVisible();
    const dashboard = await look("[data-testid=next-prayer]");

    await page.route(/\/api\/prayer-days/, () => {}, { times: 1 });
    const release = await launchSlowly(page);
    await expect(page.locator("#splash")).toContainText("Dhuhr Jumu'ah1:02 pm AEST01:02:00");
    const near = (value: number) => expect.closeTo(value, -0.4);
    expect(await look("#splash")).toEqual(
      dashboard.map((part) => ({ ...part, x: near(part.x), y: near(part.y), width: near(part.width) })),
    );
    release();
    await expect(onDashboard(page)).toBeVisible();
  }
});

test("the splash follows a traveller, moves on at a prayer's time, and never guesses", async ({
  page,
  backend,
  open,
}) => {
  await backend.publish.prayerDays(prayerDays("WA", 2, "2027-03-01"));
  const setTime = (time: string) => page.clock.setFixedTime(`2027-03-${time}+08:00`);
  await setTime("01T21:41:59");
  await open("/", { stores: { settings: { homeState: "NSW", visitingState: "WA" } } });
  const release = await launchSlowly(page);
  const splash = page.locator("#splash");
  await expect(splash).toContainText("Next prayer · WAIsha Night9:42 pm AWST00:00:01");
  await setTime("01T21:42:00");
  await expect(splash).toContainText("Fajr Tomorrow4:12 am AWST06:30:00");
  await expect(splash.getByRole("timer")).toHaveAccessibleName("6 hours 30 minutes to go");
  await setTime("02T21:42:00");
  await expect(onSplash(page)).toHaveCount(0);
  await expect(splash.getByRole("img", { name: "Loading Youth Companion" })).toBeVisible();
  release();
  await expect(page.getByTestId("next-prayer")).toContainText("Timetable not yet published");
});

test("the splash replaces a timetable that has run out, and stores nothing that is not one", async ({
  page,
  backend,
  open,
}) => {
  await backend.publish.prayerDays(prayerDays("NSW", 90, "2027-03-01"));
  await page.clock.setFixedTime("2027-03-01T12:00:00+11:00");
  await open("/");
  await expect(onDashboard(page)).toBeVisible();
  const march = await storedTimetable(page);
  expect(march).toContain("2027-03-31");

  for (const foreign of [{ body: "<h1>Log in to the Wi-Fi</h1>" }, { json: { captive: true } }]) {
    await page.route(/\/api\/prayer-days/, (route) => route.fulfill(foreign));
    await page.clock.setFixedTime("2027-05-05T12:00:00+10:00");
    await page.reload();
    await expect(page.getByTestId("next-prayer")).toContainText("Times not saved on this device");
    expect(await storedTimetable(page)).toBe(march);
  }
  await page.goto("/api/health");
  await page.unrouteAll();
  await launchSlowly(page, "/");
  await expect(onSplash(page)).toHaveText("01:02:00");
});

test("a link to another screen shows no countdown on the way", async ({ page, backend, open }) => {
  await backend.publish.prayerDays(prayerDays("NSW"));
  await open("/");
  await expect(onDashboard(page)).toBeVisible();
  await page.getByRole("tab", { name: "Events" }).click();
  await expect(page).toHaveURL("/events");
  const release = await launchSlowly(page);
  await expect(page.getByRole("img", { name: "Loading Youth Companion" })).toBeVisible();
  await expect(onSplash(page)).toHaveCount(0);
  release();
  await expect(page.getByText("No upcoming events")).toBeVisible();
});

test("a reply that comes after the app has started does not replace the app's own", async ({
  page,
  backend,
  open,
}) => {
  await backend.publish.prayerDays(prayerDays("NSW"));
  let held: Route | undefined;
  await page.route(/\/api\/prayer-days/, (route) => void (held = route), { times: 1 });
  await open("/");
  await expect(onDashboard(page)).toBeVisible();
  const current = await storedTimetable(page);
  await held!.fulfill({ json: JSON.parse(current!.replaceAll("04:12", "03:33")).data });
  await (await held!.request().response())!.finished();
  await expect(onDashboard(page)).not.toHaveText((await onDashboard(page).textContent())!);
  expect(await storedTimetable(page)).not.toContain("03:33");
});

test("if the app's code does not come, the countdown stays, with Retry", async ({
  page,
  context,
  backend,
  open,
}) => {
  await backend.publish.prayerDays(prayerDays("NSW"));
  const retry = page.getByRole("button", { name: "Retry" });
  const networkReturns = () => context.setOffline(true).then(() => context.setOffline(false));
  for (const recover of [() => retry.click(), networkReturns]) {
    await page.route(APP_CODE, (route) => route.abort(), { times: 1 });
    await open("/");
    await expect(page.getByRole("alert")).toContainText("The app could not finish loading.");
    await expect(onSplash(page)).toBeVisible();
    await recover();
    await expect(onDashboard(page)).toBeVisible();
  }
});
