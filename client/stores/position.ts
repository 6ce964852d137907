import { create } from "zustand";
import { MINUTE } from "@shared/time/wallClock";
import {
  type Access,
  askForAccess,
  currentFix,
  type Fix,
  lastKnownFix,
  readAccess,
  type Refusal,
} from "@/platform/location";

const PATIENCE = 8000;
const STALE_AFTER = 10 * MINUTE;

/** "slow" covers a position that failed, and one that is late and may yet come. */
export type LocationStatus = Refusal | "checking" | "locating" | "slow" | "found";

interface Position {
  status: LocationStatus;
  fix: Fix | null;
}

/** Held in memory only: never stored, and never sent. */
export const usePositionStore = create<Position>(() => ({ status: "checking", fix: null }));

export function isStale(fix: Fix, now: number): boolean {
  return now - fix.takenAt > STALE_AFTER;
}

export function recentFix(): Fix | null {
  const { fix } = usePositionStore.getState();
  return fix && !isStale(fix, Date.now()) ? fix : null;
}

let latestAttempt = 0;
let asking = false;

/** Settles once there is a recent position, a refusal, or no more patience. */
async function locate(findAccess: () => Promise<Access>): Promise<void> {
  const attempt = ++latestAttempt;
  const report = (change: Partial<Position>): void => {
    if (attempt === latestAttempt) usePositionStore.setState(change);
  };

  const access = await findAccess().catch((): Access => "off");
  const { status, fix: held } = usePositionStore.getState();
  if (access === "unasked") {
    // A browser forgets a one-time answer, but the position or refusal that it gave still stands.
    return report({ status: held ? "found" : status === "denied" ? status : access });
  }
  if (access !== "allowed") return report({ status: access, fix: null });

  report({ status: "locating" });
  await new Promise<void>((resolve) => {
    const finish = (change: Partial<Position>): void => {
      clearTimeout(timer);
      report(change);
      resolve();
    };
    const timer = setTimeout(() => finish({ status: "slow" }), PATIENCE);
    lastKnownFix().then(
      (fix) => {
        if (fix && fix.takenAt > (usePositionStore.getState().fix?.takenAt ?? 0)) report({ fix });
        if (recentFix()) resolve();
      },
      () => undefined,
    );
    currentFix().then(
      (fix) => finish({ status: fix ? "found" : "denied", fix }),
      () => finish({ status: "slow" }),
    );
  });
}

/** Never prompts. */
export function refreshPosition(): void {
  // The system's prompt sends the app to the background and back, which must not cut the asking short.
  if (!asking) void locate(readAccess);
}

export async function askForPosition(): Promise<void> {
  asking = true;
  await locate(askForAccess);
  asking = false;
}
