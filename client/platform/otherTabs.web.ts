/** Reports what another tab stores, so that this one does not write stale values over it. */
export function watchOtherTabs(report: (key: string, value: string | null) => void): void {
  window.addEventListener("storage", ({ key, newValue }) => {
    if (key !== null) report(key, newValue);
  });
}
