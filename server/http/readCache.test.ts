import { expect, onTestFinished, test, vi } from "vitest";
import { listen } from "./listen";
import { ReadCache } from "./readCache";

async function cached(read: () => Promise<string>, followsClock = false) {
  const cache = new ReadCache();
  const server = await listen(
    (request, response) => {
      if (cache.tryAnswer(request, response)) return;
      cache
        .answer(request.url, { topics: ["news"], followsClock }, read, response)
        .catch(() => response.end("failed"));
    },
    "127.0.0.1",
    0,
  );
  onTestFinished(server.close);
  const get = (headers = {}) => fetch(server.url, { headers });
  return { cache, get, text: async () => (await get()).text() };
}

function counter() {
  let reads = 0;
  return async () => String(++reads);
}

test("a reply is kept until its own topic changes, and its ETag follows it", async () => {
  const { cache, get, text } = await cached(counter());
  const unchanged = { "if-none-match": (await get()).headers.get("etag") };
  cache.drop(["events"]);
  expect([await text(), (await get(unchanged)).status]).toEqual(["1", 304]);
  cache.drop(["news"]);
  expect([await text(), (await get(unchanged)).status]).toEqual(["2", 200]);
  cache.drop();
  expect(await text()).toBe("3");
});

test("a read that began before a write is not given to those who ask after it", async () => {
  const finish: ((json: string) => void)[] = [];
  const { cache, text } = await cached(() => new Promise((resolve) => finish.push(resolve)));
  const before = text();
  await expect.poll(() => finish.length, { timeout: 30_000 }).toBe(1);
  cache.drop(["news"]);
  const after = text();
  await expect.poll(() => finish.length, { timeout: 30_000 }).toBe(2);
  finish[1]("new");
  finish[0]("old");
  expect([await before, await after, await text()]).toEqual(["old", "new", "new"]);
});

test("a failure is not kept, and a reply that follows the clock lasts a second", async () => {
  vi.useFakeTimers({ toFake: ["Date"] });
  onTestFinished(() => void vi.useRealTimers());
  const { text } = await cached(vi.fn(counter()).mockRejectedValueOnce(new Error()), true);
  expect([await text(), await text(), await text()]).toEqual(["failed", "1", "1"]);
  vi.setSystemTime(Date.now() + 1000);
  expect(await text()).toBe("2");
});
