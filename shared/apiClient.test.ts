import { afterEach, expect, test, vi } from "vitest";
import { createApiClient, UnreachableError } from "./apiClient";
import { contentRoutes } from "./routes/content";

afterEach(() => {
  vi.useRealTimers();
  vi.unstubAllGlobals();
});

test("a read whose body never ends gives up, even where fetch ignores the abort", async () => {
  vi.useFakeTimers();
  vi.stubGlobal("fetch", async () => new Response(new ReadableStream()));
  const outcome = vi.fn();
  createApiClient("")(contentRoutes.health).catch(outcome);
  await vi.advanceTimersByTimeAsync(8000);
  expect(outcome).toHaveBeenCalledWith(expect.any(UnreachableError));
});
