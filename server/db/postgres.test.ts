import { randomUUID } from "node:crypto";
import { sql } from "drizzle-orm";
import { describe, expect, onTestFinished, test } from "vitest";
import { createApiClient } from "@shared/apiClient";
import { accountRoutes } from "@shared/routes/account";
import { adminRoutes } from "@shared/routes/admin";
import { collectionRoutes } from "@shared/routes/collections";
import { contentRoutes } from "@shared/routes/content";
import { memberRoutes } from "@shared/routes/member";
import { connect } from "@testing/backend";
import { emptyDatabase, onPostgres } from "@testing/databases";
import { faultyNetwork } from "@testing/faultyNetwork";
import { ENGINE, installationsForTests } from "@testing/installations";
import { upload } from "@testing/sampleCalls";
import { startServer } from "@testing/serverInProcess";
import { MEMBER_PASSWORD } from "@testing/settings";

// Far below the minute for which the cache would otherwise keep a reply.
const SOON = { timeout: 20_000 };

describe.runIf(ENGINE === "postgres")("several processes on one PostgreSQL", () => {
  const install = installationsForTests();

  test("started together on an empty database, they migrate once and behave as one", async () => {
    const { start } = await install();
    const [one, two, three] = await Promise.all([start(), start(), start()]);
    expect((await one.admin(adminRoutes.people)).items).toHaveLength(1);

    const seen = (server: typeof one) => async () => (await server.guest(contentRoutes.centres)).items;
    for (const server of [two, three]) expect(await seen(server)()).toEqual([]);
    const centre = await one.publish.centre();
    for (const server of [two, three]) await expect.poll(seen(server), SOON).toEqual([centre]);

    const { url } = await upload(one.admin);
    expect((await fetch(two.url + url)).status).toBe(200);

    const member = await one.newMember();
    const atTwo = createApiClient(two.url, member.token);
    const setRole = (role: "admin" | "member") =>
      three.admin(adminRoutes.setRole, { params: member.user, body: { role } });
    await setRole("admin");
    expect((await atTwo(adminRoutes.letters)).items).toEqual([]);
    await setRole("member");
    await expect(atTwo(adminRoutes.letters)).rejects.toMatchObject({ status: 403 });
    await member.api(accountRoutes.signOut);
    await expect(atTwo(accountRoutes.me)).rejects.toMatchObject({ status: 401 });

    const wrong = { body: { email: member.user.email, password: `not ${MEMBER_PASSWORD}` } };
    for (let tries = 0; tries < 10; tries++)
      await expect(one.guest(accountRoutes.signIn, wrong)).rejects.toMatchObject({ status: 401 });
    await expect(two.guest(accountRoutes.signIn, wrong)).rejects.toMatchObject({ status: 429 });

    const event = await one.publish.event({ capacity: 5 });
    const crowd = await Promise.all(
      Array.from({ length: 30 }, (_, index) => [one, two, three][index % 3].newMember()),
    );
    const places = await Promise.all(crowd.map(({ api }) => api(memberRoutes.register, { params: event })));
    expect(places.filter(({ status }) => status === "registered")).toHaveLength(5);
  });

  test.each(["refusing", "silent"] as const)(
    "with the database %s, calls fail clearly; then all recovers",
    async (fault) => {
      const { start, settings } = await install();
      const network = await faultyNetwork(settings.DATABASE_URL);
      onTestFinished(network.close);
      const server = await start({ DATABASE_URL: network.url });
      const other = await start();
      const { api } = await server.newMember();
      const event = await server.publish.event();
      const down = { status: 503, message: expect.stringContaining("cannot reach its database") };
      // More at once than there are connections, so that one lost in each outage would show.
      const rush = () => Array.from({ length: 40 }, () => api(memberRoutes.register, { params: event }));

      for (let outage = 0; outage < 2; outage++) {
        await Promise.all(rush());
        await server.guest(contentRoutes.centres);
        network.become(fault);
        await Promise.all(
          [...rush(), server.newMember()].map((call) => expect(call).rejects.toMatchObject(down)),
        );
        await expect(server.guest(contentRoutes.health)).rejects.toMatchObject(down);
        const missed = await other.publish.centre();

        network.become("up");
        await expect.poll(() => server.guest(contentRoutes.health), SOON).toEqual({ status: "ok" });
        await expect
          .poll(async () => (await server.guest(contentRoutes.centres)).items, SOON)
          .toContainEqual(missed);
      }
      expect(new Set((await Promise.all(rush())).map(({ id }) => id)).size).toBe(1);
      expect(server.output()).not.toContain("A request failed");
      expect(await server.stop("SIGTERM")).toBe(0);
    },
  );

  test("connections that the database ends in the middle of writes give 503s, and no crash", async () => {
    const server = await startServer();
    onTestFinished(server.close);
    const { admin, publish, guest } = await connect(server.url);
    const officer = await publish.officer();
    const edit = () =>
      admin(collectionRoutes.officers.update, { params: officer, body: { ...officer, version: undefined } });
    const others = sql`from pg_stat_activity where datname = current_database() and pid <> pg_backend_pid()`;

    await server.db.transaction(async (tx) => {
      await tx.execute(sql`lock table officers`);
      const blocked = expect(edit()).rejects.toMatchObject({ status: 503 });
      await expect
        .poll(() => tx.$count(sql`pg_locks`, sql`not granted and relation = 'officers'::regclass`), SOON)
        .toBe(1);
      await tx.execute(sql`select pg_terminate_backend(pid) ${others}`);
      await blocked;
    });
    await expect.poll(() => guest(contentRoutes.health), SOON).toEqual({ status: "ok" });
    expect((await edit()).version).toBe(2);
  });

  test("an owner who is no superuser can set the database up, and any other user is told why not", async () => {
    const { start, settings } = await install();
    const url = Object.assign(new URL(settings.DATABASE_URL), {
      username: `user_${randomUUID().slice(0, 8)}`,
    });
    await onPostgres(`create role ${url.username} login password '${url.password}'`);
    await expect(start({ DATABASE_URL: url.href })).rejects.toThrow(
      /^The database could not be set up: permission denied .* Its user must own it.*\n$/,
    );
    await onPostgres(`alter database ${url.pathname.slice(1)} owner to ${url.username}`);
    const { admin } = await start({ DATABASE_URL: url.href });
    expect((await admin(adminRoutes.people, { query: { q: "admin" } })).items).toHaveLength(1);
  });

  test("a database that is not there is named at start", async () => {
    const { url, drop } = await emptyDatabase();
    await drop();
    await expect((await install()).start({ DATABASE_URL: url })).rejects.toThrow(
      /^Cannot connect to PostgreSQL: database "\w+" does not exist. Check DATABASE_URL.\n$/,
    );
  });
});
