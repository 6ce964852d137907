import type { AgeGroup, Period } from "@shared/schemas/contribution";

export const PERIOD_NAMES: Record<Period, string> = {
  weekly: "Weekly",
  fortnightly: "Fortnightly",
  monthly: "Monthly",
  annual: "Annual",
};

export const AGE_GROUP_NAMES: Record<AgeGroup, string> = { youth: "Youth", child: "Child" };
