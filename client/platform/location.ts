import * as Location from "expo-location";
import { Platform } from "react-native";
import type { Point } from "@shared/geo/point";
import { DAY, MINUTE } from "@shared/time/wallClock";

export interface Fix extends Point {
  accuracyKm: number;
  takenAt: number;
}

/** After "denied" the system will ask again; after "blocked" only Settings can allow it. */
export type Refusal = "unasked" | "denied" | "blocked" | "off";
export type Access = Refusal | "allowed";

function toFix({ coords }: Location.LocationObject, takenAt: number): Fix {
  return { lat: coords.latitude, lng: coords.longitude, accuracyKm: (coords.accuracy ?? 0) / 1000, takenAt };
}

/** Never prompts. */
export async function readAccess(): Promise<Access> {
  // First, because iOS reports every app as denied while location services are off.
  if (!(await Location.hasServicesEnabledAsync())) return "off";
  // Safari before 16 cannot say, and rejects.
  const permission = await Location.getForegroundPermissionsAsync().catch(() => null);
  if (permission?.granted) return "allowed";
  if (permission?.status !== "denied") return "unasked";
  // A browser never asks again, whatever canAskAgain says.
  return permission.canAskAgain && Platform.OS !== "web" ? "denied" : "blocked";
}

export async function askForAccess(): Promise<Access> {
  // A browser asks as the position is read. Asking apart would wait, with no limit, for a position too.
  if (Platform.OS === "web")
    return readAccess().then((access) => (access === "unasked" ? "allowed" : access));
  const { granted } = await Location.requestForegroundPermissionsAsync();
  // Android offers to turn location on, and rejects if that is declined.
  if (granted && !(await Location.hasServicesEnabledAsync()))
    await Location.enableNetworkProviderAsync().catch(() => undefined);
  return readAccess();
}

export async function lastKnownFix(): Promise<Fix | null> {
  const position = await Location.getLastKnownPositionAsync({ maxAge: DAY });
  return position && toFix(position, position.timestamp);
}

// A browser takes maximumAge, and is otherwise told that a position of any age will do.
const CURRENT = {
  accuracy: Location.Accuracy.Balanced,
  mayShowUserSettingsDialog: false,
  maximumAge: MINUTE,
};
const BROWSER_REFUSED = 1;

/** May never settle. Null when a browser's own prompt is refused. */
export async function currentFix(): Promise<Fix | null> {
  try {
    return toFix(await Location.getCurrentPositionAsync(CURRENT), Date.now());
  } catch (error) {
    if ((error as { code?: unknown }).code === BROWSER_REFUSED) return null;
    throw error;
  }
}
