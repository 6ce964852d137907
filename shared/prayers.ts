export const PRAYERS = ["fajr", "sunrise", "dhuhr", "asr", "maghrib", "isha"] as const;
export type Prayer = (typeof PRAYERS)[number];

export const PRAYER_NAMES: Record<Prayer, { name: string; english: string }> = {
  fajr: { name: "Fajr", english: "Dawn" },
  sunrise: { name: "Sunrise", english: "Fajr ends" },
  dhuhr: { name: "Dhuhr", english: "Noon" },
  asr: { name: "Asr", english: "Afternoon" },
  maghrib: { name: "Maghrib", english: "Sunset" },
  isha: { name: "Isha", english: "Night" },
};
