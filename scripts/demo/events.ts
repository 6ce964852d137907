import type { z } from "zod/v3";
import type { eventInput, EventType } from "@shared/schemas/event";
import { addDays } from "@shared/time/wallClock";
import { CENTRES } from "./centres";

interface Plan {
  title: string;
  /** Days from today, then the venue's clock at the start and the end. */
  when: [days: number, from: string, to: string];
  lastsDays?: number;
  suburb: string;
  type: EventType;
  description?: string;
  capacity?: number;
  featured?: boolean;
}

const USUAL_WORDS: Record<EventType, string> = {
  rally:
    "Sport, speech and quiz finals, workshops and shared meals, with every local chapter taking part.\n\nBring a sleeping bag, a hat and a water bottle. Members under 16 need a parent's consent.",
  prayer_programme:
    "Tahajjud in congregation, followed by Fajr, a short talk and breakfast.\n\nAsk your chapter leader if you need a lift.",
  council_meeting:
    "Chapter delegates consider this year's proposals and the budget. Papers go out a week before, and any member may observe.",
  other: "All members and their friends are welcome. Food is provided.",
};

/** Has so few places that the demo's members fill it and start a waitlist. */
export const FULL_EVENT = "First aid course";

// prettier-ignore
const PLANS: Plan[] = [
  { title: "Beach clean-up", when: [-9, "08:00", "11:00"], suburb: "Wollongong", type: "other" },
  { title: "Pre-dawn prayer programme", when: [-3, "03:30", "06:30"], suburb: "Coburg", type: "prayer_programme" },
  { title: "Careers evening", when: [1, "18:30", "20:30"], suburb: "Auburn", type: "other", capacity: 60,
    description: "Meet members who work in health, trades, law and software, and have your résumé looked over." },
  { title: "Pre-dawn prayer and breakfast", when: [3, "03:30", "06:30"], suburb: "Parramatta", type: "prayer_programme" },
  { title: "Victorian council meeting", when: [4, "10:00", "15:00"], suburb: "Dandenong", type: "council_meeting", capacity: 45 },
  { title: FULL_EVENT, when: [6, "09:00", "16:00"], suburb: "Liverpool", type: "other", capacity: 4,
    description: "A one-day course in a small group. Wear clothes that you can kneel in." },
  { title: "Queensland pre-dawn programme", when: [8, "03:15", "06:00"], suburb: "Sunnybank", type: "prayer_programme" },
  { title: "Inter-chapter cricket day", when: [10, "08:30", "17:00"], suburb: "Cannington", type: "other", capacity: 88 },
  { title: "South Australian rally", when: [12, "09:00", "16:00"], lastsDays: 1, suburb: "Kilburn", type: "rally", capacity: 150 },
  { title: "Tree planting morning", when: [15, "08:00", "12:00"], suburb: "Belconnen", type: "other", capacity: 40 },
  { title: "National annual rally", when: [19, "14:00", "16:00"], lastsDays: 2, suburb: "Blacktown", type: "rally", capacity: 900, featured: true },
  { title: "Tasmanian pre-dawn programme", when: [23, "03:00", "06:00"], suburb: "Glenorchy", type: "prayer_programme" },
  { title: "Top End family barbecue", when: [27, "17:00", "20:00"], suburb: "Casuarina", type: "other" },
  { title: "National consultative council", when: [38, "09:00", "15:00"], lastsDays: 1, suburb: "Frankston", type: "council_meeting", capacity: 120 },
  { title: "Western Australian rally", when: [52, "09:00", "16:00"], lastsDays: 1, suburb: "Mirrabooka", type: "rally", capacity: 200 },
  { title: "Queensland council meeting", when: [66, "10:00", "14:00"], suburb: "Logan Central", type: "council_meeting" },
];

export function eventsFrom(today: string): z.input<typeof eventInput>[] {
  return PLANS.map(({ when: [days, from, to], lastsDays = 0, suburb, ...plan }) => {
    const venue = CENTRES.find((centre) => centre.suburb === suburb);
    if (!venue) throw new Error(`The demo has no centre in ${suburb}`);
    return {
      description: USUAL_WORDS[plan.type],
      ...plan,
      state: venue.state,
      venueName: `${venue.name}, ${suburb}`,
      lat: venue.lat,
      lng: venue.lng,
      startsAt: `${addDays(today, days)}T${from}`,
      endsAt: `${addDays(today, days + lastsDays)}T${to}`,
    };
  });
}
