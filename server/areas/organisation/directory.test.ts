import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { adminRoutes } from "@shared/routes/admin";
import { collectionRoutes } from "@shared/routes/collections";
import { contentRoutes } from "@shared/routes/content";
import { serverForTests } from "@testing/serverInProcess";

const server = serverForTests();
const entries = async () => (await server.guest(contentRoutes.officers)).items;
const titles = async () => (await entries()).map((entry) => entry.officeTitle).join("");
const move = (id: string, direction: "up" | "down") =>
  server.admin(adminRoutes.moveOfficer, { params: { id }, body: { direction } });

test("entries go last when added, keep their place when edited, and move one place at a time", async () => {
  const add = (officeTitle: string) => server.publish.officer({ officeTitle, order: undefined });
  const [a, b, c] = [await add("A"), await add("B"), await add("C")];
  await server.admin(collectionRoutes.officers.update, {
    params: { id: a.id },
    body: { officeTitle: "A", holderName: "Another Holder" },
  });
  await move(a.id, "up");
  await move(c.id, "down");
  expect(await titles()).toBe("ABC");

  await move(c.id, "up");
  await move(a.id, "down");
  expect(await titles()).toBe("CAB");
  await expect(
    server.admin(collectionRoutes.officers.update, { params: { id: b.id }, body: b }),
  ).rejects.toMatchObject({ status: 409 });
  await expect(move(randomUUID(), "up")).rejects.toMatchObject({ status: 404 });
});

test("entries that share a number still change places", async () => {
  for (const officeTitle of "XY") await server.publish.officer({ officeTitle, order: 0 });
  const [first, second] = await entries();
  await move(second!.id, "up");
  expect((await entries()).slice(0, 2)).toMatchObject([{ id: second!.id }, { id: first!.id }]);
});
