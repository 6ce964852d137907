import fc from "fast-check";
import { expect, test } from "vitest";
import { HOUR } from "@shared/time/wallClock";
import { eventInput } from "@testing/factories";
import { serverForTests } from "@testing/serverInProcess";
import { endingAfter } from "./eventTimes";
import { events } from "./schema";

const server = serverForTests();

test("finds exactly the events that end after an instant, however long ago they began", async () => {
  const at = (hours: number) => new Date(Date.UTC(2027, 3, 3) + hours * HOUR);
  const hours = fc.oneof(fc.integer({ min: 1, max: 30 }), fc.integer({ min: 1, max: 20_000 }));
  const spans = fc.array(fc.tuple(hours, hours), { minLength: 1, maxLength: 8 });
  await fc.assert(
    fc.asyncProperty(spans, async (all) => {
      await server.db.delete(events);
      const rows = all.map(([ago, length]) => eventInput({ startsAt: at(-ago), endsAt: at(length - ago) }));
      await server.db
        .insert(events)
        .values(rows.map((row) => ({ ...row, timezone: "Australia/Sydney", featured: false })));
      expect(await server.db.$count(events, endingAfter(at(0)))).toBe(
        all.filter(([ago, length]) => length > ago).length,
      );
    }),
    { numRuns: 60, examples: [[[[9999, 10_000]]], [[[24, 24]]]] },
  );
});
