/** The format of what the app keeps on the device. Raising it needs a migration and a new fixture. */
export const DEVICE_FORMAT = 1;

export function storeKey(name: string): string {
  return `store:${name}`;
}

/** Followed by a query's key, as JSON. One entry a query: Android cannot read back one of more than about 2 MB. */
export const REPLY_PREFIX = `cache:${DEVICE_FORMAT}:`;

export interface StoredReply<Data = unknown> {
  updatedAt: number;
  data: Data;
}
