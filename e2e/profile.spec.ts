import { accountRoutes } from "@shared/routes/account";
import { MEMBER_PASSWORD } from "@testing/settings";
import { expect, expectAccessible, test } from "./support/test";

test("a member changes their name, home state, toggles, appearance and password, then deletes the account", async ({
  page,
  backend,
  open,
}) => {
  const member = await backend.newMember();
  const press = (name: string | RegExp) => page.getByRole("button", { name, exact: true }).click();
  await open("/profile", { session: member });
  await press(/^Name/);
  await page.getByLabel("Display name").fill("Renamed Member");
  await expectAccessible(page);
  await press("Save");
  await press(/^Home state/);
  await page.getByRole("radio", { name: /^NT/ }).click();
  await expect
    .poll(() => member.api(accountRoutes.me))
    .toMatchObject({ displayName: "Renamed Member", homeState: "NT" });
  await page.getByRole("switch", { name: /^Event notices/ }).click();
  await page.getByRole("switch", { name: "Isha reminder" }).click();
  await expectAccessible(page);
  await page.getByRole("radio", { name: "Dark" }).click();

  await page.reload();
  await expect(page.getByRole("switch", { checked: true })).toHaveText(["Isha reminder"]);
  await expect(page.locator("body")).toHaveCSS("background-color", "rgb(18, 18, 18)");
  await page.getByRole("radio", { name: "Auto" }).click();

  await press(/^About/);
  await expect(page.getByText(/GeoNames/)).toBeVisible();
  await expectAccessible(page);
  await press("Back");

  await press("Change password");
  await page.getByLabel("Current password").fill("not my password");
  await page.getByLabel("New password").fill("another password");
  await press("Change password");
  await expect(page.getByLabel("Current password")).toHaveAccessibleDescription(
    "This password is not right.",
  );
  await expectAccessible(page);
  await page.getByLabel("Current password").fill(MEMBER_PASSWORD);
  await press("Change password");
  await press("Done");

  await press("Delete account");
  await page.getByLabel("Password").fill("another password");
  await expectAccessible(page);
  await press("Delete my account");
  await press("Done");
  await expect(page).toHaveURL("/");
  await expect(member.api(accountRoutes.me)).rejects.toMatchObject({ status: 401 });
});
