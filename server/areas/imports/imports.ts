import type { Request } from "express";
import { LIMITS } from "@shared/limits";
import { PRAYERS } from "@shared/prayers";
import { importRoutes } from "@shared/routes/imports";
import { CENTRE_FIELDS, IMPORT_TOO_LARGE, TIMETABLE_FIELDS } from "@shared/schemas/importPreview";
import { centres } from "../../db/schema";
import { csvFile } from "../../http/csv";
import { type Endpoint, endpoint } from "../../http/endpoint";
import { readUpload } from "../../http/upload";
import { publishedDays } from "../../services/publishing";
import { CENTRE_COLUMNS } from "./centres/matching";
import { publishCentres } from "./centres/publish";

const DAY_COLUMNS = ["state", "date", ...PRAYERS] as const;
const DAY_HEADINGS = DAY_COLUMNS.map((column) => TIMETABLE_FIELDS[column]);
const CENTRE_HEADINGS = CENTRE_COLUMNS.map((column) => CENTRE_FIELDS[column]);

async function uploaded(request: Request): Promise<Buffer> {
  return (await readUpload(request, { bytes: LIMITS.importBytes, message: IMPORT_TOO_LARGE })).bytes;
}

// The readers load on first use, to keep them out of the server's start-up.
export const importEndpoints: Endpoint[] = [
  endpoint(importRoutes.previewTimetable, {}, async ({ db, query, request }) =>
    (await import("./timetable/preview")).previewTimetable(db, await uploaded(request), query),
  ),
  endpoint(importRoutes.draftTimetable, {}, async ({ db, body }) =>
    (await import("./timetable/draft")).draftTimetable(db, body),
  ),
  endpoint(importRoutes.previewCentres, {}, async ({ db, query, request }) =>
    (await import("./centres/preview")).previewCentres(db, await uploaded(request), query),
  ),
  endpoint(importRoutes.putCentres, { changes: ["centres"] }, ({ db, body }) =>
    publishCentres(db, body.items),
  ),

  endpoint(importRoutes.timetableCsv, {}, async ({ db, query: { state, year } }) => {
    const days = await publishedDays(db, state, year ? [`${year}-01-01`, `${year}-12-31`] : undefined);
    return csvFile("timetable", [
      DAY_HEADINGS,
      ...days.map((day) => DAY_COLUMNS.map((column) => day[column])),
    ]);
  }),
  endpoint(importRoutes.centresCsv, {}, async ({ db }) => {
    const all = await db.select().from(centres).orderBy(centres.state, centres.name, centres.id);
    return csvFile("centres", [
      CENTRE_HEADINGS,
      ...all.map((each) => CENTRE_COLUMNS.map((column) => each[column])),
    ]);
  }),
  endpoint(importRoutes.timetableTemplate, {}, async () => csvFile("timetable-template", [DAY_HEADINGS])),
  endpoint(importRoutes.centresTemplate, {}, async () => csvFile("centres-template", [CENTRE_HEADINGS])),
];
