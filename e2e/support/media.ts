import type { Page } from "@playwright/test";

export const button = (page: Page, name: string) => page.getByRole("button", { name, exact: true });

/** Leaves only the downloads' own records to list them by. */
export const dropCachedReplies = (page: Page) =>
  page.evaluate(() => {
    for (const key of Object.keys(localStorage)) if (key.startsWith("cache:")) localStorage.removeItem(key);
  });
