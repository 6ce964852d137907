import { spawnSync } from "node:child_process";

/** Runs the Expo command line with no telemetry and no calls to Expo's servers. Throws with what it printed. */
export function expo(args: string[], env: Record<string, string> = {}): string {
  const { status, stdout, stderr } = spawnSync(process.execPath, ["node_modules/expo/bin/cli", ...args], {
    encoding: "utf8",
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", ...env },
  });
  if (status !== 0) throw new Error(`expo ${args.join(" ")} failed:\n${stdout}${stderr}`);
  return stdout;
}
