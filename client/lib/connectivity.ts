import { create } from "zustand";

interface Connectivity {
  /** The device has a network. */
  connected: boolean;
  /** Our server answered the latest call. */
  reachable: boolean;
}

export const useConnectivity = create<Connectivity>(() => ({ connected: true, reachable: true }));

export function isOffline({ connected, reachable }: Connectivity): boolean {
  return !connected || !reachable;
}

export function useOffline(): boolean {
  return useConnectivity(isOffline);
}
