import NetInfo from "@react-native-community/netinfo";
import { API_ORIGIN } from "./apiOrigin";

/** Reports whether the device has any network. Whether our server answers is learnt from our own calls. */
export function watchNetwork(report: (connected: boolean) => void): () => void {
  // By default NetInfo probes a Google host.
  NetInfo.configure({ reachabilityUrl: `${API_ORIGIN}/api/health`, reachabilityShouldRun: () => false });
  return NetInfo.addEventListener((state) => report(state.isConnected !== false));
}
