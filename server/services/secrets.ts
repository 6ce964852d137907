import { hash as digest, randomBytes } from "node:crypto";
import { hash, verify } from "@node-rs/argon2";

export function newToken(): string {
  return randomBytes(32).toString("base64url");
}

/** Tokens and codes are random, so a fast hash is enough to make a stolen table useless. */
export function hashToken(token: string): string {
  return digest("sha256", token, "base64url");
}

/** argon2id at the library's defaults. Normalised, as keyboards compose accents differently. */
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize("NFKC"));
}

/** With no stored hash it does the same work, so that timing does not tell who has an account. */
export async function passwordMatches(storedHash: string | undefined, password: string): Promise<boolean> {
  if (storedHash !== undefined) return verify(storedHash, password.normalize("NFKC"));
  await hashPassword(password);
  return false;
}
