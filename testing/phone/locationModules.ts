import type { Point } from "@shared/geo/point";

type Reading = Point & { accuracy?: number; age?: number };

const NEW_PHONE = {
  permission: "undetermined" as "undetermined" | "granted" | "denied" | "blocked",
  /** What the member answers when asked. */
  answer: "denied" as "granted" | "denied" | "blocked",
  servicesOn: true,
  lastKnown: null as Reading | null,
  /** A promise stands for a position that is late. */
  current: new Promise(() => undefined) as Reading | Promise<Reading>,
};

/** The phone's location settings, for a test to change. */
export const mockLocation = { ...NEW_PHONE };

/** What the app has asked of the phone's map. */
export const mockMapView = { animateToRegion: jest.fn() };

beforeEach(() => {
  Object.assign(mockLocation, NEW_PHONE);
  mockMapView.animateToRegion.mockClear();
  const { usePositionStore } = require("@/stores/position");
  usePositionStore.setState(usePositionStore.getInitialState());
});

jest.mock("expo-location", () => {
  const permission = async () => ({
    status: mockLocation.permission === "blocked" ? "denied" : mockLocation.permission,
    granted: mockLocation.permission === "granted",
    canAskAgain: mockLocation.permission !== "blocked",
  });
  const position = ({ lat, lng, accuracy = 20, age = 0 }: Reading) => ({
    coords: { latitude: lat, longitude: lng, accuracy },
    timestamp: Date.now() - age,
  });
  return {
    Accuracy: { Balanced: 3 },
    hasServicesEnabledAsync: async () => mockLocation.servicesOn,
    enableNetworkProviderAsync: jest.fn(async () => undefined),
    getForegroundPermissionsAsync: permission,
    requestForegroundPermissionsAsync: jest.fn(() => {
      if (["undetermined", "denied"].includes(mockLocation.permission))
        mockLocation.permission = mockLocation.answer;
      return permission();
    }),
    getLastKnownPositionAsync: async () => mockLocation.lastKnown && position(mockLocation.lastKnown),
    getCurrentPositionAsync: async () => position(await mockLocation.current),
  };
});

jest.mock("react-native-maps", () => {
  const { createElement, useImperativeHandle } = require("react");
  const { View } = require("react-native");
  function MapView({ ref, ...props }: { ref: unknown }) {
    useImperativeHandle(ref, () => mockMapView);
    return createElement(View, { testID: "map-view", ...props });
  }
  return { __esModule: true, default: MapView, Marker: View, Circle: View };
});

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn(async () => true) }));

// The real library, in the one build of it that Jest can load.
jest.mock("supercluster", () => require("../../node_modules/supercluster/dist/supercluster.js"));
