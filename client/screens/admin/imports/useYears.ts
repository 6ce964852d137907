import { HOUR, wallClock } from "@shared/time/wallClock";
import type { Option } from "@/components/Chip";
import { useClock } from "@/hooks/useClock";

const AEDT_MINUTES = 660;

/** The year in the east, where it begins first, and the years that an admin is likely to want. */
export function useYears(): { thisYear: number; yearOptions: Option<number>[] } {
  const thisYear = useClock(HOUR, (now) => wallClock(now, AEDT_MINUTES).year());
  const years = [-1, 0, 1, 2, 3].map((step) => thisYear + step);
  return { thisYear, yearOptions: years.map((year) => ({ value: year, label: String(year) })) };
}
