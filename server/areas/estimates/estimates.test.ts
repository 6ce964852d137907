import { expect, test } from "vitest";
import { adminRoutes } from "@shared/routes/admin";
import { memberRoutes } from "@shared/routes/member";
import { serverForTests } from "@testing/serverInProcess";

const server = serverForTests();
const save = ({ api }, values = {}) =>
  api(memberRoutes.saveEstimate, { body: { income: 1000, period: "weekly", ageGroup: "youth", ...values } });
const estimatesOf = async ({ api }) => (await api(memberRoutes.estimates)).items;
const publishRate = (percent) =>
  server.admin(adminRoutes.putRate, { params: { ageGroup: "youth" }, body: { percent } });

test("an estimate is worked out by the server, keeps its figures, and is its owner's alone", async () => {
  const [member, other] = [await server.newMember(), await server.newMember()];
  await publishRate(1);
  const { id } = await save(member, { annual: 1, monthly: 1 });
  await publishRate(2);
  expect(await estimatesOf(other)).toEqual([]);
  await expect(other.api(memberRoutes.deleteEstimate, { params: { id } })).rejects.toMatchObject({
    status: 404,
  });
  expect(await estimatesOf(member)).toMatchObject([{ income: 1000, annual: 520, monthly: 43.33 }]);

  await member.api(memberRoutes.deleteEstimate, { params: { id } });
  expect(await estimatesOf(member)).toEqual([]);
});

test("the largest estimate is stored exactly; an income out of range, or a group with no rate, is refused", async () => {
  const member = await server.newMember();
  await publishRate(100);
  expect(await save(member, { income: 10_000_000 })).toMatchObject({
    annual: 520_000_000,
    monthly: 43_333_333.33,
  });
  for (const income of [-1, 10_000_000.01, 1.001, "1000"])
    await expect(save(member, { income })).rejects.toMatchObject({ status: 422 });
  await expect(save(member, { ageGroup: "child" })).rejects.toMatchObject({ status: 409 });
  expect(await estimatesOf(member)).toHaveLength(1);
});
