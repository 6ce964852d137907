import type * as Crashlytics from "@react-native-firebase/crashlytics";
import Constants from "expo-constants";

// Loaded only when the build has Firebase's files: without its native half, the module throws as it loads.
const sdk: typeof Crashlytics | null = Constants.expoConfig?.extra?.hasCrashReports
  ? // eslint-disable-next-line @typescript-eslint/no-require-imports -- must be in place before the first render
    require("@react-native-firebase/crashlytics")
  : null;

// Making the instance is what starts it catching JavaScript crashes. It is never given a user id or a log line.
const crashlytics = sdk?.getCrashlytics();

/** For a crash that an error boundary has caught, and Crashlytics would therefore not see. */
export function reportCrash(error: unknown): void {
  if (sdk && crashlytics && error instanceof Error) sdk.recordError(crashlytics, error);
  else console.error(error);
}
