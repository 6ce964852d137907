import { element } from "./elements";

/** If the app's code fails to download, says so on the splash. This script runs before any of that is due to. */
export function offerRetryOnFailure(splash: Element): void {
  const reload = (): void => location.reload();
  const retry = element("button", {}, "Retry");
  retry.addEventListener("click", reload);
  const note = element(
    "div",
    { class: "splash-note", role: "alert" },
    "The app could not finish loading.",
    retry,
  );

  function onError({ target }: Event): void {
    if (!(target instanceof HTMLScriptElement)) return;
    splash.append(note);
    // The failed script may have been an extension's. A reload must not then take the app from a member.
    addEventListener("online", () => splash.isConnected && reload());
  }
  // A script's error does not bubble, so it is caught on its way down.
  addEventListener("error", onError, { capture: true });
}
