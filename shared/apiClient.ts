import type { Route, RouteInput, RouteOutput } from "./routes/route";
import { errorReply } from "./schemas/common";

/** Our server answered, and said no. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    message: string,
    readonly fields: Record<string, string> = {},
  ) {
    super(message);
  }
}

/** No answer in time, or an answer that is not ours, such as a Wi-Fi login page. */
export class UnreachableError extends Error {
  constructor() {
    super("Can't reach the server. Check your connection and try again.");
  }
}

export interface RequestParts {
  params?: Record<string, string>;
  query?: Record<string, string | number | boolean | undefined>;
  body?: unknown;
  form?: FormData;
}

export type CallArguments<R extends Route> =
  object extends RouteInput<R> ? [input?: RouteInput<R>] : [input: RouteInput<R>];
export type ApiClient = <R extends Route>(route: R, ...input: CallArguments<R>) => Promise<RouteOutput<R>>;

export function routePath(route: Route, { params = {}, query = {} }: RequestParts = {}): string {
  const path = route.path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params[name] ?? ""));
  const search = Object.entries(query)
    .flatMap(([name, value]) => (value === undefined ? [] : `${name}=${encodeURIComponent(value)}`))
    .join("&");
  return `/api${path}${search && `?${search}`}`;
}

/** Reads a reply as the route declares it. Throws ApiError for a refusal, and anything else if it is not ours. */
export function readReply<R extends Route>(
  route: R,
  status: number,
  contentType: string | null,
  text: string,
): RouteOutput<R> {
  // A proxy refuses with a page of its own, and by default some pass only 1 MB.
  if (status === 413 && !contentType?.includes("json"))
    throw new ApiError(
      status,
      "This is too large for the server's proxy. Ask whoever runs the server to raise its limit.",
    );
  if (status >= 400) {
    const { message, fields } = errorReply.parse(JSON.parse(text));
    throw new ApiError(status, message, fields);
  }
  if (route.output) return route.output.parse(JSON.parse(text));
  if (route.download ? !contentType?.startsWith("text/csv") : status !== 204) throw new UnreachableError();
  return (route.download ? text : undefined) as RouteOutput<R>;
}

const READ_TIMEOUT_MS = 8000;
const WRITE_TIMEOUT_MS = 60_000;

export function createApiClient(origin: string, token?: string | null): ApiClient {
  return async (route, ...[input]) => {
    const parts: RequestParts = input ?? {};
    const headers: Record<string, string> = {};
    // Public calls carry no token, so that reading and counting a view say nothing of who asks.
    if (token && route.access !== "anyone") headers.Authorization = `Bearer ${token}`;
    if (route.body) headers["Content-Type"] = "application/json";

    const abort = new AbortController();
    const timer = setTimeout(
      () => abort.abort(),
      route.method === "GET" ? READ_TIMEOUT_MS : WRITE_TIMEOUT_MS,
    );
    try {
      const response = await fetch(origin + routePath(route, parts), {
        method: route.method,
        headers,
        body: route.body ? JSON.stringify(parts.body ?? {}) : parts.form,
        signal: abort.signal,
      });
      // On Android, Expo's fetch never settles a body that is cut off, even when it is aborted.
      const text = await new Promise<string>((resolve, reject) => {
        abort.signal.addEventListener("abort", reject);
        response.text().then(resolve, reject);
      });
      return readReply(route, response.status, response.headers.get("Content-Type"), text);
    } catch (error) {
      throw error instanceof ApiError ? error : new UnreachableError();
    } finally {
      clearTimeout(timer);
    }
  };
}
