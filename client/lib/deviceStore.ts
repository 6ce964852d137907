import { create, type StoreApi, type UseBoundStore } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import { deviceStorage } from "./deviceStorage";

/** The format of what the app keeps on the device. Raising it needs a migration and a new fixture. */
export const DEVICE_FORMAT = 1;

export function storeKey(name: string): string {
  return `store:${name}`;
}

/** A zustand store of plain data that survives a restart. Its actions are functions beside it. */
export function deviceStore<T extends object>(name: string, initial: T): UseBoundStore<StoreApi<T>> {
  const store = create<T>()(
    persist(() => initial, {
      name: storeKey(name),
      version: DEVICE_FORMAT,
      storage: createJSONStorage(() => deviceStorage),
      merge: (stored) => ({ ...initial, ...(stored as Partial<T> | undefined) }),
    }),
  );
  deviceStorage.onChange(storeKey(name), () => void store.persist.rehydrate());
  return store;
}
