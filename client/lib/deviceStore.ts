import { create, type StoreApi, type UseBoundStore } from "zustand";
import { createJSONStorage, persist, type StateStorage } from "zustand/middleware";
import { DEVICE_FORMAT, storeKey } from "./deviceFormat";
import { deviceStorage, useUnsavedKeys } from "./deviceStorage";

/** Null if the text is not a store's. */
function formatOf(text: string | null): number | null {
  try {
    return (JSON.parse(text ?? "") as { version?: number }).version ?? null;
  } catch {
    return null;
  }
}

/**
 * Never writes over what it cannot read. A newer release's data, met after a roll-back or in a tab left open, stays
 * for that release, and changes last only until this one closes. Anything else is set aside under another key.
 */
const guardedStorage: StateStorage = {
  getItem(key) {
    const text = deviceStorage.getItem(key);
    return formatOf(text) === DEVICE_FORMAT ? text : null;
  },
  setItem(key, value) {
    const before = deviceStorage.getItem(key);
    const format = formatOf(before);
    if (format !== null && format > DEVICE_FORMAT) return useUnsavedKeys.setState({ [key]: true });
    if (before !== null && format !== DEVICE_FORMAT) deviceStorage.setItem(`unread:${key}`, before);
    deviceStorage.setItem(key, value);
  },
  removeItem: deviceStorage.removeItem,
};

/** A zustand store of plain data that survives a restart. Its actions are functions beside it. */
export function deviceStore<T extends object>(name: string, initial: T): UseBoundStore<StoreApi<T>> {
  const store = create<T>()(
    persist(() => initial, {
      name: storeKey(name),
      version: DEVICE_FORMAT,
      storage: createJSONStorage(() => guardedStorage),
      merge: (stored) => ({ ...initial, ...(stored as Partial<T> | undefined) }),
    }),
  );
  deviceStorage.onChange(storeKey(name), () => void store.persist.rehydrate());
  return store;
}
