import type { Locator, Page } from "@playwright/test";
import { collectionRoutes } from "@shared/routes/collections";
import { contentRoutes } from "@shared/routes/content";
import { memberRoutes } from "@shared/routes/member";
import { DAY, HOUR } from "@shared/time/wallClock";
import { fromNow, prayerDays } from "@testing/factories";
import { expect, expectAccessible, test } from "./support/test";

const button = (within: Page | Locator, name: string | RegExp) => within.getByRole("button", { name });
const inDays = (days: number) => ({ startsAt: fromNow(days * DAY), endsAt: fromNow(days * DAY + HOUR) });

test("acceptance check 12: a new install is empty until an admin publishes, and then a guest sees it all", async ({
  page,
  open,
  backend,
}) => {
  let answer = () => {};
  const answered = new Promise<void>((resolve) => (answer = resolve));
  await page.route(/readiness/, (route) => answered.then(() => route.continue()));
  await open("/", { session: backend.adminSession });
  // Until the checklist has come, nothing is drawn that it would push down.
  await expect(page.getByTestId("next-prayer")).toContainText("Timetable not yet published");
  await expect(page.getByTestId("upcoming-events")).toHaveCount(0);
  answer();
  await expect(page.getByRole("heading", { name: "Publish these first · 0 of 4 done" })).toBeVisible();
  await expect(page.getByTestId("upcoming-events")).toBeVisible();
  await expectAccessible(page);
  await button(page, /Publish a prayer timetable/).click();
  await expect(page).toHaveURL(/\/admin\//);

  await open("/", { homeState: null });
  await page.getByRole("radio", { name: /^VIC/ }).click();
  await button(page, "Continue as guest").click();
  await expect(page.getByTestId("next-prayer")).toContainText("Timetable not yet published");
  await expect(page.getByTestId("upcoming-events")).toContainText("No upcoming events");
  await expect(page.getByTestId("featured")).toContainText("Nothing featured yet");
  await expect(page.getByTestId("popular-updates")).toContainText("No updates yet");
  await expect(page.getByTestId("next-prayer").getByTestId("countdown")).toHaveCount(0);

  await backend.publish.prayerDays(prayerDays("VIC", 20));
  await backend.publish.centre();
  const rally = await backend.publish.event({ title: "Annual rally", featured: true, capacity: 3 });
  const older = await backend.publish.news({ title: "Camp report", publishedAt: fromNow(-2.5 * DAY) });
  await backend.publish.news({ title: "New hall" });
  await button(page, "Refresh").click();
  const countdown = page.getByTestId("next-prayer").getByTestId("countdown");
  await expect(countdown).toHaveText(/^\d\d:\d\d:\d\d$/);
  await expect(countdown).not.toHaveText((await countdown.textContent())!);
  await expect(page.getByTestId("upcoming-events")).toContainText(/Annual rally.*Rally.*3 places left/);
  await expect(page.getByTestId("featured")).toContainText("Annual rally");
  const popular = page.getByTestId("popular-updates");
  await expect(popular).toContainText(/1New hall.*2Camp report2 days ago · 0 views/);

  await button(popular, /Camp report/).click();
  await expect(page).toHaveURL(`/news/${older.id}`);
  await expect
    .poll(async () => (await backend.guest(contentRoutes.article, { params: older })).views)
    .toBe(1);
  await button(page, "Back").click();
  await expect(popular).toContainText("1Camp report2 days ago · 1 view");

  await backend.admin(collectionRoutes.events.remove, { params: rally });
  await button(page.getByTestId("featured"), /Annual rally/).click();
  await expect(page.getByText("No longer available")).toBeVisible();
  await button(page, "Back").click();
  await expect(page.getByTestId("upcoming-events")).toContainText("No upcoming events");
  await countdown.click();
  await expect(page).toHaveURL("/prayers");

  await backend.publish.event();
  await open("/", { session: backend.adminSession });
  await expect(page.getByText(/^The VIC timetable ends on \w+ \d+ \w+\.$/)).toBeVisible();
  await expect(page.getByText(/Publish these first/)).toHaveCount(0);
});

test("a member sees their places, narrows the events, and hears of a promotion", async ({
  page,
  open,
  backend,
}) => {
  const [session, rival] = [
    await backend.newMember({ displayName: "Sample Reader" }),
    await backend.newMember(),
  ];
  const perth = { state: "WA", lat: -31.95, lng: 115.86 };
  for (const day of [2, 3, 4])
    await backend.publish.event({ title: `Perth ${day}`, ...perth, ...inDays(day) });
  const camp = await backend.publish.event({ title: "Sydney camp", capacity: 1, ...inDays(9) });
  for (const { api } of [rival, session]) await api(memberRoutes.register, { params: camp });

  await open("/", { session });
  const events = page.getByTestId("upcoming-events");
  await expect(page.getByRole("heading", { name: "Assalamu alaikum, Sample Reader" })).toBeVisible();
  await expect(events).toContainText(
    /Perth 2.*AWST.*Perth 3.*Perth 4.*Your next event.*Sydney camp.*Waitlisted/,
  );

  await page.getByRole("switch", { name: "NSW only" }).click();
  await rival.api(memberRoutes.cancelRegistration, { params: camp });
  await page.reload();
  await expect(page.getByRole("switch", { name: "NSW only" })).toBeChecked();
  await expect(events).toContainText(/Sydney camp.*Registered/);
  await expect(events).not.toContainText(/Perth|Your next event/);
  await button(page, "Notices, 1 unread").click();
  await expect(page).toHaveURL("/notices");
});

test.describe("with the device in Los Angeles", () => {
  test.use({ timezoneId: "America/Los_Angeles" });

  test("the card moves on at Isha, at midnight and over a clock change, and follows a traveller", async ({
    page,
    context,
    open,
    backend,
  }) => {
    await backend.publish.prayerDays([
      ...prayerDays("NSW", 5, "2027-09-30"),
      ...prayerDays("WA", 5, "2027-09-30"),
    ]);
    const saved = await backend.publish.centre({ name: "Saved Mosque", fridayTime: "13:15" });
    const card = page.getByTestId("next-prayer");
    const setTime = (time: string) => page.clock.setFixedTime(`2027-10-${time}`);

    await setTime("01T12:00:00+10:00");
    await open("/", { stores: { savedCentres: { ids: [saved.id] } } });
    await expect(card).toContainText("DhuhrJumu'ah1:02 pm AEST01:02:00");
    await expect(page.getByText("Fri 1 Oct · 1 Jumada al-Ula 1449")).toBeVisible();
    await expect(button(card, /Friday prayer at 1:15 pm AEST Saved Mosque/)).toBeVisible();

    await setTime("02T21:41:59+10:00");
    await expect(card).toContainText("IshaNight9:42 pm AEST00:00:01");
    await expect(card).not.toContainText("Friday");
    await setTime("02T21:42:00+10:00");
    await expect(card).toContainText("FajrTomorrow4:12 am AEDT05:30:00");
    await setTime("03T00:05:00+10:00");
    await expect(card).toContainText("FajrDawn4:12 am AEDT03:07:00");
    await expect(page.getByText(/^Sun 3 Oct/)).toBeVisible();

    await button(page, /^WA times$/).click();
    await expect(button(page, "WA times, shown")).toBeVisible();
    await expect(card).toContainText("FajrTomorrow4:12 am AWST06:07:00");
    await expect(page.getByText("Travelling: WA times")).toBeVisible();
    await expect(page.getByRole("switch", { name: "NSW only" })).toBeVisible();
    await button(page, "Back to NSW").click();
    await expect(card).toContainText("AEDT");

    await context.grantPermissions(["geolocation"]);
    await context.setGeolocation({ latitude: -31.95, longitude: 115.86 });
    await page.reload();
    await expect(page.getByText("You seem to be in Western Australia.")).toBeVisible();
    await expect(card).toContainText("AEDT");
    await button(page, "Show WA times").click();
    await expect(card).toContainText("AWST");
  });
});

interface Fiber {
  flags: number;
  child: Fiber | null;
  sibling: Fiber | null;
  alternate: Fiber | null;
  stateNode: unknown;
}

/** Notes, through the hook that React offers its developer tools, where on the page each render happens. */
function watchRenders() {
  const renders: string[] = [];
  const element = (fiber: Fiber | null): Element | null =>
    fiber && (fiber.stateNode instanceof Element ? fiber.stateNode : element(fiber.child));
  const PERFORMED_WORK = 1;
  function visit(fiber: Fiber | null) {
    for (; fiber; fiber = fiber.sibling) {
      if (fiber.flags & PERFORMED_WORK)
        renders.push(element(fiber)?.closest("[data-testid]")?.getAttribute("data-testid") ?? "elsewhere");
      if (fiber.child !== fiber.alternate?.child) visit(fiber.child);
    }
  }
  const onCommitFiberRoot = (_id: number, root: { current: Fiber }) => visit(root.current);
  Object.assign(window, {
    renders,
    __REACT_DEVTOOLS_GLOBAL_HOOK__: { supportsFiber: true, inject: () => 1, onCommitFiberRoot },
  });
}

test("a tick renders only the countdown and the ring, and nothing ticks while hidden", async ({
  page,
  open,
  backend,
}) => {
  await backend.publish.prayerDays(prayerDays("NSW", 3, "2026-03-02"));
  await backend.publish.event({ featured: true });
  await backend.publish.news({ featured: true });
  await page.addInitScript(watchRenders);
  await page.clock.install({ time: "2026-03-03T04:29:00+11:00" });
  await open();
  const rendersOver = async (ms: number) => {
    await page.evaluate("renders.length = 0");
    await page.clock.runFor(ms);
    return page.evaluate("[...new Set(renders)].sort()");
  };
  // Polled, since the background work that follows the first screen has renders of its own.
  await expect.poll(() => rendersOver(20_000)).toEqual(["countdown", "prayer-ring"]);

  await page.getByRole("tab", { name: "More" }).click();
  await expect(page.getByRole("heading", { name: "More" })).toBeVisible();
  await expect.poll(() => rendersOver(20_000)).toEqual([]);

  await page.clock.setFixedTime("2026-03-03T13:10:00+11:00");
  await page.getByRole("tab", { name: "Home" }).click();
  await expect(page.getByTestId("next-prayer").getByTestId("countdown")).toHaveText("03:37:00");
});

test.describe("on a touch screen", () => {
  test.use({ hasTouch: true });

  test("the carousel snaps by swipe, mouse, arrows and keyboard", async ({
    page,
    context,
    open,
    backend,
  }) => {
    await page.emulateMedia({ reducedMotion: "no-preference" });
    const stories = [];
    for (const number of [1, 2, 3, 4])
      stories.push(
        await backend.publish.news({
          title: `Story ${number}`,
          featured: true,
          publishedAt: fromNow(-number * DAY),
        }),
      );
    await open();
    const featured = page.getByTestId("featured");
    const card = (number: number) => button(featured, `Story ${number}`);
    const expectResting = async (number: number) => {
      await expect(featured.getByRole("status")).toHaveAccessibleName(`Featured, ${number} of 4`);
      await expect
        .poll(async () => Math.round((await card(number).boundingBox())!.x))
        .toBe(number < 4 ? 16 : 40);
    };
    await expect(page.getByTestId("featured-track")).toBeAttached();
    await featured.getByRole("status").scrollIntoViewIfNeeded();
    await expectResting(1);
    await expect(card(2)).toBeInViewport();
    const y = (await card(1).boundingBox())!.y + 100;

    await page.mouse.move(320, y);
    await page.mouse.down();
    await page.mouse.move(90, y, { steps: 10 });
    await page.mouse.up();
    await expectResting(2);
    await expect(page).toHaveURL("/");

    const screen = await context.newCDPSession(page);
    for (const x of [320, 300, 250, 180, 90])
      await screen.send("Input.dispatchTouchEvent", {
        type: x === 320 ? "touchStart" : "touchMove",
        touchPoints: [{ x, y }],
      });
    await screen.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
    await expectResting(3);

    await button(featured, "Next featured item").click();
    await expectResting(4);
    await card(4).focus();
    await page.keyboard.press("ArrowLeft");
    await expectResting(3);
    await page.keyboard.press("Shift+Tab");
    await expectResting(2);
    await page.keyboard.press("Enter");
    await expect(page).toHaveURL(`/news/${stories[1]!.id}`);

    await button(page, "Back").click();
    await card(2).click();
    await expect(page).toHaveURL(`/news/${stories[1]!.id}`);
  });
});

test("each part fails and retries alone, and nothing jumps as parts arrive or reception goes", async ({
  page,
  open,
  backend,
}) => {
  await backend.publish.prayerDays(prayerDays("NSW"));
  await backend.publish.event({ title: "Only event", featured: true });
  const refuse = (url: string) =>
    page.route(url, (route) => route.fulfill({ status: 500, json: { message: "It went wrong." } }));

  let arrive = () => {};
  const arrival = new Promise<void>((resolve) => (arrive = resolve));
  await page.route(/\/api\/(dashboard|prayer-days)/, (route) => arrival.then(() => route.continue()));
  await open();
  await expect(page.getByTestId("next-prayer").getByRole("progressbar")).toBeVisible();
  await page.evaluate(async () => {
    await document.fonts.ready;
    const shifts: number[] = [];
    Object.assign(window, { shifts });
    new PerformanceObserver((list) =>
      shifts.push(...list.getEntries().map((entry) => entry.toJSON().value)),
    ).observe({ type: "layout-shift" });
  });
  arrive();
  await expect(page.getByTestId("featured")).toContainText("Only event");
  const countdown = page.getByTestId("next-prayer").getByTestId("countdown");
  await expect(countdown).not.toHaveText((await countdown.textContent())!);
  await page.context().setOffline(true);
  await expect(page.getByText(/^Offline · updated/)).toBeInViewport({ ratio: 1 });
  await page.context().setOffline(false);
  await expect(page.getByText(/^Offline/)).toHaveCount(0);
  expect(await page.evaluate("shifts.reduce((sum, shift) => sum + shift, 0)")).toBeLessThan(0.02);

  // From here on, no code arrives beyond the first download.
  await page.context().route(/\/_expo\/.*\/(?!index-|__expo-metro)[^/]*\.js$/, (route) => route.abort());
  await backend.publish.news({ title: "Only story", featured: true });
  await refuse("**/api/prayer-days?*");
  await open();
  await button(page, "Next featured item").click();
  await expect(button(page.getByTestId("featured"), /Only story/)).toBeInViewport({ ratio: 0.9 });
  await expect(page.getByTestId("featured-track")).toHaveCount(0);
  await expect(page.getByTestId("next-prayer")).toContainText("It went wrong.");
  await expect(page.getByTestId("upcoming-events")).toContainText("Only event");
  await page.unrouteAll();
  await button(page.getByTestId("next-prayer"), "Retry").click();
  await expect(countdown).toBeVisible();

  await refuse("**/api/dashboard*");
  await button(page, "Refresh").click();
  await expect(page.getByText(/Couldn't refresh/)).toBeVisible();
  await expect(page.getByTestId("upcoming-events")).toContainText("Only event");
  await open();
  await expect(page.getByTestId("featured")).toContainText("It went wrong.");
  await expect(countdown).toBeVisible();
  await page.unrouteAll();
  await button(page.getByTestId("featured"), "Retry").click();
  await expect(page.getByTestId("featured")).toContainText("Only event");
});

test("it holds at 320 px and 200% text, with very long titles", async ({ page, open, backend }) => {
  await backend.publish.prayerDays(prayerDays("WA", 3, "2026-03-05"));
  for (const title of ["W".repeat(200), "A gathering of very many words ".repeat(6)]) {
    await backend.publish.event({ title, venueName: title, featured: true, capacity: 2 });
    await backend.publish.news({ title, featured: true, imageUrl: "/media/missing.webp" });
  }
  const session = await backend.newMember({ displayName: "N".repeat(120) });
  await page.clock.setFixedTime("2026-03-06T19:00:00+08:00");
  await open("/", { session, stores: { settings: { homeState: "NSW", visitingState: "WA" } } });
  await expect(page.getByTestId("featured-track")).toBeAttached();
  await expect(page.getByTestId("next-prayer").getByTestId("countdown")).toBeVisible();

  for (const [width, fontSize] of [
    [1280, "100%"],
    [320, "100%"],
    [320, "200%"],
  ] as const) {
    await page.setViewportSize({ width, height: 2400 });
    await page.evaluate((size) => (document.documentElement.style.fontSize = size), fontSize);
    await expectAccessible(page);
    const spilling = await page
      .getByTestId("dashboard")
      .locator("[dir]:not([data-testid=featured] *)")
      .evaluateAll((texts) =>
        texts
          .filter(
            (text) =>
              text.getBoundingClientRect().right > innerWidth - 16 || text.scrollWidth > text.clientWidth + 1,
          )
          .map((text) => text.textContent),
      );
    expect(spilling).toEqual([]);
  }
});
