import { importRoutes } from "@shared/routes/imports";
import { adminRoutes } from "@shared/routes/admin";
import type { Draft } from "@shared/schemas/calculation";
import type {
  ImportedCentre,
  Preview,
  SheetChoices,
  TimetableChoices,
  TimetablePreview,
} from "@shared/schemas/importPreview";
import type { PrayerDay } from "@shared/schemas/prayerDay";
import { dayVersion } from "@shared/schemas/prayerDayEdit";
import type { State } from "@shared/states";
import type { PickedFile } from "@/platform/pickFile";
import { exportCsv } from "./adminFiles";
import { written } from "./adminRefresh";
import { api } from "./api";
import { upload } from "./upload";

export function previewTimetable(file: PickedFile, query: TimetableChoices): Promise<TimetablePreview> {
  return upload(importRoutes.previewTimetable, file, { query });
}

export function draftTimetable(body: Draft): Promise<TimetablePreview> {
  return api(importRoutes.draftTimetable, { body });
}

export function previewCentres(file: PickedFile, query: SheetChoices): Promise<Preview<ImportedCentre>> {
  return upload(importRoutes.previewCentres, file, { query });
}

/** Only the days that the preview showed as added or changed, each with the times that it was shown to replace. */
export async function publishTimetable({ items, changes }: Preview<PrayerDay>): Promise<void> {
  const days = changes.flatMap(({ index, before }) =>
    items[index] ? { ...items[index], version: dayVersion(before) } : [],
  );
  await written(api(adminRoutes.putPrayerDays, { body: { items: days } }));
}

/** All of them, since the server tells namesakes apart by the whole list. */
export async function publishCentres({ items }: Preview<ImportedCentre>): Promise<void> {
  await written(api(importRoutes.putCentres, { body: { items } }));
}

export function exportTimetable(year: number, state: State | undefined): Promise<void> {
  return exportCsv(`timetable ${state ?? "all states"} ${year}`, importRoutes.timetableCsv, {
    query: { year, state },
  });
}

export function exportCentres(): Promise<void> {
  return exportCsv("centres", importRoutes.centresCsv);
}

export function saveTimetableTemplate(): Promise<void> {
  return exportCsv("timetable template", importRoutes.timetableTemplate);
}

export function saveCentresTemplate(): Promise<void> {
  return exportCsv("centres template", importRoutes.centresTemplate);
}
