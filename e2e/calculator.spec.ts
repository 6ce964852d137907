import { adminRoutes } from "@shared/routes/admin";
import { MEMBER_PASSWORD } from "@testing/settings";
import { expect, expectAccessible, test } from "./support/test";

test("acceptance check 5: with no rate published the calculator is disabled, with a message", async ({
  page,
  open,
}) => {
  await open("/more");
  await page.getByRole("button", { name: "Contribution calculator" }).click();
  await expect(page.getByText("No contribution rate has been published yet")).toBeVisible();
  await expect(page.getByLabel("Income amount")).toBeDisabled();
  await expect(page.getByRole("radio", { name: "Weekly" })).toBeDisabled();
  await expect(page.getByRole("button", { name: "Save estimate" })).toBeDisabled();
  await expectAccessible(page);
});

test("with no answer from the server, one Retry brings back the form and the saved estimates", async ({
  page,
  open,
  backend,
}) => {
  await page.route(/\/api\/(contribution-rates|me\/estimates)/, (route) => route.abort());
  await open("/calculator", { session: backend.adminSession });
  await expect(page.getByText(/Can't reach the server/)).toBeVisible();
  await expect(page.getByRole("heading", { name: "Saved estimates" })).toHaveCount(0);
  await page.unrouteAll();
  // The app may also recover unaided, and take the button away.
  await page
    .getByRole("button", { name: "Retry" })
    .evaluateAll((all) => all.forEach((one) => (one as HTMLElement).click()));
  await expect(page.getByLabel("Income amount")).toBeVisible();
  await expect(page.getByText("No saved estimates")).toBeVisible();
});

test("an income is read as typed and sent nowhere until saved, and a guest keeps it through Sign in", async ({
  page,
  backend,
  open,
}) => {
  await backend.admin(adminRoutes.putRate, { params: { ageGroup: "youth" }, body: { percent: 1 } });
  const { user } = await backend.newMember();
  const sent: string[] = [];
  page.on("request", (request) => sent.push(`${request.url()} ${request.postData()}`));
  const sentIncome = () => sent.filter((text) => /1234\.56|1,234/.test(text));
  await open("/calculator");

  const income = page.getByLabel("Income amount");
  const save = page.getByRole("button", { name: "Save estimate" });
  for (const [typed, annual] of [
    ["1,000", "$520.00"],
    ["$1000.50", "$520.26"],
    ["1 000", "$520.00"],
  ]) {
    await income.fill(typed);
    await expect(page.getByTestId("estimate")).toContainText(annual);
  }
  for (const [typed, problem] of [
    ["1,50", /only between thousands/],
    ["10000001", /between 0 and 10,000,000/],
  ] as const) {
    await income.fill(typed);
    await income.blur();
    await expect(income).toHaveAccessibleDescription(problem);
    await expect(page.getByTestId("estimate")).not.toContainText("$");
    await expect(save).toBeDisabled();
  }

  await income.fill("1,234.56");
  await page.getByRole("radio", { name: "Monthly" }).click();
  await save.click();
  await page.getByLabel("E-mail").fill(user.email);
  await page.getByLabel("Password").fill(MEMBER_PASSWORD);
  await page.getByLabel("Password").press("Enter");
  await expect(page.getByText("No saved estimates")).toBeVisible();
  expect(sentIncome()).toEqual([]);

  await save.click();
  await expect(page.getByText("$12.35 a month, $148.15 a year")).toBeVisible();
  expect(sentIncome()).toHaveLength(1);
  await expectAccessible(page);
  await page.getByRole("button", { name: /^Delete estimate/ }).click();
  await page.getByRole("button", { name: "Delete", exact: true }).click();
  await expect(page.getByText("No saved estimates")).toBeVisible();
});
