/** Installs the service worker, or looks for a new release. A failure leaves things as they were until next time. */
export function keepAppOffline(): void {
  // Browsers offer service workers only over https and on localhost.
  if (__DEV__ || !("serviceWorker" in navigator)) return;
  const { serviceWorker } = navigator;
  serviceWorker
    .getRegistration()
    .then((registration) => (registration?.active ? registration.update() : serviceWorker.register("/sw.js")))
    .catch(() => undefined);
}
