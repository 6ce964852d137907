import { openURL } from "expo-linking";

/** Rejects on a device that cannot make calls. */
export async function dial(number: string): Promise<void> {
  await openURL(`tel:${number}`);
}
