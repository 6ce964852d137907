import { afterEach, describe, expect, test, vi } from "vitest";
import { eventTiming, fewPlacesText } from "@shared/events";
import { collectionRoutes } from "@shared/routes/collections";
import { contentRoutes } from "@shared/routes/content";
import { dashboardRoutes } from "@shared/routes/dashboard";
import { DAY, HOUR } from "@shared/time/wallClock";
import { fromNow, prayerDays } from "@testing/factories";
import { serverForTests } from "@testing/serverInProcess";

const titles = (items: { title: string }[]) => items.map(({ title }) => title);
const span = (start: number, end: number) => ({ startsAt: fromNow(start), endsAt: fromNow(end) });

afterEach(() => vi.useRealTimers());

describe("the dashboard", () => {
  const server = serverForTests({ TRUST_PROXY: "1" });
  const read = (query = {}) => server.guest(contentRoutes.dashboard, { query });

  test("starts empty", async () => {
    expect(await read()).toEqual({ upcoming: [], featured: [], popular: [] });
  });

  test("upcoming events are the three soonest not yet ended, in every state unless narrowed", async () => {
    await server.publish.event({ title: "Fourth", ...span(4 * DAY, 5 * DAY) });
    await server.publish.event({ title: "Over", featured: true, ...span(-2 * HOUR, -HOUR) });
    await server.publish.event({ title: "Third", featured: true, ...span(3 * DAY, 4 * DAY) });
    await server.publish.event({ title: "Under way", ...span(-DAY, DAY) });
    await server.publish.event({
      title: "Second",
      state: "WA",
      lat: -31.95,
      lng: 115.86,
      featured: true,
      ...span(HOUR, DAY),
    });
    expect(titles((await read()).upcoming)).toEqual(["Under way", "Second", "Third"]);
    expect(titles((await read({ state: "NSW" })).upcoming)).toEqual(["Under way", "Third", "Fourth"]);
    expect(titles((await read({ state: "NT" })).featured)).toEqual(["Second", "Third"]);
  });

  test("featured events come before featured news, newest first, to at most twelve", async () => {
    await server.publish.news({ title: "Scheduled", featured: true, publishedAt: fromNow(HOUR) });
    const ages = Array.from({ length: 11 }, (_, index) => 41 + index);
    for (const age of ages)
      await server.publish.news({ title: `${age}`, featured: true, publishedAt: fromNow(-age * DAY) });
    expect(titles((await read()).featured)).toEqual(["Second", "Third", ...ages.slice(0, 10).map(String)]);
  });

  test("popular updates are the five most viewed of the last 30 days, ties newest first", async () => {
    const viewers = { 31: 3, 29: 2, 5: 1, 4: 1, 3: 0, 2: 0, 1: 0 };
    for (const [age, count] of Object.entries(viewers)) {
      const { id } = await server.publish.news({ title: age, publishedAt: fromNow(-age * DAY) });
      // Each reader opens it twice, and counts once.
      for (let view = 0; view < 2 * count; view++)
        await fetch(`${server.url}/api/news/${id}/views`, {
          method: "POST",
          headers: { "X-Forwarded-For": `192.0.2.${view % count}` },
        });
    }
    await expect
      .poll(async () => (await read()).popular.map(({ title, views }) => `${title}: ${views}`), {
        timeout: 30_000,
      })
      .toEqual(["29: 2", "4: 1", "5: 1", "1: 0", "2: 0"]);
  });

  test("an item that is scheduled or deleted cannot be viewed", async () => {
    const scheduled = await server.publish.news({ publishedAt: fromNow(HOUR) });
    const deleted = await server.publish.event();
    await server.admin(collectionRoutes.events.remove, { params: deleted });
    await expect(server.guest(contentRoutes.viewArticle, { params: scheduled })).rejects.toMatchObject({
      status: 404,
    });
    await expect(server.guest(contentRoutes.viewEvent, { params: deleted })).rejects.toMatchObject({
      status: 404,
    });
  });

  test.each([
    [
      "2027-10-03",
      {
        "2027-10-01T23:59+10:00": null,
        "2027-10-02T23:59+10:00": "Tomorrow",
        "2027-10-03T00:00+10:00": "Today",
      },
    ],
    [
      "2027-10-04",
      {
        "2027-10-02T23:59+10:00": null,
        "2027-10-03T23:59+11:00": "Tomorrow",
        "2027-10-04T00:00+11:00": "Today",
      },
    ],
    ["2027-04-04", { "2027-04-03T00:00+11:00": "Tomorrow", "2027-04-04T00:00+11:00": "Today" }],
    [
      "2027-01-08",
      {
        "2027-01-08T10:00+11:00": "Happening now",
        "2027-01-09T23:00+11:00": "Happening now",
        "2027-12-01T00:00+11:00": null,
      },
    ],
  ])(
    "an event on %s is labelled by the venue's calendar, across a clock change too",
    async (date, labels) => {
      const event = await server.publish.event({ startsAt: `${date}T10:00`, endsAt: "2027-12-01T00:00" });
      for (const [now, label] of Object.entries(labels))
        expect(eventTiming(event, Date.parse(now)), now).toBe(label);
    },
  );

  test("places are mentioned when few, until the event starts", async () => {
    const events = await Promise.all(
      [null, 11, 10, 1, 0].map((capacity) => server.publish.event({ capacity })),
    );
    expect(events.map((event) => fewPlacesText(event, Date.now()))).toEqual([
      null,
      null,
      "10 places left",
      "1 place left",
      "Full",
    ]);
    expect(fewPlacesText(events[3]!, Date.parse(events[3]!.startsAt))).toBeNull();
  });
});

describe("readiness", () => {
  const server = serverForTests();

  test("tells admins, and only admins, what has been published", async () => {
    expect(await server.admin(dashboardRoutes.readiness)).toMatchObject({
      events: false,
      news: false,
      centres: false,
    });
    await server.publish.centre();
    expect(await server.admin(dashboardRoutes.readiness)).toMatchObject({
      events: false,
      news: false,
      centres: true,
    });
    await expect((await server.newMember()).api(dashboardRoutes.readiness)).rejects.toMatchObject({
      status: 403,
    });
  });

  test("a timetable reaches from the state's today to its first gap", async () => {
    await server.publish.prayerDays([
      ...prayerDays("NSW", 10, "2026-01-05"),
      ...prayerDays("NSW", 60, "2026-01-16"),
      ...prayerDays("WA", 10, "2026-01-05"),
      ...prayerDays("VIC", 3, "2026-01-05"),
    ]);
    // The 8th has begun in the east, but not in the west.
    vi.useFakeTimers({ toFake: ["Date"], now: Date.parse("2026-01-07T14:00Z") });
    expect((await server.admin(dashboardRoutes.readiness)).timetables.slice(0, 4)).toEqual([
      { state: "NSW", everPublished: true, lastDay: "2026-01-14", daysLeft: 7 },
      { state: "VIC", everPublished: true, lastDay: null, daysLeft: 0 },
      { state: "QLD", everPublished: false, lastDay: null, daysLeft: 0 },
      { state: "WA", everPublished: true, lastDay: "2026-01-14", daysLeft: 8 },
    ]);
  });
});
