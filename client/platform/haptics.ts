import { selectionAsync } from "expo-haptics";

export function tick(): void {
  // A phone without a motor rejects, and the choice stands all the same.
  selectionAsync().catch(() => undefined);
}
