import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent, screen, waitFor, within } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";
import Constants from "expo-constants";
import { openSettings, openURL } from "expo-linking";
import * as Location from "expo-location";
import { AppState, Platform, Share } from "react-native";
import { HOUR } from "@shared/time/wallClock";
import { ALBURY, publishCentres, SYDNEY } from "@testing/centres";
import { backendForTests, launchApp } from "@testing/phone/app";
import { mockLocation, mockMapView } from "@testing/phone/locationModules";
import { useChoice } from "./basis";

jest.mock("expo-constants", () => ({ __esModule: true, default: { expoConfig: { extra: {} } } }));

const backend = backendForTests();
let centres: Awaited<ReturnType<typeof publishCentres>>;
beforeAll(async () => void (centres = await publishCentres(backend)));
beforeEach(() => {
  jest.clearAllMocks();
  useChoice.setState(useChoice.getInitialState(), true);
  Constants.expoConfig!.extra!.hasAndroidMapsKey = true;
});

const A_TO_Z = ["al-Noor Upstairs", "Bait-ul-Huda", "Zenith Downstairs"];
const FROM_ALBURY = [
  "Bayside Mosque",
  "Bait-ul-Huda",
  "al-Noor Upstairs",
  "Zenith Downstairs",
  "Western Hall",
];

const press = async (name: string | RegExp) => fireEvent.press(await screen.findByRole("button", { name }));
const listed = () =>
  screen
    .queryAllByLabelText(/^Directions to /)
    .map(({ props }) => props.accessibilityLabel.replace("Directions to ", ""));
const expectListed = (names: string[]) => waitFor(() => expect(listed()).toEqual(names));
const expectDetail = async (name: string) =>
  expect(within(await screen.findByTestId("centre-detail")).getByRole("heading", { name })).toBeVisible();

async function openFinder(location: Partial<typeof mockLocation> = {}, path = "/centres") {
  Object.assign(mockLocation, location);
  await launchApp({ path });
}

function returnToApp() {
  act(() =>
    jest
      .mocked(AppState.addEventListener)
      .mock.calls.forEach(([kind, listener]) => kind === "change" && listener("active")),
  );
}

async function showMap() {
  fireEvent(await screen.findByTestId("map"), "layout", {
    nativeEvent: { layout: { width: 358, height: 270 } },
  });
  const map = await screen.findByTestId("map-view");
  fireEvent(map, "mapReady");
  return map;
}

const lastRegion = () => mockMapView.animateToRegion.mock.lastCall[0];
const shows = ({ latitude, longitude, latitudeDelta, longitudeDelta }, { lat, lng }) =>
  Math.abs(lat - latitude) < latitudeDelta / 2 && Math.abs(lng - longitude) < longitudeDelta / 2;

describe("location", () => {
  test("is asked for only on a press, and then never stored or sent", async () => {
    const calls = jest.spyOn(globalThis, "fetch");
    await openFinder({ answer: "granted", current: ALBURY });
    await expectListed(A_TO_Z);
    expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();

    await press("Use my location");
    await expectListed(FROM_ALBURY);
    for (const way of ["278.1 km · south-west", "442.2 km · north-east", "2,886.1 km · west"])
      expect(screen.getByText(way)).toBeVisible();
    const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    expect(JSON.stringify([stored, calls.mock.calls])).not.toMatch(/36\.07|146\.9/);
    calls.mockRestore();
  });

  test("when blocked, links to Settings and is checked again on return", async () => {
    await openFinder({ permission: "blocked" });
    await expectListed(A_TO_Z);
    await press("Settings");
    expect(openSettings).toHaveBeenCalled();

    Object.assign(mockLocation, { permission: "granted", current: ALBURY });
    returnToApp();
    await expectListed(FROM_ALBURY);

    mockLocation.permission = "blocked";
    returnToApp();
    await expectListed(A_TO_Z);
  });

  test("when denied once, can be asked for again", async () => {
    await openFinder({ permission: "denied", answer: "granted", current: ALBURY });
    expect(await screen.findByRole("button", { name: "Settings" })).toBeVisible();
    await press("Use my location");
    await expectListed(FROM_ALBURY);
  });

  test("when services are off, says so and offers the platform's way to turn them on", async () => {
    await openFinder({ permission: "granted", servicesOn: false });
    expect(await screen.findByText(/Location services are off/)).toBeVisible();
    await press(Platform.OS === "ios" ? "Settings" : "Use my location");
    await waitFor(() =>
      expect(Platform.OS === "ios" ? openSettings : Location.enableNetworkProviderAsync).toHaveBeenCalled(),
    );
  });

  test("when approximate, still gives the distance list, marked as such", async () => {
    await openFinder({ permission: "granted", current: { ...ALBURY, accuracy: 3000 } });
    await expectListed(FROM_ALBURY);
    expect(screen.getByText("from your approximate location")).toBeVisible();
  });

  test("when late, holds nothing up, gives way to a suburb, and is used if it comes", async () => {
    let arrive;
    await openFinder({ permission: "granted", current: new Promise((resolve) => (arrive = resolve)) });
    await expectListed(A_TO_Z);

    // A return to the app starts the wait again, this time on a clock that the test winds on.
    jest.useFakeTimers();
    returnToApp();
    await act(() => jest.advanceTimersByTimeAsync(1000));
    expect(screen.getByText("Finding your location…")).toBeVisible();
    await act(() => jest.advanceTimersByTimeAsync(9000));
    jest.useRealTimers();
    expect(screen.getByText(/Your location has not come through/)).toBeVisible();
    expect(screen.getByRole("button", { name: "Choose a suburb" })).toBeVisible();

    arrive(ALBURY);
    await expectListed(FROM_ALBURY);
  });

  test("an old position lists at once and is marked, but Nearest waits for a new one", async () => {
    let arrive;
    const current = new Promise<typeof ALBURY>((resolve) => (arrive = resolve));
    await openFinder({ permission: "granted", lastKnown: { ...SYDNEY, age: 3 * HOUR }, current });
    expect(await screen.findByText("from your last known location")).toBeVisible();
    await waitFor(() => expect(listed()[0]).toBe("al-Noor Upstairs"));
    await press("Nearest");
    await act(async () => undefined);
    arrive(ALBURY);
    await expectDetail("Bayside Mosque");
  });
});

