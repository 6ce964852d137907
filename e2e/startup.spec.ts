import { prayerDays } from "@testing/factories";
import { expect, test } from "./support/test";

const BUDGET_BYTES = 450_000;

test("the countdown needs only the first download, which keeps to its budget", async ({
  page,
  backend,
  open,
}) => {
  await backend.publish.prayerDays(prayerDays("NSW"));
  // Lazy code never arrives, and the app's own waits for the timetable's request, which must start without it.
  const timetableAsked = page.waitForRequest(/\/api\/prayer-days/);
  await page.route(/\/_expo\/.*\.js$/, async (route) => {
    const url = route.request().url();
    const html = await (await fetch(backend.url)).text();
    if (!html.includes(`<script src="${new URL(url).pathname}"`)) return;
    await timetableAsked;
    await route.continue();
  });
  await open("/");
  await expect(page.getByTestId("countdown")).toContainText(/\d\d/);

  const received = await page.evaluate(() =>
    [...performance.getEntriesByType("navigation"), ...performance.getEntriesByType("resource")].map(
      (entry) => entry.toJSON(),
    ),
  );
  const bytes = received.reduce((sum, entry) => sum + entry.transferSize, 0);
  expect(bytes).toBeGreaterThan(100_000);
  expect(bytes).toBeLessThanOrEqual(BUDGET_BYTES);
  expect(received.find((entry) => entry.name.includes("prayer-days")).initiatorType).toBe("link");
});
