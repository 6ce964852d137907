import { randomUUID } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";
import { ApiError, createApiClient } from "@shared/apiClient";
import { adminRoutes } from "@shared/routes/admin";
import { collectionRoutes } from "@shared/routes/collections";
import { contentRoutes } from "@shared/routes/content";
import { memberRoutes } from "@shared/routes/member";
import type { Page } from "@shared/schemas/common";
import type { Backend } from "@testing/backend";
import { eventInput } from "@testing/factories";
import { LETTER, upload } from "@testing/sampleCalls";

const MEMBERS = 6;
const CAPACITY = 3;

/** Writes to a server without pause, and remembers each write that it acknowledged. */
export interface Ledger {
  /** Where the writers send; a restarted server has a new port. */
  url: string;
  acknowledged: string[];
  /** Answers that are neither a success nor a clear "try again". */
  faults: string[];
  /** Resolves once this many more writes have been acknowledged. */
  more(count: number): Promise<void>;
  stop(): Promise<void>;
  /** What is wrong on the server at `url`: any of these writes missing, or an event's counts astray. */
  problems(url: string, expected: string[]): Promise<string[]>;
}

async function everyItem<T>(
  read: (query: { cursor?: string; limit: number }) => Promise<Page<T>>,
): Promise<T[]> {
  const items: T[] = [];
  let cursor: string | undefined;
  do {
    const page = await read({ cursor, limit: 100 });
    items.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return items;
}

async function problemsAt(url: string, token: string, expected: string[]): Promise<string[]> {
  const admin = createApiClient(url, token);
  const letters = await everyItem((query) => admin(adminRoutes.letters, { query }));
  const present = new Set(letters.map(({ id, body }) => `letter ${id} ${body}`));
  const problems: string[] = [];
  for (const event of await everyItem((query) => admin(contentRoutes.events, { query }))) {
    present.add(`event ${event.id}`);
    const { items } = await admin(adminRoutes.registrations, { params: event });
    for (const { id, status } of items) present.add(`place ${id} ${status}`);
    const registered = items.filter(({ status }) => status === "registered").length;
    if (
      registered > CAPACITY ||
      registered !== event.registeredCount ||
      items.length - registered !== event.waitlistCount
    )
      problems.push(`wrong counts for event ${event.id}`);
  }
  for (const file of expected.filter((write) => write.startsWith("/media/"))) {
    const reply = await fetch(url + file);
    if (reply.ok && (await reply.arrayBuffer()).byteLength > 0) present.add(file);
  }
  return [...problems, ...expected.filter((write) => !present.has(write)).map((write) => `lost ${write}`)];
}

export async function startLedger(backend: Backend): Promise<Ledger> {
  const members = await Promise.all(Array.from({ length: MEMBERS }, () => backend.newMember()));
  const adminToken = backend.adminSession.token;
  const as = (token: string): Backend["admin"] => createApiClient(ledger.url, token);
  let stopped = false;

  const ledger: Ledger = {
    url: backend.url,
    acknowledged: [],
    faults: [],
    async more(count) {
      const target = ledger.acknowledged.length + count;
      const deadline = Date.now() + 120_000;
      while (ledger.acknowledged.length < target) {
        if (Date.now() > deadline) throw new Error("The server has stopped taking writes");
        await sleep(3);
      }
    },
    async stop() {
      stopped = true;
      await Promise.all(writers);
    },
    problems: (url, expected) => problemsAt(url, adminToken, expected),
  };

  async function record(write: Promise<string>): Promise<void> {
    try {
      ledger.acknowledged.push(await write);
    } catch (error) {
      if (error instanceof ApiError && error.status !== 503)
        ledger.faults.push(`${error.status} ${error.message}`);
      await sleep(50);
    }
  }

  async function writeLetter(token: string): Promise<string> {
    const { id, body } = await as(token)(memberRoutes.submitLetter, {
      body: { ...LETTER, body: randomUUID() },
    });
    return `letter ${id} ${body}`;
  }

  async function fillEvent(): Promise<string> {
    const event = await as(adminToken)(collectionRoutes.events.create, {
      body: eventInput({ capacity: CAPACITY }),
    });
    const places = members.map(({ token }) => as(token)(memberRoutes.register, { params: event }));
    await Promise.all(places.map((place) => record(place.then(({ id, status }) => `place ${id} ${status}`))));
    return `event ${event.id}`;
  }

  const jobs = [
    ...members.map(
      ({ token }) =>
        () =>
          writeLetter(token),
    ),
    fillEvent,
    async () => (await upload(as(adminToken))).url,
  ];
  const writers = jobs.map(async (job) => {
    while (!stopped) await record(job());
  });
  return ledger;
}
