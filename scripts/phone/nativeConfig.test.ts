import { execFileSync } from "node:child_process";
import fs from "node:fs";
import { afterAll, expect, test } from "vitest";
import { removeFolder, tempFolder } from "@testing/serverProcess";
import { expo } from "../expo";

const folder = tempFolder();
afterAll(() => removeFolder(folder));

const NOTHING = { ANDROID_MAPS_API_KEY: "", GOOGLE_SERVICES_JSON: "", GOOGLE_SERVICE_INFO_PLIST: "" };
const FIREBASE = {
  GOOGLE_SERVICES_JSON: `${folder}/google-services.json`,
  GOOGLE_SERVICE_INFO_PLIST: `${folder}/GoogleService-Info.plist`,
};
fs.writeFileSync(FIREBASE.GOOGLE_SERVICES_JSON, "{}");
fs.writeFileSync(
  FIREBASE.GOOGLE_SERVICE_INFO_PLIST,
  '<?xml version="1.0"?><plist version="1.0"><dict></dict></plist>',
);

function introspect(env: Record<string, string>) {
  const config = JSON.parse(expo(["config", "--type", "introspect", "--json"], env));
  const { android, ios } = config._internal.modResults;
  const { application, "uses-permission": permissions } = android.manifest.manifest;
  const names = (entries) =>
    entries.map(({ $ }) => $["android:name"].replace("android.permission.", "")).sort();
  const linking = [
    "node_modules/expo/bin/autolinking",
    "react-native-config",
    "--platform",
    "android",
    "--json",
  ];
  return {
    config,
    infoPlist: ios.infoPlist,
    pods: ios.podfileProperties,
    granted: names(permissions.filter(({ $ }) => $["tools:node"] !== "remove")),
    removed: names(permissions.filter(({ $ }) => $["tools:node"] === "remove")),
    mapsKey: application[0]["meta-data"].find(
      ({ $ }) => $["android:name"] === "com.google.android.geo.API_KEY",
    )?.$["android:value"],
    linked: Object.keys(
      JSON.parse(
        execFileSync(process.execPath, linking, { encoding: "utf8", env: { ...process.env, ...env } }),
      ).dependencies,
    ),
  };
}

test("with no keys or files, the app asks only for what it uses, and has no map key and no Firebase", () => {
  const { config, infoPlist, granted, removed, mapsKey, linked } = introspect(NOTHING);
  expect(granted).toEqual([
    "ACCESS_COARSE_LOCATION",
    "ACCESS_FINE_LOCATION",
    "ACCESS_NETWORK_STATE",
    "FOREGROUND_SERVICE",
    "FOREGROUND_SERVICE_MEDIA_PLAYBACK",
    "INTERNET",
    "MODIFY_AUDIO_SETTINGS",
    "SCHEDULE_EXACT_ALARM",
    "VIBRATE",
  ]);
  expect(removed).toEqual(
    expect.arrayContaining([
      "RECORD_AUDIO",
      "ACCESS_BACKGROUND_LOCATION",
      "READ_EXTERNAL_STORAGE",
      "WRITE_EXTERNAL_STORAGE",
    ]),
  );
  // The development client's local network text is taken out of release builds by its own build step.
  expect(
    Object.keys(infoPlist).filter(
      (key) => /UsageDescription$/.test(key) && key !== "NSLocalNetworkUsageDescription",
    ),
  ).toEqual(["NSLocationWhenInUseUsageDescription"]);
  expect(infoPlist.UIBackgroundModes).toEqual(["audio"]);
  expect(infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain("youthcompanion");
  expect(infoPlist.UIAppFonts).toHaveLength(3);
  expect(mapsKey).toBeUndefined();
  expect(config.extra).toMatchObject({ hasAndroidMapsKey: false, hasCrashReports: false });
  expect(linked).toEqual(
    expect.arrayContaining(["react-native-maps", "react-native-pdf", "react-native-reanimated"]),
  );
  expect(linked.filter((name) => name.includes("firebase"))).toEqual([]);
});

test("with a key and Firebase's files, both reach the native projects, without analytics", () => {
  const { config, mapsKey, linked, pods } = introspect({ ...FIREBASE, ANDROID_MAPS_API_KEY: "test-key" });
  expect(mapsKey).toBe("test-key");
  expect(config.extra).toMatchObject({ hasAndroidMapsKey: true, hasCrashReports: true });
  expect(config.android.googleServicesFile).toBe(FIREBASE.GOOGLE_SERVICES_JSON);
  expect(pods["ios.useFrameworks"]).toBe("static");
  expect(linked.filter((name) => name.includes("firebase"))).toEqual([
    "@react-native-firebase/app",
    "@react-native-firebase/crashlytics",
  ]);
});

test("one Firebase file without the other is refused", () => {
  expect(() => expo(["config"], { ...NOTHING, GOOGLE_SERVICES_JSON: FIREBASE.GOOGLE_SERVICES_JSON })).toThrow(
    "Supply both, or neither",
  );
});
