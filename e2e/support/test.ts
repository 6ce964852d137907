import AxeBuilder from "@axe-core/playwright";
import { test as base, expect, type Page } from "@playwright/test";
import type { Session } from "@shared/schemas/account";
import type { State } from "@shared/states";
import { type Backend, connect } from "@testing/backend";
import { freshServer } from "@testing/freshServer";
import { TEST_SETTINGS } from "@testing/settings";

export { expect };

interface Visit {
  /** Null for a new install. */
  homeState?: State | null;
  session?: Session;
  /** Device stores to start with, by name. */
  stores?: Record<string, object>;
}

interface Fixtures {
  serverSettings: Record<string, string>;
  /** The built server, on an empty database of this test's own. */
  server: Awaited<ReturnType<typeof freshServer>>;
  backend: Backend;
  /** Opens the app at a path, with this on the device. Later reloads keep what the app has stored. */
  open(path?: string, visit?: Visit): Promise<void>;
  guards: void;
}

export const test = base.extend<Fixtures>({
  serverSettings: [TEST_SETTINGS, { option: true }],
  server: async ({ serverSettings }, provide) => {
    const server = await freshServer(serverSettings);
    await provide(server);
    await server.discard();
  },
  baseURL: ({ server }, provide) => provide(server.url),
  backend: async ({ server }, provide) => provide(await connect(server.url)),

  open: ({ page }, provide) =>
    provide(async (path = "/", { homeState = "NSW", session, stores } = {}) => {
      const states = { settings: { homeState }, account: { user: session?.user ?? null }, ...stores };
      const items = Object.entries(states).map(([name, state]) => [
        `store:${name}`,
        JSON.stringify({ version: 1, state }),
      ]);
      await page.goto("/api/health");
      await page.evaluate(
        (entries) => {
          localStorage.clear();
          for (const [key, value] of entries) localStorage.setItem(key, value);
        },
        session ? [...items, ["session-token", session.token]] : items,
      );
      await page.goto(path);
    }),

  // Every test fails on a request to another host, an uncaught error or a breach of the content policy.
  guards: [
    async ({ context }, provide) => {
      const faults: string[] = [];
      context.on("request", (request) => {
        const { protocol, hostname } = new URL(request.url());
        if (protocol.startsWith("http") && hostname !== "127.0.0.1")
          faults.push(`Request to ${request.url()}`);
      });
      context.on("weberror", (fault) => faults.push(`Uncaught: ${fault.error().stack}`));
      context.on(
        "console",
        (message) => /Content Security Policy/.test(message.text()) && faults.push(message.text()),
      );
      await provide();
      expect(faults).toEqual([]);
    },
    { auto: true },
  ],
});

/** No axe violation in either theme, and nothing wider than the window. */
export async function expectAccessible(page: Page) {
  for (const colorScheme of ["dark", "light"] as const) {
    await page.emulateMedia({ colorScheme });
    await expect(page.locator("body")).toHaveCSS(
      "background-color",
      colorScheme === "dark" ? "rgb(18, 18, 18)" : "rgb(243, 238, 228)",
    );
    const { violations } = await new AxeBuilder({ page }).analyze();
    expect(
      violations.map(
        ({ id, nodes }) =>
          `${colorScheme} ${id}: ${nodes.map((node) => node.html.slice(0, 200)).join(" | ")}`,
      ),
    ).toEqual([]);
  }
  expect(await page.evaluate(() => document.body.scrollWidth - innerWidth)).toBeLessThanOrEqual(0);
}
