import { focusManager } from "@tanstack/react-query";
import { STATES } from "@shared/states";
import { isOffline, useConnectivity } from "@/lib/connectivity";
import { keepAppOffline } from "@/platform/serviceWorker";
import { useSettings } from "@/stores/settings";
import { centresQuery } from "./centres";
import { queryClient } from "./client";
import { ratesQuery } from "./contributions";
import { dashboardQuery } from "./dashboard";
import { prefetchUpcomingEvents } from "./events";
import { officersQuery } from "./officers";
import { organisationQuery, pledgesQuery } from "./organisation";
import { timetableQuery } from "./timetable";

/** One at a time, so that a weak connection stays free for what the member asks for. */
function offlineReads(): (() => Promise<void>)[] {
  return [
    ...[null, useSettings.getState().homeState].map(
      (state) => () => queryClient.prefetchQuery(dashboardQuery(state)),
    ),
    () => queryClient.prefetchQuery(organisationQuery),
    ...STATES.map((state) => () => queryClient.prefetchQuery(timetableQuery(state))),
    () => queryClient.prefetchQuery(pledgesQuery),
    () => queryClient.prefetchQuery(centresQuery),
    prefetchUpcomingEvents,
    () => queryClient.prefetchQuery(ratesQuery),
    () => queryClient.prefetchQuery(officersQuery),
  ];
}

/** Fetches what is needed offline: now, and on each return to the foreground or the network. Returns a stop. */
export function prefetchForOffline(): () => void {
  let stopped = false;
  let running = false;

  async function fetchAll(): Promise<void> {
    if (running) return;
    running = true;
    keepAppOffline();
    // It gives up when the connection does, and starts again when that returns.
    for (const read of offlineReads()) if (!stopped && !isOffline(useConnectivity.getState())) await read();
    running = false;
  }

  const stops = [
    focusManager.subscribe((focused) => focused && void fetchAll()),
    useConnectivity.subscribe((now, before) => isOffline(before) && !isOffline(now) && void fetchAll()),
  ];
  void fetchAll();
  return () => {
    stopped = true;
    for (const stop of stops) stop();
  };
}
