import { openURL } from "expo-linking";
import { Linking, Platform } from "react-native";
import type { Point } from "@shared/geo/point";

/** Opens the device's maps app at the point, or a maps page if there is none. Only the destination is passed on. */
export async function openDirections({ lat, lng }: Point): Promise<void> {
  const point = `${lat},${lng}`;
  const page = `https://www.google.com/maps/dir/?api=1&destination=${point}`;
  // In a browser this opens a new tab, where expo-linking would replace the app with the page.
  if (Platform.OS === "web") return Linking.openURL(page);
  const app = Platform.OS === "ios" ? `maps://?daddr=${point}` : `geo:${point}?q=${point}`;
  await openURL(app).catch(() => openURL(page));
}
