import { deviceStore } from "@/lib/deviceStore";

/** Centre ids, the most recently saved first. */
export const useSavedCentres = deviceStore<{ ids: string[] }>("savedCentres", { ids: [] });

export function toggleSavedCentre(id: string): void {
  useSavedCentres.setState(({ ids }) => ({
    ids: ids.includes(id) ? ids.filter((saved) => saved !== id) : [id, ...ids],
  }));
}
