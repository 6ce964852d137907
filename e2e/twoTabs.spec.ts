import { MEMBER_PASSWORD } from "@testing/settings";
import { expect, test } from "./support/test";

test("two tabs keep each other's drafts, and both follow a change of member", async ({
  page,
  context,
  open,
  backend,
}) => {
  const [first, second] = [
    await backend.newMember(),
    await backend.newMember({ displayName: "Second Member" }),
  ];
  await open("/letters/compose", { session: first });
  const other = await context.newPage();
  await other.goto("/letters/compose");
  for (const [tab, subject] of [
    [page, "From one tab"],
    [other, "From the other"],
  ] as const) {
    await tab.getByLabel("Subject").fill(subject);
    await tab.getByRole("button", { name: "Save draft" }).click();
    await expect(page.getByRole("button", { name: new RegExp(`^${subject}`) })).toBeVisible();
  }
  await expect(other.getByRole("button", { name: /^From one tab/ })).toBeVisible();

  await other.goto("/profile");
  await other.getByRole("button", { name: "Sign out" }).click();
  await expect(page.getByText("From one tab")).toBeHidden();
  const memberKeys = () =>
    page.evaluate(() => Object.keys(localStorage).filter((key) => key.includes('"member"')));
  await expect.poll(memberKeys).toEqual([]);

  await other.getByRole("button", { name: "Sign in" }).click();
  await other.getByLabel("E-mail").fill(second.user.email);
  await other.getByLabel("Password", { exact: true }).fill(MEMBER_PASSWORD);
  await other.getByLabel("Password", { exact: true }).press("Enter");
  await expect(page.getByText("No letters yet")).toBeVisible();
  await expect(other.getByRole("button", { name: "Name Second Member" })).toBeVisible();
});
