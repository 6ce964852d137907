import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { adminRoutes } from "@shared/routes/admin";
import { collectionRoutes } from "@shared/routes/collections";
import { memberRoutes } from "@shared/routes/member";
import { serverForTests } from "@testing/serverInProcess";

const server = serverForTests();
const submit = ({ api }, values = {}) =>
  api(memberRoutes.submitLetter, {
    body: { recipientType: "head", subject: "Subject", body: "Body", ...values },
  });
const lettersOf = async ({ api }) => (await api(memberRoutes.letters)).items;

test("a letter reaches the inbox without an e-mail address, and only an admin changes its status", async () => {
  const [writer, other] = [await server.newMember({ displayName: "The Writer" }), await server.newMember()];
  const { id, status } = await submit(writer, { status: "forwarded" });
  const change = { params: { id }, body: { status: "received" } } as const;
  expect(status).toBe("submitted");

  const inbox = await server.admin(adminRoutes.letters);
  expect(inbox.items).toContainEqual(expect.objectContaining({ id, senderName: "The Writer" }));
  expect(JSON.stringify(inbox)).not.toContain("@");

  await expect(writer.api(adminRoutes.setLetterStatus, change)).rejects.toMatchObject({ status: 403 });
  await expect(other.api(memberRoutes.letter, { params: { id } })).rejects.toMatchObject({ status: 404 });
  expect(await lettersOf(other)).toEqual([]);
  await server.admin(adminRoutes.setLetterStatus, change);
  expect(await lettersOf(writer)).toMatchObject([{ id, status: "received" }]);
});

test("a letter marked as a draft is refused, since it could not be taken back", async () => {
  const member = await server.newMember();
  await expect(submit(member, { status: "draft" })).rejects.toMatchObject({ status: 422 });
  expect(await lettersOf(member)).toEqual([]);
});

test("the length limits count characters, and a blank does not count as text", async () => {
  const member = await server.newMember();
  const longest = { subject: "🕌".repeat(150), body: "س".repeat(5000) };
  expect(await submit(member, longest)).toMatchObject(longest);
  for (const [field, value] of [
    ["subject", "a".repeat(151)],
    ["subject", " "],
    ["body", "a".repeat(5001)],
    ["body", "\n"],
  ])
    await expect(submit(member, { [field]: value })).rejects.toMatchObject({
      status: 422,
      fields: { [field]: expect.any(String) },
    });
  expect(await lettersOf(member)).toHaveLength(1);
});

test("retries make one letter, cannot rewrite it, and do not collide with another member's", async () => {
  const [member, other] = [await server.newMember(), await server.newMember()];
  const requestId = randomUUID();
  const tries = await Promise.all([1, 2, 3, 4].map(() => submit(member, { requestId })));
  expect(new Set(tries.map(({ id }) => id)).size).toBe(1);
  await expect(submit(member, { requestId, body: "Reworded" })).rejects.toMatchObject({ status: 409 });
  expect(await lettersOf(member)).toMatchObject([{ body: "Body" }]);
  expect(await submit(other, { requestId, body: "Another's" })).toMatchObject({ userId: other.user.id });
});

test("a letter to an office needs one that exists, and keeps its title once the office is deleted", async () => {
  const member = await server.newMember();
  const { id } = await server.publish.officer({ officeTitle: "Treasurer" });
  const toOffice = { recipientType: "office", officerId: id };
  const refused = { status: 422, fields: { officerId: expect.any(String) } };
  await expect(submit(member, { recipientType: "office" })).rejects.toMatchObject(refused);
  await submit(member, toOffice);

  await server.admin(collectionRoutes.officers.remove, { params: { id } });
  await expect(submit(member, toOffice)).rejects.toMatchObject(refused);
  expect(await lettersOf(member)).toMatchObject([{ recipientTitle: "Treasurer", officerId: null }]);
});

test("a stale inbox cannot undo another admin's status, though a retry goes through", async () => {
  const member = await server.newMember();
  const { id } = await submit(member);
  const change = (status) =>
    server.admin(adminRoutes.setLetterStatus, { params: { id }, body: { status, from: "submitted" } });
  expect(await change("forwarded")).toEqual(await change("forwarded"));
  await expect(change("received")).rejects.toMatchObject({ status: 409 });
  expect(await lettersOf(member)).toMatchObject([{ status: "forwarded" }]);
});
