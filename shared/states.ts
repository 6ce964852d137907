export const STATES = ["NSW", "VIC", "QLD", "WA", "SA", "TAS", "ACT", "NT"] as const;
export type State = (typeof STATES)[number];

export const ZONES = [
  "Australia/Sydney",
  "Australia/Melbourne",
  "Australia/Brisbane",
  "Australia/Perth",
  "Australia/Adelaide",
  "Australia/Hobart",
  "Australia/Canberra",
  "Australia/Darwin",
  "Australia/Broken_Hill",
  "Australia/Eucla",
  "Australia/Lindeman",
  "Australia/Lord_Howe",
] as const;
export type Zone = (typeof ZONES)[number];

interface StateFacts {
  name: string;
  zone: Zone;
  capital: { name: string; lat: number; lng: number };
}

export const STATE_FACTS: Record<State, StateFacts> = {
  NSW: {
    name: "New South Wales",
    zone: "Australia/Sydney",
    capital: { name: "Sydney", lat: -33.8688, lng: 151.2093 },
  },
  VIC: {
    name: "Victoria",
    zone: "Australia/Melbourne",
    capital: { name: "Melbourne", lat: -37.8136, lng: 144.9631 },
  },
  QLD: {
    name: "Queensland",
    zone: "Australia/Brisbane",
    capital: { name: "Brisbane", lat: -27.4698, lng: 153.0251 },
  },
  WA: {
    name: "Western Australia",
    zone: "Australia/Perth",
    capital: { name: "Perth", lat: -31.9523, lng: 115.8613 },
  },
  SA: {
    name: "South Australia",
    zone: "Australia/Adelaide",
    capital: { name: "Adelaide", lat: -34.9285, lng: 138.6007 },
  },
  TAS: {
    name: "Tasmania",
    zone: "Australia/Hobart",
    capital: { name: "Hobart", lat: -42.8821, lng: 147.3272 },
  },
  ACT: {
    name: "Australian Capital Territory",
    zone: "Australia/Sydney",
    capital: { name: "Canberra", lat: -35.2809, lng: 149.13 },
  },
  NT: {
    name: "Northern Territory",
    zone: "Australia/Darwin",
    capital: { name: "Darwin", lat: -12.4634, lng: 130.8456 },
  },
};
