import type { Change } from "@shared/schemas/importPreview";
import type { PrayerDay } from "@shared/schemas/prayerDay";
import { dayId, dayVersion } from "@shared/schemas/prayerDayEdit";
import type { Db } from "../../../db/database";
import { publishedOn } from "../../../services/publishing";

export async function changesOf(db: Db, days: PrayerDay[]): Promise<Change<PrayerDay>[]> {
  const published = await publishedOn(db, days);
  return days.flatMap((day, index) => {
    const before = published.get(dayId(day)) ?? null;
    return dayVersion(before) === dayVersion(day) ? [] : [{ index, before }];
  });
}
