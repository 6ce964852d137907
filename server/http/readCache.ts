import { hash } from "node:crypto";
import type { IncomingMessage, OutgoingHttpHeaders, ServerResponse } from "node:http";
import { gzipSync } from "node:zlib";
import { LRUCache } from "lru-cache";

export const TOPICS = [
  "events",
  "news",
  "centres",
  "podcasts",
  "magazines",
  "officers",
  "prayerDays",
  "organisation",
] as const;
export type Topic = (typeof TOPICS)[number];

export interface CachePolicy {
  /** A write to any of these drops the reply. */
  topics: Topic[];
  /** The reply also changes as time passes: an event ends, or an article falls due. */
  followsClock?: boolean;
}

interface Variant {
  headers: OutgoingHttpHeaders;
  bytes: Buffer;
}

interface Reply {
  etag: string;
  plain: Variant;
  gzip: Variant;
}

interface Entry {
  topics: Topic[];
  /** How often its topics had changed when the read began. */
  changes: number;
  expiresAt: number;
  loading: Promise<Reply>;
  reply?: Reply;
}

const CLOCK_LIFETIME_MS = 1000;
const LIFETIME_MS = 60_000;

function prepare(json: string): Reply {
  const bytes = Buffer.from(json);
  const etag = `W/"${hash("sha1", bytes, "base64url")}"`;
  const variant = (body: Buffer, extra?: OutgoingHttpHeaders): Variant => ({
    bytes: body,
    headers: {
      "Content-Type": "application/json; charset=utf-8",
      "Content-Length": body.length,
      "Cache-Control": "no-cache",
      "Access-Control-Allow-Origin": "*",
      "Content-Security-Policy": "default-src 'none'; frame-ancestors 'none'",
      "X-Content-Type-Options": "nosniff",
      Vary: "Accept-Encoding",
      ETag: etag,
      ...extra,
    },
  });
  let gzip: Variant | undefined;
  return {
    etag,
    plain: variant(bytes),
    get gzip() {
      return (gzip ??= variant(gzipSync(bytes), { "Content-Encoding": "gzip" }));
    },
  };
}

function send(reply: Reply, { headers }: IncomingMessage, response: ServerResponse): void {
  if (headers["if-none-match"] === reply.etag) {
    response.writeHead(304, { ETag: reply.etag, "Access-Control-Allow-Origin": "*" }).end();
    return;
  }
  const variant = headers["accept-encoding"]?.includes("gzip") ? reply.gzip : reply.plain;
  response.writeHead(200, variant.headers).end(variant.bytes);
}

/** Public replies as ready bytes, by URL. Nothing that depends on the caller may be put here. */
export class ReadCache {
  readonly #entries = new LRUCache<string, Entry>({ max: 5000, maxSize: 32 * 1024 * 1024 });
  readonly #changes = new Map<string, number>();

  drop(topics: readonly string[] = TOPICS): void {
    for (const topic of topics) this.#changes.set(topic, (this.#changes.get(topic) ?? 0) + 1);
  }

  /** Answers ahead of the router if it can. */
  tryAnswer(request: IncomingMessage, response: ServerResponse): boolean {
    const reply = request.method === "GET" ? this.#current(request.url ?? "")?.reply : undefined;
    if (reply) send(reply, request, response);
    return reply !== undefined;
  }

  /** Callers who miss together share one read. */
  async answer(
    url: string,
    policy: CachePolicy,
    read: () => Promise<string>,
    response: ServerResponse,
  ): Promise<void> {
    const entry = this.#current(url) ?? this.#load(url, policy, read);
    send(await entry.loading, response.req, response);
  }

  #load(url: string, { topics, followsClock }: CachePolicy, read: () => Promise<string>): Entry {
    const entry: Entry = {
      topics,
      changes: this.#countChanges(topics),
      expiresAt: Date.now() + (followsClock ? CLOCK_LIFETIME_MS : LIFETIME_MS),
      loading: read().then(prepare),
    };
    this.#entries.set(url, entry, { size: url.length });
    entry.loading.then(
      (reply) => {
        if (this.#entries.peek(url) !== entry) return;
        this.#entries.set(url, { ...entry, reply }, { size: url.length + reply.plain.bytes.length });
      },
      () => this.#entries.delete(url),
    );
    return entry;
  }

  #current(url: string): Entry | undefined {
    const entry = this.#entries.get(url);
    return entry && entry.expiresAt > Date.now() && entry.changes === this.#countChanges(entry.topics)
      ? entry
      : undefined;
  }

  #countChanges(topics: Topic[]): number {
    return topics.reduce((sum, topic) => sum + (this.#changes.get(topic) ?? 0), 0);
  }
}
