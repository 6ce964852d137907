import { offlineRange } from "@shared/time/offlineRange";

// Runs in the browser while the app's code is still downloading, and starts what the first screen will ask for.

function preload(href: string, as: "fetch" | "script"): void {
  const link = Object.assign(document.createElement("link"), { rel: "preload", as, href });
  if (as === "fetch") link.crossOrigin = "anonymous";
  document.head.append(link);
}

const stored = JSON.parse(localStorage.getItem("store:settings") ?? "{}") as {
  state?: { homeState: string | null; visitingState?: string | null };
};
const state = stored.state?.visitingState ?? stored.state?.homeState;

// With a service worker, the app starts from the device and its data is already there.
if (!navigator.serviceWorker?.controller) {
  if (state)
    preload(`/api/prayer-days?${new URLSearchParams({ state, ...offlineRange(Date.now()) })}`, "fetch");
  const common = document.querySelector<HTMLMetaElement>('meta[name="common-code"]');
  if (common && location.pathname !== "/") preload(common.content, "script");
}
