import { expect, test } from "vitest";
import { adminRoutes } from "@shared/routes/admin";
import { contentRoutes } from "@shared/routes/content";
import { NO_DAY } from "@shared/schemas/prayerDayEdit";
import { prayerDay, prayerDays } from "@testing/factories";
import { serverForTests } from "@testing/serverInProcess";

const server = serverForTests();
const params = { state: "VIC", date: "2027-04-03" } as const;
const day = (values: object) => prayerDay(params.state, params.date, values);
const put = (values: object) => server.admin(adminRoutes.putPrayerDay, { params, body: day(values) });
const published = async () =>
  (await server.guest(contentRoutes.prayerDays, { query: { ...params, from: params.date, to: params.date } }))
    .items;
const conflict = { status: 409 };

test("an edit of one day is refused once another admin has added, edited, imported or deleted it", async () => {
  const added = await put({ version: NO_DAY });
  await expect(put({ version: NO_DAY, fajr: "04:00" })).rejects.toMatchObject(conflict);

  const edited = await put({ version: added.version, fajr: "04:20" });
  await expect(put({ version: added.version })).rejects.toMatchObject(conflict);
  expect(await published()).toEqual([day({ fajr: "04:20" })]);

  await server.publish.prayerDays([day({ isha: "21:50" })]);
  await expect(put({ version: edited.version })).rejects.toMatchObject(conflict);

  const { version } = await server.admin(adminRoutes.prayerDay, { params });
  await server.admin(adminRoutes.deletePrayerDay, { params });
  await expect(put({ version })).rejects.toMatchObject(conflict);
  expect(await published()).toEqual([]);
});

test("without a version a day is simply replaced, but never with times out of order", async () => {
  await put({});
  await put({ asr: "16:00" });
  await expect(put({ asr: "12:00" })).rejects.toMatchObject({
    status: 422,
    fields: { asr: expect.stringContaining("later than Dhuhr") },
  });
  expect(await published()).toEqual([day({ asr: "16:00" })]);
});

test("an import publishes nothing once another admin has changed one of its days since the preview", async () => {
  const [first, second] = prayerDays("NT", 2, "2027-04-03");
  const fajrs = async () =>
    (await server.admin(adminRoutes.prayerDays, { query: { state: "NT" } })).items.map(({ fajr }) => fajr);
  const publish = (version: string) =>
    server.admin(adminRoutes.putPrayerDays, {
      body: {
        items: [
          { ...first!, version: NO_DAY },
          { ...second!, version },
        ],
      },
    });
  const edited = await server.admin(adminRoutes.putPrayerDay, {
    params: second!,
    body: { ...second!, fajr: "04:30" },
  });

  for (const seen of [NO_DAY, edited.version.replace("04:30", "04:00")])
    await expect(publish(seen)).rejects.toMatchObject({
      ...conflict,
      message: expect.stringMatching(/NT on .*4 Apr/),
    });
  expect(await fajrs()).toEqual(["04:30"]);

  // The second is a retry after a lost reply.
  await publish(edited.version);
  await publish(edited.version);
  expect(await fajrs()).toEqual(["04:12", "04:12"]);
});

test("the admin's list pages through one state's days from a date", async () => {
  await server.publish.prayerDays([
    ...prayerDays("WA", 5, "2027-01-01"),
    ...prayerDays("SA", 5, "2027-01-01"),
  ]);
  const query = { state: "WA", from: "2027-01-02", limit: 2 } as const;
  const first = await server.admin(adminRoutes.prayerDays, { query });
  const second = await server.admin(adminRoutes.prayerDays, {
    query: { ...query, cursor: first.nextCursor! },
  });
  expect([...first.items, ...second.items]).toMatchObject(prayerDays("WA", 4, "2027-01-02"));
  expect(second.nextCursor).toBeNull();
});
