import { execFileSync } from "node:child_process";

/** Runs the Expo command line with no telemetry and no calls to Expo's servers. */
export function expo(args: string[], env: Record<string, string> = {}): string {
  return execFileSync(process.execPath, [require.resolve("expo/bin/cli"), ...args], {
    encoding: "utf8",
    stdio: ["ignore", "pipe", "inherit"],
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", ...env },
  });
}
