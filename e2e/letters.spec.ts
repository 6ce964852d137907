import type { Page } from "@playwright/test";
import { accountRoutes } from "@shared/routes/account";
import { memberRoutes } from "@shared/routes/member";
import { MEMBER_PASSWORD } from "@testing/settings";
import { expect, expectAccessible, test } from "./support/test";

const press = (page: Page, name: string | RegExp) => page.getByRole("button", { name, exact: true }).click();

async function signIn(page: Page, email: string) {
  await page.getByLabel("E-mail").fill(email);
  await page.getByLabel("Password").fill(MEMBER_PASSWORD);
  await page.getByLabel("Password").press("Enter");
}

/** The server takes the next letter, but its answer never arrives. */
function loseNextAnswer(page: Page) {
  return page.route("**/api/me/letters", async (route) => {
    if (route.request().method() !== "POST") return route.fallback();
    await route.fetch();
    await route.abort();
    await page.unrouteAll();
  });
}

test("a guest signs in to message an office, on a page without a secure context", async ({
  page,
  backend,
  open,
}) => {
  await page.addInitScript(() => Reflect.deleteProperty(Crypto.prototype, "randomUUID"));
  const member = await backend.newMember();
  await open("/directory");
  await expect(page.getByText("No directory entries yet")).toBeVisible();
  await backend.publish.officer({ officeTitle: "Treasurer", holderName: "Sample Holder" });
  await page.reload();
  await expect(page.getByText("Sample Holder")).toBeVisible();
  await expectAccessible(page);
  await press(page, /^Treasurer/);
  await press(page, "Send message");
  await signIn(page, member.user.email);
  await expect(page.getByRole("heading", { name: "Treasurer" })).toBeVisible();
  await expectAccessible(page);
  await press(page, "Send message");

  await page.getByLabel("Subject").fill("s".repeat(151));
  await press(page, "Submit");
  await expect(page.getByLabel("Subject")).toHaveAccessibleDescription("Use at most 150 characters");
  await expect(page.getByLabel("Body")).toHaveAccessibleDescription("Fill this in");
  await expectAccessible(page);
  await page.getByLabel("Subject").fill("Receipts");
  await page.getByLabel("Body").pressSequentially("<b>Where</b> is mine?");
  await page.reload();
  await expect(page.getByLabel("Body")).toHaveValue("<b>Where</b> is mine?");
  await press(page, "Submit");
  await expect(page.getByText("To Treasurer")).toBeVisible();
  await expect(page.getByText("<b>Where</b> is mine?")).toBeVisible();
  await expectAccessible(page);
});

test("a submit whose answer is lost makes one letter when retried, and a second only if reworded and confirmed", async ({
  page,
  backend,
  open,
}) => {
  const member = await backend.newMember();
  const bodies = async () => (await member.api(memberRoutes.letters)).items.map(({ body }) => body);
  async function submitInVain(text: string) {
    await press(page, "Compose a letter");
    await page.getByLabel("Subject").fill(text);
    await page.getByLabel("Body").fill(text);
    await loseNextAnswer(page);
    await press(page, "Submit");
    await expect(page.getByRole("alert")).toContainText("Can't reach the server");
  }
  await open("/letters", { session: member });
  await expect(page.getByText("No letters yet")).toBeVisible();

  await submitInVain("First");
  await page.reload();
  await press(page, "Submit");
  await expect(page.getByText(/cannot be edited/)).toBeVisible();
  expect(await bodies()).toEqual(["First"]);

  await page.goto("/letters");
  await submitInVain("Second");
  await page.getByLabel("Body").fill("Second, reworded");
  await press(page, "Submit");
  await expect(page.getByRole("alert")).toContainText(
    "An earlier version of this letter was already submitted",
  );
  await press(page, "Submit");
  await expect(page.getByText(/cannot be edited/)).toBeVisible();
  expect(await bodies()).toEqual(["Second, reworded", "Second", "First"]);
  await press(page, "Back");
  await expect(page.getByText(/^(Draft|Submitted)$/)).toHaveText(["Submitted", "Submitted", "Submitted"]);
});

test("a draft outlasts an ended session, is hidden from the next account, and can be deleted", async ({
  page,
  backend,
  open,
}) => {
  const [writer, other] = [await backend.newMember(), await backend.newMember()];
  await open("/letters/compose", { session: writer });
  await page.getByLabel("Subject").fill("Private");
  await page.getByLabel("Body").fill("For my eyes");
  await writer.api(accountRoutes.signOut);
  await press(page, "Submit");
  await signIn(page, other.user.email);
  await expect(page.getByLabel("Subject")).toHaveValue("");
  await page.goto("/letters");
  await expect(page.getByText("No letters yet")).toBeVisible();

  await page.goto("/profile");
  await press(page, "Sign out");
  await page.goto("/letters");
  await press(page, "Sign in");
  await signIn(page, writer.user.email);
  await press(page, /^Private/);
  await expect(page.getByLabel("Body")).toHaveValue("For my eyes");
  await press(page, "Save draft");
  await expect(page).toHaveURL("/letters");
  await expectAccessible(page);
  await press(page, "Delete draft: Private");
  await press(page, "Delete");
  await expect(page.getByText("No letters yet")).toBeVisible();
});
