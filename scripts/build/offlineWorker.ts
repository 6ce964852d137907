// The service worker itself. It runs in the browser; serviceWorker.ts bundles it.
import { cacheNames, clientsClaim } from "workbox-core";
import { ExpirationPlugin } from "workbox-expiration";
import {
  createHandlerBoundToURL,
  getCacheKeyForURL,
  precacheAndRoute,
  type PrecacheEntry,
} from "workbox-precaching";
import { NavigationRoute, registerRoute } from "workbox-routing";
import { CacheFirst } from "workbox-strategies";

declare const RELEASE_FILES: PrecacheEntry[];
declare const self: {
  skipWaiting(): Promise<void>;
  addEventListener(
    type: "install",
    listener: (event: { waitUntil(work: Promise<void>): void }) => void,
  ): void;
};

const RETIRED = "retired-code";
const MOST_RETIRED = 200;
/** Folders whose files never change under the same name, and how many of each to keep. */
const KEPT_ONCE_USED = { "/media/pictures/": 150, "/pdfjs/": 60 };

/** A tab that is open stays on its release, and may yet ask for files that this one is about to delete. */
async function retireOutgoingFiles(): Promise<void> {
  const [outgoing, retired] = await Promise.all([caches.open(cacheNames.precache), caches.open(RETIRED)]);
  for (const request of await outgoing.keys()) {
    // A key with a query belongs to a file without a hash in its name, which this release replaces.
    if (new URL(request.url).search || getCacheKeyForURL(request.url)) continue;
    const response = await outgoing.match(request);
    if (response) await retired.put(request, response);
  }
  for (const oldest of (await retired.keys()).slice(0, -MOST_RETIRED)) await retired.delete(oldest);
}

// A release takes over once all its files are stored. No tab is reloaded: each gets it when next opened.
self.addEventListener("install", (event) =>
  event.waitUntil(retireOutgoingFiles().then(() => self.skipWaiting())),
);
clientsClaim();

precacheAndRoute(RELEASE_FILES);

// As on the server, any other path without an extension is a screen.
registerRoute(
  new NavigationRoute(createHandlerBoundToURL("/index.html"), {
    denylist: [/^\/(api|media)(\/|\?|$)/, /^[^?]*\.\w+(\?|$)/],
  }),
);

for (const [folder, maxEntries] of Object.entries(KEPT_ONCE_USED)) {
  registerRoute(
    ({ sameOrigin, url }) => sameOrigin && url.pathname.startsWith(folder),
    new CacheFirst({
      cacheName: folder,
      plugins: [new ExpirationPlugin({ maxEntries, purgeOnQuotaError: true })],
    }),
  );
}

registerRoute(
  ({ sameOrigin, url }) => sameOrigin && !/^\/(api|media)\//.test(url.pathname) && url.pathname.includes("."),
  async ({ request }) => (await caches.match(request, { cacheName: RETIRED })) ?? fetch(request),
);
