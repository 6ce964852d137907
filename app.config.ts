import type { ExpoConfig } from "expo/config";
import { version } from "./package.json";
import { firebaseFiles } from "./scripts/phone/firebaseFiles";

type Plugins = NonNullable<ExpoConfig["plugins"]>;

const FOREST = "#1B4332";
const NIGHT_FOREST = "#0D2818";

const font = (path: string, weight: number): { path: string; weight: number } => ({
  path: `./node_modules/@expo-google-fonts/${path}.ttf`,
  weight,
});
const FONTS = [
  {
    fontFamily: "Cairo",
    fontDefinitions: [
      font("cairo/400Regular/Cairo_400Regular", 400),
      font("cairo/700Bold/Cairo_700Bold", 700),
    ],
  },
  { fontFamily: "Amiri", fontDefinitions: [font("amiri/400Regular/Amiri_400Regular", 400)] },
];

/** Asked for by libraries or Expo's template, for features that the app does not use. */
const UNUSED_PERMISSIONS = [
  "RECORD_AUDIO",
  "ACCESS_BACKGROUND_LOCATION",
  "READ_EXTERNAL_STORAGE",
  "WRITE_EXTERNAL_STORAGE",
  "DOWNLOAD_WITHOUT_NOTIFICATION",
  "SYSTEM_ALERT_WINDOW",
].map((name) => `android.permission.${name}`);

const PLUGINS: Plugins = [
  "expo-dev-client",
  "@config-plugins/react-native-blob-util",
  "@config-plugins/react-native-pdf",
  [
    "expo-font",
    {
      android: { fonts: FONTS },
      ios: { fonts: FONTS.flatMap((family) => family.fontDefinitions.map(({ path }) => path)) },
    },
  ],
  [
    "expo-splash-screen",
    {
      image: "./assets/splash.png",
      imageWidth: 200,
      backgroundColor: FOREST,
      dark: { backgroundColor: NIGHT_FOREST },
    },
  ],
  ["expo-secure-store", { faceIDPermission: false }],
  ["expo-notifications", { icon: "./assets/notification.png", color: FOREST }],
  ["expo-audio", { enableBackgroundPlayback: true, microphonePermission: false, recordAudioAndroid: false }],
  [
    "expo-location",
    {
      locationWhenInUsePermission:
        "Your location sorts mosques and centres by distance. It stays on your phone.",
      locationAlwaysAndWhenInUsePermission: false,
      locationAlwaysPermission: false,
      motionUsagePermission: false,
    },
  ],
];

// Static frameworks from CocoaPods: Firebase's Swift package would force every pod to link dynamically.
const FIREBASE_PLUGINS: Plugins = [
  ["@react-native-firebase/app", { ios: { disableSPM: true } }],
  "@react-native-firebase/crashlytics",
  [
    "expo-build-properties",
    { ios: { useFrameworks: "static", forceStaticLinking: ["RNFBApp", "RNFBCrashlytics"] } },
  ],
];

export default function appConfig(): ExpoConfig {
  const { APP_ID, BUILD_NUMBER, ANDROID_MAPS_API_KEY } = process.env;
  const appId = APP_ID || "au.org.youthcompanion";
  const buildNumber = BUILD_NUMBER || "1";
  const firebase = firebaseFiles();
  return {
    name: "Youth Companion",
    slug: "youth-companion",
    version,
    scheme: "youthcompanion",
    orientation: "portrait",
    userInterfaceStyle: "automatic",
    icon: "./assets/icon.png",
    ios: {
      bundleIdentifier: appId,
      buildNumber,
      supportsTablet: true,
      googleServicesFile: firebase?.ios,
      config: { usesNonExemptEncryption: false },
    },
    android: {
      package: appId,
      versionCode: Number(buildNumber),
      googleServicesFile: firebase?.android,
      adaptiveIcon: {
        foregroundImage: "./assets/adaptive-icon.png",
        monochromeImage: "./assets/adaptive-icon.png",
        backgroundColor: FOREST,
      },
      // Letter drafts are not to be copied to a cloud backup.
      allowBackup: false,
      // Without it, Android 12 and later may deliver a prayer reminder well after its time.
      permissions: ["android.permission.SCHEDULE_EXACT_ALARM"],
      blockedPermissions: UNUSED_PERMISSIONS,
    },
    web: { output: "single" },
    experiments: { reactCompiler: true },
    extra: { hasAndroidMapsKey: Boolean(ANDROID_MAPS_API_KEY), hasCrashReports: firebase !== null },
    plugins: [
      ...PLUGINS,
      ["react-native-maps", { androidGoogleMapsApiKey: ANDROID_MAPS_API_KEY }],
      ...(firebase ? FIREBASE_PLUGINS : []),
    ],
  };
}
