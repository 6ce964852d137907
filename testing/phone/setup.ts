import "react-native-gesture-handler/jestSetup";
import { configure } from "@testing-library/react-native";

// Only device modules are replaced here. A test that needs another mocks it itself.
Object.assign(globalThis, (globalThis as never as { nodeGlobals: object }).nodeGlobals);
configure({ asyncUtilTimeout: 20_000 });

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("react-native-keyboard-controller", () => require("react-native-keyboard-controller/jest"));
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("expo-secure-store", () => {
  const items = new Map();
  return {
    getItemAsync: async (key: string) => items.get(key) ?? null,
    setItemAsync: async (key: string, value: string) => void items.set(key, value),
    deleteItemAsync: async (key: string) => void items.delete(key),
  };
});
jest.mock("expo-linking", () => ({
  getLinkingURL: jest.fn(() => null),
  openURL: jest.fn(async () => true),
  openSettings: jest.fn(async () => undefined),
}));
jest.mock("expo-font", () => ({ ...jest.requireActual("expo-font"), isLoaded: () => true }));
jest.mock("@/platform/apiOrigin", () => ({ API_ORIGIN: "" }));

require("./mediaModules");
require("./notificationModules");
require("./locationModules");
