import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { watchOtherTabs } from "@/platform/otherTabs";

// Everything stored is read once at launch, so that stores and caches can then be read without waiting.
const entries = new Map<string, string>();
const listeners = new Map<string, () => void>();

/** The keys whose last write failed, as on a full device. */
export const useUnsavedKeys = create<Record<string, boolean>>(() => ({}));

function noteWrite(key: string, write: Promise<void>): void {
  const note = (failed: boolean): void => {
    if (failed || useUnsavedKeys.getState()[key]) useUnsavedKeys.setState({ [key]: failed });
  };
  write.then(
    () => note(false),
    () => note(true),
  );
}

export const deviceStorage = {
  async load(): Promise<void> {
    const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    entries.clear();
    for (const [key, value] of stored) if (value !== null) entries.set(key, value);
    for (const listener of listeners.values()) listener();
  },
  /** Called when the key is loaded, and when another browser tab changes it. */
  onChange(key: string, listener: () => void): void {
    listeners.set(key, listener);
  },
  entries: (prefix: string): [string, string][] => [...entries].filter(([key]) => key.startsWith(prefix)),
  getItem: (key: string): string | null => entries.get(key) ?? null,
  setItem(key: string, value: string): void {
    entries.set(key, value);
    noteWrite(key, AsyncStorage.setItem(key, value));
  },
  removeItem(key: string): void {
    if (entries.delete(key)) noteWrite(key, AsyncStorage.removeItem(key));
  },
};

watchOtherTabs((key, value) => {
  if (value === null) entries.delete(key);
  else entries.set(key, value);
  listeners.get(key)?.();
});
