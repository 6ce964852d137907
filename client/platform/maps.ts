import Constants from "expo-constants";
import { Platform } from "react-native";

/** Android's map crashes the app if it is mounted in a build that has no key for it. */
export function hasMap(): boolean {
  return Platform.OS !== "android" || Constants.expoConfig?.extra?.hasAndroidMapsKey === true;
}
