import { v4 } from "uuid";

/** Browsers hide their own randomUUID, which expo-crypto calls, from a page served over plain http. */
export function randomId(): string {
  return v4();
}
