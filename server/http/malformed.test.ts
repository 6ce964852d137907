import fc from "fast-check";
import { beforeAll, expect, test } from "vitest";
import { routePath } from "@shared/apiClient";
import { LIMITS } from "@shared/limits";
import { accountRoutes } from "@shared/routes/account";
import { adminRoutes } from "@shared/routes/admin";
import { collectionRoutes } from "@shared/routes/collections";
import { contentRoutes } from "@shared/routes/content";
import type { Route } from "@shared/routes/route";
import { routeTable } from "@shared/routes/table";
import { errorReply } from "@shared/schemas/common";
import { newsInput } from "@testing/factories";
import { fileForm, routeName, type SampleCall, sampleCalls, send } from "@testing/sampleCalls";
import { serverForTests } from "@testing/serverInProcess";

const server = serverForTests();
let sample: Awaited<ReturnType<typeof sampleCalls>>;
let paths;
beforeAll(async () => {
  sample = await sampleCalls(server);
  ({ paths } = await server.guest(contentRoutes.openApi));
});

const cursor = (value: unknown) =>
  Buffer.from(JSON.stringify([value, "00000000-0000-4000-8000-000000000000"])).toString("base64url");

const TEXTS = [
  ...[
    "",
    " ",
    "\0",
    "a\0b",
    "%",
    "\\",
    "'; drop table users; --",
    "__proto__",
    "constructor",
    "😀".repeat(150),
  ],
  ...[
    "x".repeat(3000),
    "1e999",
    "-0",
    "0x10",
    "2147483648",
    "NaN",
    "javascript:alert(1)",
    "https://",
    "24:00",
  ],
  ...[
    "2027-02-30",
    "0000-01-01",
    "9999-12-31",
    "1900-01-01",
    "2199-12-31",
    "2027-10-03T02:30",
    "2027-04-04T02:30",
  ],
  ...["2027-01-01T00:00:00+99:99", "1900-01-01T00:00:00+23:59", "2199-12-31T23:59:59.9999999-23:59"],
  ...["2027-01-01T24:00:00Z", "2027-06-30T23:59:60Z", "00000000-0000-0000-0000-000000000000"],
  ...["\0", 1e99, 1.5, "2027-02-30T00:00:00Z", "2027-01-01T00:00:00+23:59", null].map(cursor),
];
const NUMBERS = [0, -1, 0.1, 1e-9, 2 ** 31 - 1, 2 ** 31, 2 ** 53, 1e308, -1e308, 5e-324];
const VALUES = [...TEXTS, ...NUMBERS, "\ud800", null, true, [], {}, [null], [[]], { length: 1e9 }, undefined];
const BODIES = [
  "",
  "{",
  '{"a":',
  "null",
  "[]",
  "1",
  '"a"',
  "{'a':1}",
  "\0",
  '{"a":1e999}',
  '{"__proto__":{"a":1}}',
  "[".repeat(100_000) + "]".repeat(100_000),
];

/** The path of every field that a JSON schema allows, optional ones included. */
function fieldsOf(schema, path: (string | number)[] = []): (string | number)[][] {
  const children = schema?.items ? [[0, schema.items]] : Object.entries(schema?.properties ?? {});
  return children.flatMap(([key, child]) => [[...path, key], ...fieldsOf(child, [...path, key])]);
}

function withValue(holder, [key, ...rest]: (string | number)[], value: unknown): unknown {
  if (key === undefined) return value;
  const copy = Array.isArray(holder) ? [...holder] : { ...holder };
  return Object.assign(copy, { [key]: withValue(copy[key], rest, value) });
}

/** Where a call to this route can carry a value. */
function placesOf(route: Route): (string | number)[][] {
  const operation = paths[route.path.replace(/:(\w+)/g, "{$1}")][route.method.toLowerCase()];
  return [
    ...operation.parameters.map((each) => [each.in === "path" ? "params" : "query", each.name]),
    ...fieldsOf(operation.requestBody?.content["application/json"]?.schema, ["body"]),
  ];
}

async function expectNoFault(reply: Response, what: unknown) {
  const text = await reply.text();
  expect(reply.status, `${JSON.stringify(what).slice(0, 300)} gave ${text.slice(0, 200)}`).toBeLessThan(500);
  if (!reply.ok) expect(errorReply.parse(JSON.parse(text)).message).not.toBe("");
}

/** An address can carry only well-formed text, and a dot or nothing would name another route. */
const fits = (place: (string | number)[], value: unknown) =>
  place[0] === "body" || (typeof value !== "object" && !["\ud800", "", ".", "..", undefined].includes(value));

