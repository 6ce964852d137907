import fs from "node:fs";
import path from "node:path";
import sharp from "sharp";
import { afterEach, expect, test, vi } from "vitest";
import { pictureAt } from "@shared/media";
import { collectionRoutes } from "@shared/routes/collections";
import { DAY, MINUTE } from "@shared/time/wallClock";
import { serverForTests } from "@testing/serverInProcess";
import { installSampleStream } from "../../../scripts/demo/sampleStream";
import { upload } from "../../../scripts/demo/upload";

const server = serverForTests();
const PDF = Buffer.from("%PDF-1.7\n%%EOF\n");
const PICTURE = await sharp({ create: { width: 8, height: 8, channels: 3, background: "#000" } })
  .png()
  .toBuffer();

const uploaded = async (bytes: Buffer) => (await upload(server.admin, bytes)).url;
const statuses = (...urls: string[]) =>
  Promise.all(urls.map(async (url) => (await fetch(server.url + url)).status));

let ahead = 0;
const realNow = Date.now;
function pass(time: number) {
  ahead += time;
  vi.spyOn(Date, "now").mockImplementation(() => realNow() + ahead);
}
afterEach(() => {
  ahead = 0;
  vi.restoreAllMocks();
});

test("an upload that no item uses is withheld after a day, and is served again once one does", async () => {
  const [neverSaved, replaced, deleted] = [await uploaded(PDF), await uploaded(PDF), await uploaded(PICTURE)];
  const issue = await server.publish.magazine({ pdfUrl: replaced });
  const article = await server.publish.news({ imageUrl: deleted });
  const all = [neverSaved, replaced, deleted, pictureAt(deleted, "thumb")];
  expect(await statuses(...all)).toEqual([200, 200, 200, 200]);
  pass(DAY + MINUTE);
  expect(await statuses(...all)).toEqual([404, 200, 200, 200]);

  await server.admin(collectionRoutes.news.remove, { params: article });
  await server.admin(collectionRoutes.magazines.update, {
    params: issue,
    body: { ...issue, pdfUrl: neverSaved },
  });
  pass(MINUTE);
  expect(await statuses(...all)).toEqual([200, 404, 404, 404]);
  const spelt = replaced.replace(/\w(?=\.pdf)/, (last) => `%${last.charCodeAt(0).toString(16)}`);
  expect(await statuses(spelt)).toEqual([404]);
  // A restored backup may name it again.
  expect(fs.readFileSync(path.join(server.dataDir, replaced))).toEqual(PDF);
});

test("a scheduled item, an address in a text and a file that an operator put there all stay", async () => {
  const [scheduled, inText] = [await uploaded(PDF), await uploaded(PDF)];
  await server.publish.magazine({ pdfUrl: scheduled, publishedAt: "2190-01-01T00:00:00Z" });
  await server.publish.event({ description: `The programme is at https://example.org${inText}.` });
  const stream = installSampleStream(server.dataDir);
  pass(2 * DAY);
  expect(await statuses(scheduled, inText, stream)).toEqual([200, 200, 200]);
});
