/** Crashlytics has no web version, so a crash goes to the browser's console only. */
export function reportCrash(error: unknown): void {
  console.error(error);
}
