import { expect, test } from "vitest";
import { contentRoutes } from "@shared/routes/content";
import { HOUR } from "@shared/time/wallClock";
import { fromNow } from "@testing/factories";
import { serverForTests } from "@testing/serverInProcess";

const server = serverForTests();
const titles = async (query) =>
  (await server.guest(contentRoutes.events, { query })).items.map(({ title }) => title);

test("the list holds what has not ended, soonest first, and narrows by type and state", async () => {
  await server.publish.event({ title: "Later", type: "council_meeting", state: "VIC" });
  await server.publish.event({ title: "Under way", startsAt: fromNow(-HOUR) });
  await server.publish.event({ title: "Over", startsAt: fromNow(-2 * HOUR), endsAt: fromNow(-HOUR) });
  expect(await titles({})).toEqual(["Under way", "Later"]);
  expect(await titles({ type: "council_meeting" })).toEqual(["Later"]);
  expect(await titles({ state: "NSW" })).toEqual(["Under way"]);
  expect(await titles({ state: "NSW", type: "council_meeting" })).toEqual([]);
});

test("a range of dates goes by the venue's calendar", async () => {
  await server.publish.event({ title: "Pre-dawn", startsAt: "2021-05-01T03:30", endsAt: "2021-05-01T05:00" });
  await server.publish.event({
    title: "To midnight",
    state: "WA",
    startsAt: "2021-04-30T23:00",
    endsAt: "2021-05-01T00:00",
  });
  await server.publish.event({ title: "Across", startsAt: "2021-04-30T09:00", endsAt: "2021-05-02T09:00" });
  expect(await titles({ from: "2021-04-01", to: "2021-04-30" })).toEqual(["Across", "To midnight"]);
  expect(await titles({ from: "2021-05-01", to: "2021-05-31" })).toEqual(["Across", "Pre-dawn"]);
});

test("each end carries its own offset across a clock change, and must follow the start", async () => {
  expect(
    await server.publish.event({ startsAt: "2021-04-03T18:00", endsAt: "2021-04-04T12:00" }),
  ).toMatchObject({
    startsAt: "2021-04-03T18:00:00+11:00",
    endsAt: "2021-04-04T12:00:00+10:00",
  });
  await expect(
    server.publish.event({ startsAt: "2021-04-03T18:00", endsAt: "2021-04-03T18:00" }),
  ).rejects.toMatchObject({
    status: 422,
    fields: { endsAt: "The end must be later than the start." },
  });
});
