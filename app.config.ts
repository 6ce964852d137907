import type { ExpoConfig } from "expo/config";

const CAIRO = "./node_modules/@expo-google-fonts/cairo";
const FONTS = [
  {
    fontFamily: "Cairo",
    fontDefinitions: [
      { path: `${CAIRO}/400Regular/Cairo_400Regular.ttf`, weight: 400 },
      { path: `${CAIRO}/700Bold/Cairo_700Bold.ttf`, weight: 700 },
    ],
  },
  {
    fontFamily: "Amiri",
    fontDefinitions: [
      { path: "./node_modules/@expo-google-fonts/amiri/400Regular/Amiri_400Regular.ttf", weight: 400 },
    ],
  },
];

export default (): ExpoConfig => ({
  name: "Youth Companion",
  slug: "youth-companion",
  scheme: "youthcompanion",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  web: { output: "single" },
  experiments: { reactCompiler: true },
  plugins: [
    [
      "expo-font",
      {
        android: { fonts: FONTS },
        ios: { fonts: FONTS.flatMap((font) => font.fontDefinitions.map(({ path }) => path)) },
      },
    ],
  ],
});
