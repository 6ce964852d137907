import { expect, test } from "vitest";
import { createTurns } from "./turns";

test("the event loop turns between jobs, urgent ones go first, and a failure stops nothing", async () => {
  const takeTurn = createTurns();
  const order: string[] = [];
  const job = (name: string) => async () => {
    order.push(name);
    setImmediate(() => order.push("loop"));
    if (name === "second") throw new Error(name);
    return name;
  };
  const results = await Promise.allSettled([
    takeTurn("normal", job("first")),
    takeTurn("normal", job("second")),
    takeTurn("normal", job("third")),
    takeTurn("urgent", job("read")),
  ]);
  expect(order).toEqual(["first", "loop", "read", "loop", "second", "loop", "third"]);
  expect(results.map(({ status }) => status)).toEqual(["fulfilled", "rejected", "fulfilled", "fulfilled"]);
});

test("endless urgent work does not starve the rest", async () => {
  const takeTurn = createTurns();
  let done = false;
  let reads = 0;
  const reader = (async () => {
    while (!done && reads < 100) await takeTurn("urgent", async () => reads++);
  })();
  await takeTurn("normal", async () => (done = true));
  await reader;
  expect(reads).toBeLessThan(5);
});
