import { z } from "zod/v3";
import { draft } from "../schemas/calculation";
import { centreInput } from "../schemas/centre";
import { state } from "../schemas/common";
import {
  centreChoices,
  centrePreview,
  IMPORT_LIMITS,
  timetableChoices,
  timetablePreview,
  year,
} from "../schemas/importPreview";
import { route } from "./route";

const preview = { method: "POST", access: "admin" } as const;
const download = { method: "GET", access: "admin", download: true } as const;

export const importRoutes = {
  previewTimetable: route({
    ...preview,
    path: "/admin/imports/prayer-days",
    summary: "Read a timetable from CSV, TSV or xlsx, and save nothing",
    upload: true,
    query: timetableChoices,
    output: timetablePreview,
  }),
  draftTimetable: route({
    ...preview,
    path: "/admin/imports/prayer-days/draft",
    summary: "Calculate a year at each state's capital, and save nothing",
    body: draft,
    output: timetablePreview,
  }),
  previewCentres: route({
    ...preview,
    path: "/admin/imports/centres",
    summary: "Read centres from CSV, TSV or xlsx, and save nothing",
    upload: true,
    query: centreChoices,
    output: centrePreview,
  }),
  putCentres: route({
    method: "PUT",
    access: "admin",
    path: "/admin/centres",
    summary: "Add or update centres, matched by name, suburb and state; all or nothing",
    bulk: true,
    body: z.object({ items: z.array(centreInput).min(1).max(IMPORT_LIMITS.centres) }),
    output: z.object({ added: z.number(), changed: z.number() }),
  }),
  timetableCsv: route({
    ...download,
    path: "/admin/exports/prayer-days.csv",
    summary: "The published prayer days, in a form that imports back unchanged",
    query: z.object({ state: state.optional(), year: year.optional() }),
  }),
  centresCsv: route({
    ...download,
    path: "/admin/exports/centres.csv",
    summary: "The centres, in a form that imports back unchanged",
  }),
  timetableTemplate: route({
    ...download,
    path: "/admin/imports/prayer-days/template.csv",
    summary: "A timetable's headings, to fill in",
  }),
  centresTemplate: route({
    ...download,
    path: "/admin/imports/centres/template.csv",
    summary: "The headings of a list of centres, to fill in",
  }),
};
