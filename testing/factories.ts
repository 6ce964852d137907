import type { State } from "@shared/states";
import { addDays, dateAt, DAY, HOUR } from "@shared/time/wallClock";

// Request bodies with sensible defaults. Every name in them is made up.

export const fromNow = (ms: number) => new Date(Date.now() + ms).toISOString();

export const eventInput = (values: object = {}) => ({
  title: "Test rally",
  type: "rally" as const,
  state: "NSW" as const,
  startsAt: fromNow(3 * DAY),
  endsAt: fromNow(3 * DAY + 2 * HOUR),
  venueName: "Test hall",
  lat: -33.87,
  lng: 151.21,
  description: "A gathering for testing.",
  ...values,
});

export const newsInput = (values: object = {}) => ({
  title: "Test article",
  body: "Words for testing.",
  ...values,
});

export const centreInput = (values: object = {}) => ({
  name: "Test Mosque",
  kind: "mosque" as const,
  state: "NSW" as const,
  suburb: "Parramatta",
  addressText: "1 Example Street, Parramatta NSW 2150",
  lat: -33.815,
  lng: 151.003,
  ...values,
});

export const podcastInput = (values: object = {}) => ({
  title: "Test episode",
  audioUrl: "/media/none.mp3",
  durationSec: 60,
  ...values,
});

export const magazineInput = (values: object = {}) => ({
  issueTitle: "Test issue",
  coverUrl: "/media/none.webp",
  pdfUrl: "/media/none.pdf",
  ...values,
});

export const officerInput = (values: object = {}) => ({
  officeTitle: "Test secretary",
  holderName: "Sample Holder",
  order: 1,
  ...values,
});

export const prayerDay = (state: State, date: string, values: object = {}) => ({
  state,
  date,
  fajr: "04:12",
  sunrise: "05:50",
  dhuhr: "13:02",
  asr: "16:47",
  maghrib: "20:10",
  isha: "21:42",
  ...values,
});

/** Consecutive days; by default from yesterday, far enough to cover what the app caches. */
export const prayerDays = (state: State, count = 35, from = dateAt(Date.now() - DAY, 0)) =>
  Array.from({ length: count }, (_, index) => prayerDay(state, addDays(from, index)));