describe("Nearest", () => {
  test("from a shortcut, asks for permission and crosses the state border", async () => {
    await openFinder({ answer: "granted", current: ALBURY }, "/centres?show=nearest");
    await expectDetail("Bayside Mosque");
  });

  test("uses a recent last known position without waiting for another", async () => {
    await openFinder({ permission: "granted", lastKnown: ALBURY }, "/centres?show=nearest");
    await expectDetail("Bayside Mosque");
  });

  test("when refused, asks for a suburb", async () => {
    await openFinder({ answer: "blocked" });
    await press("Nearest");
    fireEvent.changeText(await screen.findByLabelText("Suburb, town or postcode"), "6160");
    await press(/^Fremantle WA/);
    await expectDetail("Western Hall");
    expect(screen.getByText("No Friday time listed")).toBeVisible();
    expect(screen.queryByRole("button", { name: "Call" })).toBeNull();
  });
});

describe("the map", () => {
  test("frames me and the nearest, and numbers its pins as the rows", async () => {
    await openFinder({ permission: "granted", current: ALBURY });
    await expectListed(FROM_ALBURY);
    await showMap();
    expect([ALBURY, centres.vic, centres.wa].map((point) => shows(lastRegion(), point))).toEqual([
      true,
      true,
      false,
    ]);

    fireEvent.press(screen.getByLabelText("Pin 1: Bayside Mosque"));
    expect(screen.getAllByTestId("centre-row").map(({ props }) => props["aria-current"])).toEqual([
      true,
      false,
      false,
      false,
      false,
    ]);

    await press("Show pin 5 on the map");
    expect([centres.vic, centres.wa].map((point) => shows(lastRegion(), point))).toEqual([false, true]);
    await press("Fit all");
    expect(Object.values(centres).every((centre) => shows(lastRegion(), centre))).toBe(true);
  });

  test("stays where it was dragged when a position arrives, until Locate is pressed", async () => {
    let arrive;
    await openFinder({ permission: "granted", current: new Promise((resolve) => (arrive = resolve)) });
    await expectListed(A_TO_Z);
    fireEvent(await showMap(), "panDrag");
    mockMapView.animateToRegion.mockClear();
    arrive(ALBURY);
    await expectListed(FROM_ALBURY);
    expect(mockMapView.animateToRegion).not.toHaveBeenCalled();

    await press("Locate me");
    expect(shows(lastRegion(), ALBURY)).toBe(true);
    await act(async () => undefined);
  });

  test("stays on Australia for someone overseas", async () => {
    const london = { lat: 51.5, lng: -0.12 };
    await openFinder({ permission: "granted", current: london });
    await waitFor(() => expect(listed()[0]).toBe("Western Hall"));
    await showMap();
    expect([london, centres.wa, centres.nsw].map((point) => shows(lastRegion(), point))).toEqual([
      false,
      true,
      true,
    ]);
  });

  test.each(["al-Noor Upstairs", "Zenith Downstairs"])(
    "opens %s from two pins at one point",
    async (name) => {
      await openFinder();
      await expectListed(A_TO_Z);
      await showMap();
      fireEvent.press(screen.getByLabelText("Group of 2 centres"));
      expect(screen.getByRole("heading", { name: "Centres at this spot" })).toBeVisible();
      fireEvent.press(within(screen.getByLabelText("Centres at this spot")).getByRole("button", { name }));
      await expectDetail(name);
    },
  );

  test("with no Android key is mounted only on iOS, and the list and Nearest work", async () => {
    Constants.expoConfig!.extra!.hasAndroidMapsKey = false;
    await openFinder({ permission: "granted", current: ALBURY });
    await expectListed(FROM_ALBURY);
    const maps = () => screen.queryAllByTestId("map").length;
    await waitFor(() => expect(maps()).toBe(Platform.OS === "ios" ? 1 : 0));
    await press("Nearest");
    await expectDetail("Bayside Mosque");
    expect(maps()).toBe(Platform.OS === "ios" ? 1 : 0);
  });
});

test("the detail copies, calls, shares and gives directions through the phone", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });
  await openFinder({}, `/centres/${centres.nsw.id}`);
  expect(await screen.findByText(/^1:15 pm AE[SD]T$/)).toBeVisible();

  await press("Copy address");
  expect(await screen.findByText("Address copied")).toBeVisible();
  expect(setStringAsync).toHaveBeenCalledWith(centres.nsw.addressText);

  await press("Share");
  expect(share.mock.lastCall?.[0].message).toContain(`${backend.url}/centres/${centres.nsw.id}`);

  jest.mocked(openURL).mockRejectedValueOnce(new Error("No dialler"));
  await press("Call");
  expect(await screen.findByText("This device cannot make calls.")).toBeVisible();

  jest.mocked(openURL).mockRejectedValueOnce(new Error("No maps app"));
  await press("Directions");
  const point = "-33.6891,150.8029";
  await waitFor(() =>
    expect(jest.mocked(openURL).mock.calls.flat()).toEqual([
      "tel:0255501234",
      Platform.OS === "ios" ? `maps://?daddr=${point}` : `geo:${point}?q=${point}`,
      `https://www.google.com/maps/dir/?api=1&destination=${point}`,
    ]),
  );
});
