import { expect, test } from "vitest";
import { adminRoutes } from "@shared/routes/admin";
import { contentRoutes } from "@shared/routes/content";
import { serverForTests } from "@testing/serverInProcess";

const server = serverForTests();
const conflict = { status: 409 };

const kinds = {
  pledge: {
    put: (version?: number) =>
      server.admin(adminRoutes.putPledge, {
        params: { id: "youth" },
        body: { originalText: "نص", englishText: "Text", version },
      }),
    remove: () => server.admin(adminRoutes.deletePledge, { params: { id: "youth" } }),
    count: async () => (await server.guest(contentRoutes.pledges)).items.length,
  },
  rate: {
    put: (version?: number) =>
      server.admin(adminRoutes.putRate, { params: { ageGroup: "youth" }, body: { percent: 1, version } }),
    remove: () => server.admin(adminRoutes.deleteRate, { params: { ageGroup: "youth" } }),
    count: async () => (await server.guest(contentRoutes.rates)).items.length,
  },
};

test.each(Object.entries(kinds))(
  "an edit of a %s is refused once another admin has made, saved, deleted or remade it",
  async (_, { put, remove, count }) => {
    const first = await put(0);
    await expect(put(0)).rejects.toMatchObject(conflict);
    const second = await put(first.version);
    await expect(put(first.version)).rejects.toMatchObject(conflict);

    await remove();
    await expect(put(second.version)).rejects.toMatchObject(conflict);
    expect(await count()).toBe(0);
    await expect(remove()).rejects.toMatchObject({ status: 404 });

    await put(0);
    await expect(put(first.version)).rejects.toMatchObject(conflict);
    await put();
    expect(await count()).toBe(1);
  },
);

test("of two admins who save the organisation from one version, one is refused", async () => {
  const { version } = await server.guest(contentRoutes.organisation);
  const results = await Promise.allSettled(
    ["One", "Two"].map((name) => server.admin(adminRoutes.putOrganisation, { body: { name, version } })),
  );
  const saved = results.flatMap((result) => (result.status === "fulfilled" ? result.value : []));
  expect(saved).toEqual([await server.guest(contentRoutes.organisation)]);
});
