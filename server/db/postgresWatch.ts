import { randomUUID } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";
import pg from "pg";
import type { Logger } from "../log";
import { OperatorError } from "../operatorError";
import type { Peers } from "./database";

export interface PostgresWatch extends Peers {
  isDown(): boolean;
  /** Sends what is waiting, and stops. */
  close(): Promise<void>;
}

const CHANNEL = "youth_companion";
const ANSWER_TIMEOUT_MS = 2000;
/** News is gathered for this long, so that a rush of writes makes a few notifications. */
const GATHER_MS = 50;
const HEARTBEAT_MS = 500;

/** One connection that carries news between the processes and, by a heartbeat, knows whether the database is up. */
export async function watchPostgres(
  settings: pg.ClientConfig,
  log: Logger,
  onDown: () => void,
): Promise<PostgresWatch> {
  const self = randomUUID();
  const unsent = new Set<string>();
  let hear: (topics?: string[]) => void = () => undefined;
  let down = false;
  let closing = false;

  async function connect(): Promise<pg.Client> {
    const client = new pg.Client({
      ...settings,
      connectionTimeoutMillis: ANSWER_TIMEOUT_MS,
      query_timeout: ANSWER_TIMEOUT_MS,
    });
    // The next heartbeat meets the same failure.
    client.on("error", () => undefined);
    client.on("notification", ({ payload = "" }) => {
      const [sender, ...topics] = payload.split(" ");
      if (sender !== self) hear(topics);
    });
    try {
      await client.connect();
      await client.query(`listen ${CHANNEL}`);
      return client;
    } catch (error) {
      client.connection.stream.destroy();
      throw error;
    }
  }

  let client: pg.Client | undefined = await Promise.resolve()
    .then(connect)
    .catch(({ message, code }: NodeJS.ErrnoException) => {
      throw new OperatorError(`Cannot connect to PostgreSQL: ${message || code}. Check DATABASE_URL.`);
    });

  async function beat(open: pg.Client): Promise<void> {
    const topics = [...unsent];
    unsent.clear();
    try {
      if (topics.length === 0) await open.query("");
      else await open.query("select pg_notify($1, $2)", [CHANNEL, [self, ...topics].join(" ")]);
    } catch {
      for (const topic of topics) unsent.add(topic);
      open.connection.stream.destroy();
      client = undefined;
    }
  }

  async function reconnect(): Promise<void> {
    hear();
    try {
      client = await connect();
      hear();
      if (down) log.info("The database is answering again");
      down = false;
    } catch (err) {
      if (down) return;
      down = true;
      log.error({ err }, "The database is not answering");
      onDown();
    }
  }

  async function run(): Promise<void> {
    while (!closing) {
      for (let waited = 0; waited < HEARTBEAT_MS && !closing; waited += GATHER_MS) {
        await sleep(GATHER_MS);
        if (client && unsent.size > 0) break;
      }
      if (client) await beat(client);
      if (!client && !closing) await reconnect();
    }
    if (client && unsent.size > 0) await beat(client);
    await client?.end();
  }
  const running = run();

  return {
    tell: (topics) => topics.forEach((topic) => unsent.add(topic)),
    onNews: (listener) => (hear = listener),
    isDown: () => down,
    close: () => {
      closing = true;
      return running;
    },
  };
}
