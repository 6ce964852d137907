import { type ApiClient, ApiError, createApiClient, UnreachableError } from "@shared/apiClient";
import type { Route } from "@shared/routes/route";
import { useConnectivity } from "@/lib/connectivity";
import { API_ORIGIN } from "@/platform/apiOrigin";
import { endSession, useSession } from "@/stores/session";

/** Runs a request with the session's token, and notes what its outcome says of the connection and the session. */
export async function tracked<T>(route: Route, send: (token: string | undefined) => Promise<T>): Promise<T> {
  if (route.method !== "GET" && !useConnectivity.getState().connected) {
    throw new Error("You're offline. Connect to the internet and try again.");
  }
  const token = useSession.getState().session?.token;
  try {
    const result = await send(token);
    useConnectivity.setState({ reachable: true });
    return result;
  } catch (error) {
    if (error instanceof UnreachableError) useConnectivity.setState({ reachable: false });
    if (error instanceof ApiError) {
      // From 502 up, the server or its database is down: stored data is shown as such until the probe succeeds.
      useConnectivity.setState({ reachable: error.status < 502 });
      const isCurrent = token !== undefined && token === useSession.getState().session?.token;
      if (error.status === 401 && route.access !== "anyone" && isCurrent) await endSession({ expired: true });
    }
    throw error;
  }
}

export const api: ApiClient = (route, ...input) =>
  tracked(route, (token) => createApiClient(API_ORIGIN, token)(route, ...input));

export function isGone(error: unknown): boolean {
  return error instanceof ApiError && error.status === 404;
}
