import { once } from "node:events";
import http, { type RequestListener, type ServerOptions } from "node:http";
import type { AddressInfo } from "node:net";
import { HOUR, MINUTE } from "@shared/time/wallClock";
import { OperatorError } from "../operatorError";

export interface Listening {
  url: string;
  /** Takes no more calls, and lets those under way finish. */
  close(): Promise<void>;
}

/** Shorter than the ten seconds that Docker waits before it kills. */
const GRACE_MS = 8000;

function explain({ code }: NodeJS.ErrnoException, host: string, port: number): string {
  if (code === "EADDRINUSE")
    return `Port ${port} is already in use. Stop what is using it, or choose another PORT.`;
  if (code === "EACCES") return `This user may not listen on port ${port}. Choose a PORT above 1023.`;
  return `Bad setting HOST: cannot listen on ${host} (${code})`;
}

export async function listen(
  listener: RequestListener,
  host: string,
  port: number,
  options?: ServerOptions,
): Promise<Listening> {
  // A long upload may take an hour while it keeps moving. Idle connections outlast a proxy's usual minute.
  const server = http
    .createServer({ requestTimeout: HOUR, keepAliveTimeout: 65_000, ...options }, listener)
    .setTimeout(10 * MINUTE)
    .listen({ port, host, backlog: 4096 });
  await once(server, "listening").catch((error: NodeJS.ErrnoException) => {
    throw new OperatorError(explain(error, host, port));
  });

  return {
    url: `http://${host.includes(":") ? `[${host}]` : host}:${(server.address() as AddressInfo).port}`,
    close: async () => {
      const idle = setInterval(() => server.closeIdleConnections(), 20);
      const deadline = setTimeout(() => server.closeAllConnections(), GRACE_MS);
      await new Promise((resolve) => server.close(resolve));
      clearInterval(idle);
      clearTimeout(deadline);
    },
  };
}
