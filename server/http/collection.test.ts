import { expect, test } from "vitest";
import { collectionRoutes } from "@shared/routes/collections";
import { contentRoutes } from "@shared/routes/content";
import { DAY } from "@shared/time/wallClock";
import * as make from "@testing/factories";
import { serverForTests } from "@testing/serverInProcess";

const server = serverForTests();

test.each([
  ["events", "event", make.eventInput, "title"],
  ["news", "article", make.newsInput, "title"],
  ["centres", "centre", make.centreInput, "name"],
  ["podcasts", "podcast", make.podcastInput, "title"],
  ["magazines", "magazine", make.magazineInput, "issueTitle"],
  ["officers", "officer", make.officerInput, "officeTitle"],
])("%s: each write shows on the next read, and a stale edit is refused", async (name, one, input, field) => {
  const routes = collectionRoutes[name];
  const titles = async () => (await server.guest(contentRoutes[name])).items.map((item) => item[field]);
  expect(await titles()).toEqual([]);

  const { id, version } = await server.admin(routes.create, { body: input({ [field]: "First" }) });
  const params = { id };
  expect(await titles()).toEqual(["First"]);
  await server.admin(routes.update, { params, body: input({ [field]: "100% second", version }) });
  expect((await server.guest(contentRoutes[one], { params }))[field]).toBe("100% second");
  await expect(server.admin(routes.update, { params, body: input({ version }) })).rejects.toMatchObject({
    status: 409,
  });
  expect((await server.admin(routes.list, { query: { q: "0% SEC" } })).items).toHaveLength(1);
  expect((await server.admin(routes.list, { query: { q: "1%d" } })).items).toHaveLength(0);

  await server.admin(routes.remove, { params });
  expect(await titles()).toEqual([]);
  await expect(server.guest(contentRoutes[one], { params })).rejects.toMatchObject({ status: 404 });
});

test("pages hold every item once, in order, even when dates tie", async () => {
  const publishedAt = make.fromNow(-DAY);
  for (let index = 0; index < 7; index++) await server.publish.podcast({ publishedAt });
  const ids = [];
  let cursor;
  do {
    const page = await server.guest(contentRoutes.podcasts, { query: { limit: 3, cursor } });
    ids.push(...page.items.map((item) => item.id));
    cursor = page.nextCursor;
  } while (cursor);
  expect(ids).toEqual((await server.guest(contentRoutes.podcasts)).items.map((item) => item.id));
  expect(ids).toHaveLength(7);
});

test("an item dated in the future is hidden from all but admins, and an edit keeps its date", async () => {
  const { id, publishedAt } = await server.publish.news({ publishedAt: make.fromNow(DAY), featured: true });
  const edited = await server.admin(collectionRoutes.news.update, {
    params: { id },
    body: make.newsInput({ featured: true }),
  });
  expect(edited.publishedAt).toBe(publishedAt);
  expect((await server.guest(contentRoutes.news)).items).toEqual([]);
  expect(await server.guest(contentRoutes.dashboard)).toEqual({ upcoming: [], featured: [], popular: [] });
  await expect(server.guest(contentRoutes.article, { params: { id } })).rejects.toMatchObject({
    status: 404,
  });
});

test("event times go out with the venue's offset, and are filtered by the venue's dates", async () => {
  const event = await server.publish.event({
    state: "SA",
    startsAt: "2031-02-01T04:00",
    endsAt: "2031-01-31T20:00:00Z",
  });
  expect(event).toMatchObject({
    timezone: "Australia/Adelaide",
    startsAt: "2031-02-01T04:00:00+10:30",
    endsAt: "2031-02-01T06:30:00+10:30",
  });
  const within = async (from: string, to: string) =>
    (await server.guest(contentRoutes.events, { query: { from, to } })).items.length;
  expect([await within("2031-01-01", "2031-01-31"), await within("2031-02-01", "2031-02-01")]).toEqual([
    0, 1,
  ]);

  await expect(
    server.publish.event({ startsAt: "2027-10-03T02:30", endsAt: "2027-10-03T05:00" }),
  ).rejects.toThrow("clocks skip 02:30");
  await expect(
    server.publish.event({ startsAt: "2027-05-01T10:00", endsAt: "2027-05-01T10:00" }),
  ).rejects.toThrow("later than the start");
  const repeated = await server.publish.event({ startsAt: "2027-04-04T02:30", endsAt: "2027-04-04T05:00" });
  expect([repeated.startsAt, repeated.endsAt]).toEqual([
    "2027-04-04T02:30:00+11:00",
    "2027-04-04T05:00:00+10:00",
  ]);
});

test("prayer days are replaced whole or not at all, and come with the zone's offsets", async () => {
  const read = () =>
    server.guest(contentRoutes.prayerDays, { query: { state: "SA", from: "2027-10-02", to: "2027-10-04" } });
  await server.publish.prayerDays(make.prayerDays("SA", 2, "2027-10-02"));
  const changed = make.prayerDay("SA", "2027-10-03", { fajr: "05:05" });
  await expect(
    server.publish.prayerDays([changed, make.prayerDay("SA", "2027-10-04", { asr: "04:47" })]),
  ).rejects.toThrow("Asr (04:47) must be later");
  expect((await read()).items.map((day) => day.fajr)).toEqual(["04:12", "04:12"]);
  await server.publish.prayerDays([changed]);
  expect(await read()).toMatchObject({
    items: [{ fajr: "04:12" }, changed],
    offsets: [{ minutes: 570 }, { from: "2027-10-02T16:30:00.000Z", minutes: 630 }],
  });
});