test.each(routeTable.map((route) => [routeName(route), route] as const))(
  "%s survives malformed input",
  async (_name, route) => {
    let call = await sample(route);
    // Each of these costs a password hash if it is let through, and all their fields are plain text.
    const isSlow = Object.values(accountRoutes).includes(route) && route.body;
    async function attempt(changes: [(string | number)[], unknown][]) {
      const changed = changes.reduce((each, [place, value]) => withValue(each, place, value), call);
      const reply = await send(server.url, route, changed as SampleCall);
      await expectNoFault(reply, changes);
      // What the call needs may have been used up.
      if (reply.ok && route.method === "DELETE") call = await sample(route);
    }

    const places = placesOf(route);
    for (const place of places)
      for (const value of isSlow ? ["\0", "a\0".repeat(5), "\ud800".repeat(9), 1e308, null, {}] : VALUES)
        if (fits(place, value)) await attempt([[place, value]]);
    if (route.body) for (const body of BODIES) await attempt([[["body"], body]]);

    if (places.length > 0) {
      const anyValue = fc.oneof(
        fc.constantFrom(...VALUES),
        fc.jsonValue(),
        fc.string({ unit: "binary" }),
        fc.double(),
      );
      const change = fc
        .tuple(fc.constantFrom(...places), anyValue)
        .filter(([place, value]) => fits(place, value));
      await fc.assert(fc.asyncProperty(fc.array(change, { minLength: 1, maxLength: 3 }), attempt), {
        numRuns: isSlow ? 5 : 25,
      });
    }

    if (route.upload) {
      const starts = [
        "",
        "\x89PNG\r\n\x1a\n",
        "%PDF-1.7\n",
        "ID3\x04\0\0",
        "PK\x03\x04",
        "\xff\xfe",
        "Date,Fajr\n",
      ];
      const file = fc.tuple(fc.constantFrom(...starts), fc.uint8Array({ maxLength: 6000, size: "max" }));
      await fc.assert(
        fc.asyncProperty(file, ([start, rest]) =>
          attempt([[["form"], fileForm(Buffer.concat([Buffer.from(start, "latin1"), rest]), "a.csv")]]),
        ),
        { numRuns: 40 },
      );
    }

    const headers = [
      { "content-type": "multipart/form-data; boundary=x" },
      { "content-type": "application/json; charset=utf-99" },
      { "content-encoding": "gzip" },
      { "content-encoding": "unknown", authorization: "Bearer \xff", "x-forwarded-for": "not an address" },
    ];
    for (const header of headers) await expectNoFault(await send(server.url, route, call, header), header);

    const [path] = routePath(route, call).split("?");
    const names = Object.keys(route.query?.shape ?? {});
    for (const address of [
      `${path}%E0%A4`,
      `${path}?${names.map((name) => `${name}=1&${name}=%ff&${name}[a]=1`).join("&")}`,
    ])
      await expectNoFault(
        await fetch(server.url + address, {
          method: route.method,
          headers: { authorization: `Bearer ${call.token}` },
        }),
        address,
      );
  },
);

test("whatever was let in can be read out again", async () => {
  for (const route of routeTable.filter(({ method }) => method === "GET")) {
    const call = await sample(route);
    let page = await send(server.url, route, { ...call, query: { ...call.query, limit: LIMITS.page } });
    for (;;) {
      expect([routeName(route), page.status]).toEqual([routeName(route), 200]);
      const { nextCursor } = route.output
        ? await page.json()
        : { nextCursor: await page.text().then(() => null) };
      if (!nextCursor) break;
      page = await send(server.url, route, {
        ...call,
        query: { ...call.query, limit: 7, cursor: nextCursor },
      });
    }
  }
});

test("a body, a text or a page past its limit is refused with the limit", async () => {
  const { create } = collectionRoutes.news;
  const refusal = (status: number, limit: number) => ({
    status,
    message: expect.stringContaining(String(limit)),
  });
  const article = (length: number) => server.admin(create, { body: newsInput({ body: "a".repeat(length) }) });
  await expect(article(LIMITS.jsonBytes)).rejects.toMatchObject(refusal(413, LIMITS.jsonBytes));
  await expect(article(LIMITS.longText + 1)).rejects.toMatchObject(refusal(422, LIMITS.longText));
  expect((await article(LIMITS.longText)).body).toHaveLength(LIMITS.longText);
  await expect(server.guest(contentRoutes.news, { query: { limit: LIMITS.page + 1 } })).rejects.toMatchObject(
    refusal(422, LIMITS.page),
  );
});

test("a link is https or our own media", async () => {
  const links = {
    news: ["imageUrl"],
    podcast: ["audioUrl"],
    magazine: ["coverUrl", "pdfUrl"],
  };
  const setters = [
    (streamUrl: string) => server.admin(adminRoutes.putOrganisation, { body: { streamUrl } }),
    ...Object.entries(links).flatMap(([kind, fields]) =>
      fields.map((field) => (link: string) => server.publish[kind]({ [field]: link })),
    ),
  ];
  const refused = [
    "http://example.org/a",
    "javascript:alert(1)",
    "data:text/html,a",
    "//example.org/a",
    "file:///etc/hosts",
    "/api/me",
    "/media/../api/me",
    "https:///a",
  ];
  for (const set of setters) {
    for (const link of refused) await expect(set(link), link).rejects.toMatchObject({ status: 422 });
    for (const link of ["https://example.org/a.mp3?b=c", "/media/audio/a.mp3"])
      expect(Object.values(await set(link))).toContain(link);
  }
});

test("a body that is not JSON is refused, and never taken for an empty one", async () => {
  await server.admin(adminRoutes.putOrganisation, { body: { name: "Kept" } });
  const call = { token: server.adminSession.token, body: "name=Other" };
  const reply = await send(server.url, adminRoutes.putOrganisation, call, {
    "content-type": "application/x-www-form-urlencoded",
  });
  expect(reply.status).toBe(422);
  expect((await server.guest(contentRoutes.organisation)).name).toBe("Kept");
});
