import { expect, type Page } from "@playwright/test";

export async function press(
  page: Page,
  name: string | RegExp,
  role: "button" | "radio" | "tab" | "switch" = "button",
) {
  await page.getByRole(role, { name, exact: true }).click();
}

/** Types into each field, by its label. */
export async function fill(page: Page, fields: Record<string, string>) {
  for (const [name, text] of Object.entries(fields))
    await page.getByRole("textbox", { name, exact: true }).fill(text);
}

export async function save(page: Page, name: string) {
  await press(page, "Save");
  await expect(page.getByText(`Saved: ${name}`)).toBeInViewport();
}

export async function chooseFile(page: Page, button: string, name: string, buffer: Buffer) {
  const chooser = page.waitForEvent("filechooser");
  await press(page, button);
  await (await chooser).setFiles({ name, buffer, mimeType: "application/octet-stream" });
}

export const rows = (page: Page) => page.getByTestId("admin-row").filter({ visible: true });
