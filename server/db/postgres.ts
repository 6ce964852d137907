import { drizzle } from "drizzle-orm/node-postgres";
import pg from "pg";
import type { Logger } from "../log";
import { builtOnce, type Database, DatabaseDownError, type Db, DRIZZLE_OPTIONS } from "./database";
import { watchPostgres } from "./postgresWatch";

export async function openPostgres(connectionString: string, log: Logger): Promise<Database> {
  const settings: pg.ClientConfig = {
    connectionString,
    // Drizzle reads dates from their text.
    options: "-c datestyle=ISO -c timezone=UTC",
  };
  const clients = new Set<pg.Client>();
  const pools: pg.Pool[] = [];
  // A connection that the network has dropped in silence would otherwise wait for minutes.
  const watch = await watchPostgres(settings, log, () => {
    for (const client of clients) client.connection.stream.destroy();
  });

  // The pool would apply the timeout to waiting one's turn too, and so fail a rush that is only long.
  class Connection extends pg.Client {
    constructor() {
      super({ ...settings, connectionTimeoutMillis: 10_000 });
      clients.add(this);
      this.on("end", () => clients.delete(this));
      // The query under way gets the error too. Unheard, it would end the process.
      this.on("error", () => undefined);
      // Those who were already waiting for a connection fail at once too.
      if (watch.isDown()) process.nextTick(() => this.connection.stream.destroy());
    }
  }

  const onConnection = builtOnce((client: pg.PoolClient): Db => drizzle(client, DRIZZLE_OPTIONS));

  function lane(max: number): Db {
    const pool = new pg.Pool({ Client: Connection, max }).on("error", () => undefined);
    pools.push(pool);

    async function borrow<T>(work: (client: pg.PoolClient) => Promise<T>): Promise<T> {
      if (watch.isDown()) throw new DatabaseDownError();
      const client = await pool.connect().catch((cause: unknown) => {
        throw new DatabaseDownError(undefined, { cause });
      });
      let lost = false;
      try {
        return await work(client);
      } catch (error) {
        // Whether the statement failed or the connection did, only asking again can tell.
        lost = await client.query("").then(
          () => false,
          () => true,
        );
        throw lost ? new DatabaseDownError(undefined, { cause: error }) : error;
      } finally {
        client.release(lost);
      }
    }

    const query = (config: pg.QueryConfig, values: unknown[]): Promise<unknown> =>
      borrow((client) => client.query(config, values));
    const db: Db = drizzle({ client: { query } as pg.Pool, ...DRIZZLE_OPTIONS });
    // Drizzle's own never gives a connection back if BEGIN fails, so each outage would shrink the pool.
    db.transaction = (...args) => borrow((client) => onConnection(client).transaction(...args));
    return db;
  }

  return {
    db: lane(10),
    publicDb: lane(4),
    peers: watch,
    close: async () => {
      await Promise.all([watch.close(), ...pools.map((pool) => pool.end())]);
    },
  };
}
