import type { Browser, BrowserContext, BrowserContextOptions } from "@playwright/test";
import type { Session } from "@shared/schemas/account";

/** A phone-sized browser in which NSW is already the home state, and the session, if any, is signed in. */
export function memberBrowser(
  browser: Browser,
  origin: string,
  session?: Session,
  options?: BrowserContextOptions,
): Promise<BrowserContext> {
  const store = (name: string, state: object): { name: string; value: string } => ({
    name: `store:${name}`,
    value: JSON.stringify({ version: 1, state }),
  });
  const localStorage = [store("settings", { homeState: "NSW" })];
  if (session)
    localStorage.push(store("account", { user: session.user }), {
      name: "session-token",
      value: session.token,
    });
  return browser.newContext({
    baseURL: origin,
    viewport: { width: 390, height: 844 },
    storageState: { cookies: [], origins: [{ origin, localStorage }] },
    ...options,
  });
}
