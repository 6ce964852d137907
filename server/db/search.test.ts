import { asc, sql } from "drizzle-orm";
import fc from "fast-check";
import { beforeAll, expect, test } from "vitest";
import { adminRoutes } from "@shared/routes/admin";
import { collectionRoutes } from "@shared/routes/collections";
import { serverForTests } from "@testing/serverInProcess";
import { rowsOf } from "./database";
import { users } from "./schema";
import { containing } from "./search";

const server = serverForTests();

// Enough for a search to pass the rows that it tries in order, with names both spread and bunched in the list.
const GIVEN = ["Abdul", "Bilal", "Émile", "Omar", "Yusuf", "Zayd", "محمد"];
const FAMILY = ["Khan", "O'Neil", "Al_Amin", "100%", "Slash\\"];
const people = Array.from({ length: 1400 }, (_, n) => ({
  displayName: `${GIVEN[n % 7]} ${n % 20 < 5 ? FAMILY[n % 20] : "Ahmad"}`,
  email: `person${n}@example.org`,
}));

beforeAll(async () => {
  await server.db
    .insert(users)
    .values(people.map((person) => ({ ...person, passwordHash: "none", homeState: "NSW" as const })));
  await server.db.execute(sql`analyze users`);
});

async function everyPage(q?: string, limit = 100) {
  const found = [];
  let cursor: string | undefined;
  do {
    const page = await server.admin(adminRoutes.people, { query: { q, limit, cursor } });
    found.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return found;
}

test("a search's pages are the whole list, filtered and in the same order", async () => {
  const everyone = await everyPage();
  const fragment = fc
    .tuple(fc.constantFrom(...people.flatMap(Object.values)), fc.nat(12), fc.integer({ min: 1, max: 12 }))
    .map(([text, start, length]) => text.slice(start, start + length).trim())
    .filter(Boolean);
  const examples = [
    "Yusuf",
    "ÉMILE",
    "محمد",
    "khan",
    "l_a",
    "0%",
    "00%",
    "h\\",
    "@",
    "%",
    "absent",
    "ne",
    "am",
    "khan omar",
    "zayd person13",
  ];
  await fc.assert(
    fc.asyncProperty(fragment, fc.integer({ min: 30, max: 100 }), async (q, limit) => {
      const holds = (text: string, word: string) =>
        /^[\p{L}\d]{1,2}$/u.test(word)
          ? text.split(/[^\p{L}\d]/u).some((part) => part.startsWith(word))
          : text.includes(word);
      const words = q.toLowerCase().split(" ");
      expect(await everyPage(q, limit)).toEqual(
        everyone.filter(({ displayName, email }) =>
          words.every((word) => holds(`${displayName} ${email}`.toLowerCase(), word)),
        ),
      );
    }),
    { numRuns: 30, examples: examples.map((q): [string, number] => [q, 50]) },
  );
});

test("words are found in any order and any column, and two letters only at the start of a word", async () => {
  await server.publish.centre({ name: "Southern Centre" });
  await server.publish.centre({
    name: "Bait-ul-Huda",
    suburb: "Palmerston",
    state: "NT",
    lat: -12.46,
    lng: 130.84,
  });
  for (const q of ["nt", "UL", "palmerston  huda", "bait-ul"]) {
    const { items } = await server.admin(collectionRoutes.centres.list, { query: { q } });
    expect(items.map(({ name }) => name)).toEqual(["Bait-ul-Huda"]);
  }
});

test.each(["person1234@", "absent", "zq", "example absent"])(
  "a search for %s reads only the first rows and the index",
  async (q) => {
    const page = { after: undefined, orderBy: [users.displayName, users.id].map(asc), limit: 21 };
    const where = containing(users, q, page);
    const plan = await server.db.transaction(async (tx) => {
      // PostgreSQL would rightly read a table as small as this one from end to end.
      await tx.execute(sql`set local enable_seqscan = off`);
      return JSON.stringify(await rowsOf(tx, sql`explain analyze select id from users where ${where}`));
    });
    expect(plan).toContain("users_search");
    const discarded = [...plan.matchAll(/Rows Removed by [^:]+: (\d+)/g)].map(([, rows]) => Number(rows));
    expect(discarded.reduce((sum, rows) => sum + rows)).toBeLessThan(people.length / 2);
  },
);
