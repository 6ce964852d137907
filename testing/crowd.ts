import { randomUUID } from "node:crypto";
import type { Db } from "@server/db/database";
import { sessions, users } from "@server/db/schema";
import { hashToken, newToken } from "@server/services/secrets";
import { createApiClient } from "@shared/apiClient";

/** Signed-in members, written straight to the database: hashing a password for each would take minutes. */
export async function crowdOf(count: number, { db, url }: { db: Db; url: string }) {
  const members = Array.from({ length: count }, () => ({ id: randomUUID(), token: newToken() }));
  await db.insert(users).values(
    members.map(({ id }, index) => ({
      id,
      email: `${id}@example.org`,
      passwordHash: "",
      displayName: `Member ${index}`,
      homeState: "NSW" as const,
    })),
  );
  await db
    .insert(sessions)
    .values(members.map(({ id, token }) => ({ userId: id, tokenHash: hashToken(token) })));
  return members.map(({ id, token }) => ({ id, api: createApiClient(url, token) }));
}
