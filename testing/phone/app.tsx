import AsyncStorage from "@react-native-async-storage/async-storage";
import NetInfo from "@react-native-community/netinfo";
import { act, render, screen, waitFor } from "@testing-library/react-native";
import { getLinkingURL } from "expo-linking";
import type { Session } from "@shared/schemas/account";
import type { State } from "@shared/states";
import { App } from "@/App";
import { useConnectivity } from "@/lib/connectivity";
import { DEVICE_FORMAT, storeKey } from "@/lib/deviceFormat";
import { writeToken } from "@/platform/tokenStorage";
import { queryClient } from "@/queries/client";
import { useSession } from "@/stores/session";
import { type Backend, connect } from "../backend";

/** One real server for this test file, with the app pointed at it. */
export function backendForTests() {
  const shared = {} as Backend;
  beforeAll(async () => {
    const url = await (globalThis as never as { startServer(): Promise<string> }).startServer();
    jest.requireMock<{ API_ORIGIN: string }>("@/platform/apiOrigin").API_ORIGIN = url;
    Object.assign(shared, await connect(url));
  });
  return shared;
}

interface Launch {
  /** The link that opens the app, such as "/events". */
  path?: string;
  /** Null for a new install. */
  homeState?: State | null;
  session?: Session;
  /** Device stores to start with, by name. */
  stores?: Record<string, object>;
  /** Start again with what the device has stored, as after a restart. */
  restart?: boolean;
}

/** Renders the whole app, as a phone would launch it. */
export async function launchApp({ path = "/", homeState = "NSW", session, stores, restart }: Launch = {}) {
  if (restart) screen.unmount();
  queryClient.clear();
  useConnectivity.setState(useConnectivity.getInitialState());
  useSession.setState(useSession.getInitialState());
  if (!restart) {
    await AsyncStorage.clear();
    await writeToken(session?.token ?? null);
    for (const [name, state] of Object.entries({
      settings: { homeState },
      account: { user: session?.user ?? null },
      ...stores,
    })) {
      await AsyncStorage.setItem(storeKey(name), JSON.stringify({ version: DEVICE_FORMAT, state }));
    }
  }
  jest.mocked(getLinkingURL).mockReturnValue(`youthcompanion:/${path}`);
  render(<App />);
  await waitFor(() => expect(screen.getAllByRole("heading").length).toBeGreaterThan(0));
  // The dashboard builds its lower parts on its second frame.
  await act(() => new Promise((resolve) => requestAnimationFrame(resolve)));
}

/** Tells the app, as the phone would, that the network has gone or come back. */
export function setConnected(isConnected: boolean) {
  act(() => jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0]({ isConnected } as never));
}
