import { openURL } from "expo-linking";
import { Platform } from "react-native";
import type { Point } from "@shared/geo/point";

/** Opens the device's maps app at the point, or a maps page if there is none. Only the destination is passed on. */
export async function openDirections({ lat, lng }: Point): Promise<void> {
  const point = `${lat},${lng}`;
  const page = `https://www.google.com/maps/dir/?api=1&destination=${point}`;
  const app = Platform.select({
    ios: `maps://?daddr=${point}`,
    android: `geo:${point}?q=${point}`,
    default: page,
  });
  await openURL(app).catch(() => openURL(page));
}
