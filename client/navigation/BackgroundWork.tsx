import { type ReactElement, useEffect, useState } from "react";
import { deferred } from "@/components/deferred";
import { prefetchForOffline } from "@/queries/prefetch";
import { memberRoutes, tabRoutes } from "./memberRoutes";

/** Long enough for the first screen to have the connection to itself. */
const HEAD_START_MS = 1200;

const Notifications = deferred(
  async () => (await import("@/screens/notifications/Notifications")).Notifications,
  {
    // It draws nothing, so neither does its wait or its failure.
    frame: () => <></>,
  },
);

async function preloadScreens(): Promise<void> {
  for (const { screen } of Object.values({ ...tabRoutes, ...memberRoutes })) await screen.preload();
}

/** What runs once the first screen is up: offline copies, the other screens' code, reminders and notices. */
export function BackgroundWork(): ReactElement | null {
  const [started, setStarted] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setStarted(true), HEAD_START_MS);
    return () => clearTimeout(timer);
  }, []);
  useEffect(() => {
    if (!started) return;
    void preloadScreens();
    return prefetchForOffline();
  }, [started]);
  return started ? <Notifications /> : null;
}
