import { PDFDocument } from "pdf-lib";
import { expect, test } from "vitest";
import { createApiClient } from "@shared/apiClient";
import { accountRoutes } from "@shared/routes/account";
import { contentRoutes } from "@shared/routes/content";
import { memberRoutes } from "@shared/routes/member";
import { STATES } from "@shared/states";
import { addDays, dateAt } from "@shared/time/wallClock";
import { serverForTests } from "@testing/serverInProcess";
import { fillDemo } from "./fill";

const server = serverForTests();

test("the demo fills every screen, dated from today, with files that are really there", async () => {
  const { email, password } = await fillDemo(server);
  const { guest } = server;

  const { upcoming, featured, popular } = await guest(contentRoutes.dashboard);
  expect([upcoming.length, featured.length, popular.length]).toEqual([3, 5, 5]);
  expect(popular[0].views).toBeGreaterThan(1000);
  const from = dateAt(Date.now(), 0);
  for (const state of STATES) {
    const { items } = await guest(contentRoutes.prayerDays, {
      query: { state, from, to: addDays(from, 364) },
    });
    expect(items).toHaveLength(365);
  }
  const centres = (await guest(contentRoutes.centres)).items;
  expect(new Set(centres.map((centre) => centre.state)).size).toBe(8);

  const [episode] = (await guest(contentRoutes.podcasts)).items;
  const [issue] = (await guest(contentRoutes.magazines)).items;
  const { streamUrl } = await guest(contentRoutes.organisation);
  for (const link of [episode.audioUrl, issue.coverUrl, streamUrl])
    expect((await fetch(server.url + link, { method: "HEAD" })).status).toBe(200);
  const pdf = await PDFDocument.load(await (await fetch(server.url + issue.pdfUrl)).arrayBuffer());
  expect(pdf.getPageCount()).toBeGreaterThanOrEqual(10);

  const { token } = await guest(accountRoutes.signIn, { body: { email, password } });
  const { items } = await createApiClient(server.url, token)(memberRoutes.registrations);
  expect(new Set(items.map((item) => item.status))).toEqual(new Set(["registered", "waitlisted"]));
});
