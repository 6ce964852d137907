import { focusManager } from "@tanstack/react-query";
import { AppState } from "react-native";
import { contentRoutes } from "@shared/routes/content";
import { isOffline, useConnectivity } from "@/lib/connectivity";
import { deviceStorage } from "@/lib/deviceStorage";
import { watchNetwork } from "@/platform/network";
import { loadSession, useSession } from "@/stores/session";
import { api } from "./api";
import { queryClient } from "./client";
import { forgetOthers, keepCacheStored, restoreCache } from "./offlineCache";

const PROBE_MS = 10_000;

/** Reads what the device has stored. Nothing is drawn before this, so no screen shows defaults and then jumps. */
export async function loadDeviceData(): Promise<void> {
  await deviceStorage.load();
  await loadSession();
  restoreCache();
}

function probeIfUnreachable(): void {
  const { connected, reachable } = useConnectivity.getState();
  if (connected && !reachable && focusManager.isFocused()) api(contentRoutes.health).catch(() => undefined);
}

/** Keeps the cache stored, private and fresh for as long as the app runs. Returns a stop. */
export function watchData(): () => void {
  let lastRecovery = -Infinity;
  const forget = (): void => forgetOthers(useSession.getState().session?.user.id);
  const probe = setInterval(probeIfUnreachable, PROBE_MS);
  const foreground = AppState.addEventListener("change", (status) => {
    if (status === "active") void queryClient.invalidateQueries({ refetchType: "none" });
    focusManager.setFocused(status === "active");
  });
  const stops = [
    keepCacheStored(),
    useSession.subscribe(forget),
    useConnectivity.subscribe((now, before) => {
      const networkReturned = now.connected && !before.connected;
      // Spaced out, or one route that always fails beside one that works would refresh in a loop.
      const serverReturned =
        isOffline(before) && !isOffline(now) && performance.now() - lastRecovery > PROBE_MS / 2;
      if (!networkReturned && !serverReturned) return;
      lastRecovery = performance.now();
      void queryClient.invalidateQueries(undefined, { cancelRefetch: networkReturned });
    }),
    watchNetwork((connected) => useConnectivity.setState({ connected })),
  ];
  forget();
  return () => {
    clearInterval(probe);
    foreground.remove();
    for (const stop of stops) stop();
  };
}
