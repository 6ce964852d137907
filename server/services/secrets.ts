import { createHmac, hash as digest, randomBytes } from "node:crypto";
import { hash, verify } from "@node-rs/argon2";
import pLimit from "p-limit";

// Node has four threads for hashing and for reading files. A crowd signing in must leave some for the files.
const inTurn = pLimit(2);

export function newToken(): string {
  return randomBytes(32).toString("base64url");
}

/** Tokens and codes are random, so a fast hash is enough to make a stolen table useless. */
export function hashToken(token: string): string {
  return digest("sha256", token, "base64url");
}

/** argon2id at the library's defaults. Normalised, as keyboards compose accents differently. */
export function hashPassword(password: string): Promise<string> {
  return inTurn(() => hash(password.normalize("NFKC")));
}

/** With no stored hash it does the same work, so that timing does not tell who has an account. */
export async function passwordMatches(storedHash: string | undefined, password: string): Promise<boolean> {
  if (storedHash !== undefined) return inTurn(() => verify(storedHash, password.normalize("NFKC")));
  await hashPassword(password);
  return false;
}

function signDevice(passwordHash: string, device: string): string {
  return `${device}.${createHmac("sha256", passwordHash).update(device).digest("base64url")}`;
}

/** Shows that a device once knew the present password. It opens nothing by itself. */
export function newDeviceProof(passwordHash: string): string {
  return signDevice(passwordHash, newToken());
}

/** The device that a proof names, if the proof is good. */
export function provenDevice(passwordHash: string, proof = ""): string | undefined {
  const [device = ""] = proof.split(".");
  // Compared as hashes, so that timing tells nothing of the signature.
  return hashToken(proof) === hashToken(signDevice(passwordHash, device)) ? device : undefined;
}
