import * as SecureStore from "expo-secure-store";

const KEY = "session-token";
// Readable while the phone is locked, as it is during background audio, and left out of backups.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export function readToken(): Promise<string | null> {
  return SecureStore.getItemAsync(KEY, OPTIONS);
}

export function writeToken(token: string | null): Promise<void> {
  return token === null
    ? SecureStore.deleteItemAsync(KEY, OPTIONS)
    : SecureStore.setItemAsync(KEY, token, OPTIONS);
}
