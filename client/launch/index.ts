// The web page's first script. It runs while the app's code is still on its way, and shows the next prayer meanwhile.
// Whatever it imports delays that, so it takes only pure rules and constants: no React, zod or store.
import { commonCodeUrl } from "@/platform/commonCode.web";
import { showNextPrayer } from "./card";
import { fetchTimetable, storedSettings, storedTimetable } from "./data";

function preload(link: Partial<HTMLLinkElement>): void {
  document.head.append(Object.assign(document.createElement("link"), { rel: "preload", ...link }));
}

async function launch(): Promise<void> {
  const onDashboard = location.pathname === "/";
  if (!onDashboard) preload({ as: "script", href: commonCodeUrl() });
  const { homeState, visitingState, appearance } = storedSettings();
  const state = visitingState ?? homeState;
  if (!state) return;
  const timetable = storedTimetable(state) ?? (await fetchTimetable(state));
  if (!onDashboard) return;
  showNextPrayer(timetable, appearance);
  // Under the service worker the app starts from the device, and asks for these itself almost as soon.
  if (navigator.serviceWorker?.controller || !document.getElementById("splash")) return;
  for (const href of ["/api/organisation", "/api/dashboard"]) preload({ as: "fetch", crossOrigin: "", href });
}

// The app reads the same data for itself, and says what is wrong with it.
launch().catch(() => undefined);
