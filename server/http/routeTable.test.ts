import { Validator } from "@seriousme/openapi-schema-validator";
import { describe, expect, test } from "vitest";
import { readReply } from "@shared/apiClient";
import { accountRoutes } from "@shared/routes/account";
import { adminRoutes } from "@shared/routes/admin";
import { collectionRoutes } from "@shared/routes/collections";
import { contentRoutes } from "@shared/routes/content";
import { memberRoutes } from "@shared/routes/member";
import { routeTable } from "@shared/routes/table";
import { ESTIMATE, LETTER, routeName, sampleCalls, send } from "@testing/sampleCalls";
import { serverForTests } from "@testing/serverInProcess";
import { MEMBER_PASSWORD } from "@testing/settings";
import { endpoints } from "../endpoints";

const server = serverForTests();

describe("the table", () => {
  test("every route has exactly one endpoint, and every endpoint a route of its own", () => {
    const names = routeTable.map(routeName).sort();
    expect(endpoints.map(({ route }) => routeName(route)).sort()).toEqual(names);
    expect(new Set(names).size).toBe(names.length);
    for (const { route } of endpoints) expect(routeTable, routeName(route)).toContain(route);
  });

  test("a path declares its parameters, and its prefix says who may call it", () => {
    for (const route of routeTable) {
      const inPath = [...route.path.matchAll(/:(\w+)/g)].map(([, name]) => name);
      expect(Object.keys(route.params?.shape ?? {}), routeName(route)).toEqual(inPath);
      expect(route.access === "admin", routeName(route)).toBe(route.path.startsWith("/admin/"));
      if (/^\/me\b/.test(route.path)) expect(route.access, routeName(route)).toBe("member");
    }
  });

  test("only public reads are cached", () => {
    for (const { route } of endpoints.filter(({ cache }) => cache))
      expect([route.method, route.access], route.path).toEqual(["GET", "anyone"]);
  });

  test("the OpenAPI document is valid, and has every route with its inputs and who may call it", async () => {
    const document = await server.guest(contentRoutes.openApi);
    expect(await new Validator().validate(structuredClone(document))).toEqual({ valid: true });
    for (const route of routeTable) {
      const operation = document.paths[route.path.replace(/:(\w+)/g, "{$1}")][route.method.toLowerCase()];
      expect(operation.security.length > 0).toBe(route.access !== "anyone");
      expect(operation.requestBody !== undefined).toBe(Boolean(route.body ?? route.upload));
      for (const { name, schema } of operation.parameters)
        expect(schema.type, `${routeName(route)} ${name}`).toBeDefined();
    }
    const { properties, required } =
      document.paths["/admin/news"].post.requestBody.content["application/json"].schema;
    expect(required).toEqual(["title", "body"]);
    expect(properties.title).toMatchObject({ type: "string" });
  });
});

test("every route refuses callers below its level, and then answers its own as it declares", async () => {
  const sample = await sampleCalls(server);
  const member = await server.newMember();
  const signedOut = await server.newMember();
  await signedOut.api(accountRoutes.signOut);
  const strangers = [undefined, "made-up", signedOut.token].map((token) => [token, 401] as const);
  const refusals = { anyone: [], member: strangers, admin: [...strangers, [member.token, 403] as const] };

  for (const route of routeTable) {
    const call = await sample(route);
    for (const [token, status] of refusals[route.access]) {
      const refusal = await send(server.url, route, { ...call, token });
      expect([routeName(route), refusal.status]).toEqual([routeName(route), status]);
      expect(Object.keys(await refusal.json())).toEqual(["message"]);
    }

    const reply = await send(server.url, route, call);
    const text = await reply.text();
    const expected = route.status ?? (route.output || route.download ? 200 : 204);
    expect(reply.status, `${routeName(route)}: ${text}`).toBe(route === accountRoutes.setUp ? 409 : expected);
    if (!reply.ok) continue;
    readReply(route, reply.status, reply.headers.get("content-type"), text);
    expect(text, routeName(route)).not.toMatch(/passwordHash|tokenHash|\$argon2/);
    if (route.access !== "anyone") expect(reply.headers.get("cache-control")).toBe("no-store");
  }
});

test("no route lets a member or a guest read or change another's letters, estimates, notices or places", async () => {
  const owner = await server.newMember({ displayName: "private-name" });
  await server.admin(adminRoutes.putRate, { params: { ageGroup: "youth" }, body: { percent: 1 } });
  const [kept, deleted] = [await server.publish.event(), await server.publish.event()];
  for (const { id } of [kept, deleted])
    await owner.api(memberRoutes.register, { params: { id }, body: { contact: "private-contact" } });
  await server.admin(collectionRoutes.events.remove, { params: { id: deleted.id } });
  const requestId = crypto.randomUUID();
  await owner.api(memberRoutes.submitLetter, { body: { ...LETTER, body: "private-words", requestId } });
  await owner.api(memberRoutes.saveEstimate, { body: ESTIMATE });

  const { letters, estimates, notices, registrations } = memberRoutes;
  const holdings = async () => ({
    account: await owner.api(accountRoutes.me),
    // Without the event inside a registration, whose counts anyone may change.
    lists: await Promise.all(
      [letters, estimates, notices, registrations].map(async (list) =>
        (await owner.api(list)).items.map((item) => ({ ...item, event: undefined })),
      ),
    ),
  });
  const before = await holdings();
  const ownIds = [owner.user.id, ...before.lists.map(([item]) => item.id)];
  const secrets = new RegExp([...ownIds, "private-", owner.user.email].join("|"));

  // Every call is aimed at each of the owner's records, by path, query and body at once.
  const sample = await sampleCalls(server);
  for (const route of routeTable.filter(({ access }) => access !== "admin")) {
    for (const id of [...ownIds, kept.id]) {
      const call = await sample(route);
      const aim = { id, userId: owner.user.id };
      const reply = await send(server.url, route, {
        ...call,
        params: { id },
        query: { ...call.query, ...aim },
        body: route.body && { ...(call.body as object), ...aim, ids: ownIds, requestId },
      });
      expect(await reply.text(), routeName(route)).not.toMatch(secrets);
    }
  }
  expect(await holdings()).toEqual(before);
});

test("nobody sets their own role", async () => {
  const body = { email: "climber@example.org", password: MEMBER_PASSWORD, displayName: "C", homeState: "NT" };
  const { token, user } = await (
    await send(server.url, accountRoutes.signUp, { body: { ...body, role: "admin" } })
  ).json();
  const changed = await send(server.url, accountRoutes.updateMe, { token, body: { role: "admin" } });
  const granted = await send(server.url, adminRoutes.setRole, {
    token,
    params: user,
    body: { role: "admin" },
  });
  expect([user.role, (await changed.json()).role, granted.status]).toEqual(["member", "member", 403]);
});
