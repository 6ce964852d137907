import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent, screen, waitFor, within } from "@testing-library/react-native";
import { requestForegroundPermissionsAsync } from "expo-location";
import { AppState, type AppStateStatus, RefreshControl } from "react-native";
import { State as GestureState } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { adminRoutes } from "@shared/routes/admin";
import { memberRoutes } from "@shared/routes/member";
import { prayerDays } from "@testing/factories";
import { backendForTests, launchApp, setConnected } from "@testing/phone/app";
import { mockLocation } from "@testing/phone/locationModules";
import { endSession } from "@/stores/session";
import { useSettings } from "@/stores/settings";

const backend = backendForTests();
const part = (id: string) => within(screen.getByTestId(id));
const setTime = (time: string) => jest.spyOn(Date, "now").mockReturnValue(Date.parse(time));
const stored = async () => JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));

const watchers = new Set<(status: AppStateStatus) => void>();
function setAppState(status: AppStateStatus) {
  AppState.currentState = status;
  act(() => watchers.forEach((watcher) => watcher(status)));
}

beforeAll(async () => {
  jest.mocked(AppState.addEventListener).mockImplementation((type, watcher) => {
    if (type === "change") watchers.add(watcher);
    return { remove: () => watchers.delete(watcher) };
  });
  await backend.publish.prayerDays([
    ...prayerDays("NSW", 3, "2026-03-02"),
    ...prayerDays("WA", 3, "2026-03-02"),
  ]);
});

afterEach(() => jest.spyOn(Date, "now").mockRestore());

test("a return from the background moves the countdown on and refreshes, as does a pull", async () => {
  setTime("2026-03-03T13:00:00+11:00");
  await launchApp();
  expect(await screen.findByTestId("countdown")).toHaveTextContent("00:02:00");
  expect(await screen.findByText("No upcoming events")).toBeVisible();

  setAppState("background");
  setTime("2026-03-03T13:10:00+11:00");
  await backend.publish.news({ title: "Published while away" });
  setAppState("active");
  expect(screen.getByTestId("countdown")).toHaveTextContent("03:37:00");
  expect(screen.getByRole("button", { name: "Asr" })).toHaveTextContent(/4:47 pm AEDT/);
  expect(await screen.findByText("Published while away")).toBeVisible();

  expect(await screen.findByText("Tue 3 Mar · 14 Ramadan 1447")).toBeVisible();
  await backend.admin(adminRoutes.putOrganisation, { body: { hijriOffsetDays: -1 } });
  await backend.publish.news({ title: "Pulled in" });
  fireEvent(screen.UNSAFE_getByType(RefreshControl), "refresh");
  expect(await screen.findByText("Pulled in")).toBeVisible();
  expect(await screen.findByText("Tue 3 Mar · 13 Ramadan 1447")).toBeVisible();
});

test("another state's times are offered to a traveller, never imposed, and a refusal is remembered", async () => {
  setTime("2026-03-03T13:00:00+11:00");
  Object.assign(mockLocation, { permission: "granted", current: { lat: -31.95, lng: 115.86 } });
  await launchApp();
  const offer = await screen.findByRole("button", { name: "Show WA times" });
  expect(screen.getByTestId("countdown")).toHaveTextContent("00:02:00");
  fireEvent.press(offer);
  await waitFor(() => expect(screen.getByTestId("countdown")).toHaveTextContent("03:02:00"));
  expect(useSettings.getState().homeState).toBe("NSW");

  fireEvent.press(screen.getByRole("button", { name: "Back to NSW" }));
  fireEvent.press(await screen.findByRole("button", { name: "Not now" }));
  expect(screen.queryByText(/You seem to be/)).toBeNull();
  expect(await stored()).toContain('declinedState\\":\\"WA');
  expect(requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

test("a swipe turns the carousel, and a screen reader meets only the cards in view", async () => {
  // The test window is wide enough for two cards.
  for (const title of ["Featured rally", "Featured camp"])
    await backend.publish.event({ title, featured: true });
  await backend.publish.news({ title: "Featured story", featured: true });
  await launchApp();
  await screen.findByTestId("featured-track");
  expect(part("featured").queryByRole("button", { name: /Featured story/ })).toBeNull();

  act(() =>
    fireGestureHandler(getByGestureTestId("featured-pan"), [
      { state: GestureState.BEGAN },
      { state: GestureState.ACTIVE, translationX: 0 },
      { translationX: -40 },
      { state: GestureState.END, translationX: -40, velocityX: -900 },
    ]),
  );
  expect(await screen.findByLabelText("Featured, 2 of 2")).toBeVisible();
  fireEvent.press(part("featured").getByRole("button", { name: /Featured story/ }));
  expect(await screen.findByRole("heading", { name: "Featured story" })).toBeVisible();
});

test("a restart without a connection draws from the device, and signing out erases the member's part", async () => {
  const session = await backend.newMember();
  const registration = await session.api(memberRoutes.register, {
    params: await backend.publish.event({ title: "My rally" }),
  });
  setTime("2026-03-03T13:00:00+11:00");
  await launchApp({ session });
  await screen.findByTestId("countdown");
  await screen.findByText("Registered");

  const fetch = jest.spyOn(globalThis, "fetch").mockRejectedValue(new TypeError("Network request failed"));
  setTime("2026-03-03T15:00:00+11:00");
  await launchApp({ restart: true });
  setConnected(false);
  expect(screen.getByTestId("countdown")).toHaveTextContent("01:47:00");
  expect(part("upcoming-events").getByRole("button", { name: "My rally" })).toHaveTextContent(/Registered/);
  expect(await screen.findByText("Offline · updated 2 h ago")).toBeVisible();
  fetch.mockRestore();

  expect(await stored()).toContain(registration.id);
  await act(() => endSession());
  expect(screen.queryByText("Registered")).toBeNull();
  expect(await stored()).not.toContain(session.user.id);
});
