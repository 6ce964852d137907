import { randomUUID } from "node:crypto";
import pg from "pg";

/** With this set, the server's tests run on PostgreSQL, each server in a database of its own. */
export const POSTGRES_URL = process.env.TEST_DATABASE_URL;

export async function onPostgres(statement: string) {
  const client = new pg.Client(POSTGRES_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

export async function emptyDatabase() {
  if (!POSTGRES_URL) return { url: "memory", drop: async () => undefined };
  const name = `test_${randomUUID().replaceAll("-", "")}`;
  await onPostgres(`create database ${name}`);
  return {
    url: Object.assign(new URL(POSTGRES_URL), { pathname: name }).href,
    drop: () => onPostgres(`drop database ${name} with (force)`),
  };
}
