// The web page's first script. It runs while the app's code is still on its way, and shows the next prayer meanwhile.
// Whatever it imports delays that, so it takes only pure rules and constants: no React, zod or store.
import { commonCodeUrl } from "@/platform/commonCode.web";
import { showNextPrayer } from "./card";
import { fetchTimetable, storedSettings, storedTimetable, storeTimetable } from "./data";
import { offerRetryOnFailure } from "./retry";

function preload(link: Partial<HTMLLinkElement>): void {
  document.head.append(Object.assign(document.createElement("link"), { rel: "preload", ...link }));
}

function preloadDashboard(): void {
  // Under the service worker the app starts from the device, and asks for these itself almost as soon.
  if (navigator.serviceWorker?.controller) return;
  for (const href of ["/api/organisation", "/api/dashboard"]) preload({ as: "fetch", crossOrigin: "", href });
}

async function launch(splash: Element): Promise<void> {
  offerRetryOnFailure(splash);
  const onDashboard = location.pathname === "/";
  if (!onDashboard) preload({ as: "script", href: commonCodeUrl() });

  const settings = storedSettings();
  const state = settings.visitingState ?? settings.homeState;
  if (!state) return;
  const stored = storedTimetable(state);
  const reply = stored ?? (await fetchTimetable(state));
  // The app has started meanwhile, and may hold a newer reply.
  if (!splash.isConnected) return;
  if (onDashboard) {
    showNextPrayer(splash, reply.data, settings);
    preloadDashboard();
  }
  if (!stored) storeTimetable(state, reply);
}

// The app reads the same data for itself, and says what is wrong with it.
launch(document.getElementById("splash") as Element).catch(() => undefined);
