import type { Point } from "@shared/geo/point";
import { readPoint } from "@shared/geo/readPoint";
import { type CentreKind, centreInput } from "@shared/schemas/centre";
import { CENTRE_FIELDS, type CentreField, type ImportedCentre } from "@shared/schemas/importPreview";
import { readClockTime } from "@shared/typed/clockTime";
import { plainText } from "@shared/typed/plainText";
import { cellProblem, garbledProblem, quoted } from "../sheets/sheet";
import { A_STATE, readState } from "../sheets/stateCell";

export type CentreCells = Partial<Record<CentreField, string>>;

const MOSQUE = /\b(mosque|masjid)\b/i;
const NOTHING = /^(-+|n\/?a|none|nil|no|tb[acd])?$/;
const DECIMAL = /^-?\d+(\.\d+)?$/;

function readKind(cell: string): CentreKind | undefined {
  if (MOSQUE.test(cell)) return "mosque";
  return /\b(cent(re|er)|musall?ah?|hall|mission house)\b/i.test(cell) ? "centre" : undefined;
}

function pointOf({ lat = "", lng = "", point }: CentreCells): Point | string {
  // Plain numbers keep every digit, so that an export reads back the same.
  if (DECIMAL.test(lat) && DECIMAL.test(lng)) return { lat: Number(lat), lng: Number(lng) };
  const pasted = !lat && !lng ? point : undefined;
  if (!pasted && (!lat || !lng)) return `${lat ? "Longitude" : "Latitude"} is empty.`;
  const read = readPoint((pasted ?? `${lat}; ${lng}`).slice(0, 2000));
  if ("point" in read) return read.point;
  return pasted
    ? `${quoted(pasted)}: ${read.problem}`
    : `Latitude ${quoted(lat)} and Longitude ${quoted(lng)} are not coordinates, such as -33.87 and 151.21.`;
}

/** One row as a centre, or what is wrong with it. Without a Kind column, the name decides. */
export function readCentre(cells: CentreCells): ImportedCentre | string {
  for (const field of ["name", "suburb", "addressText", "phone"] as const) {
    const garbled = garbledProblem(CENTRE_FIELDS[field], cells[field] ?? "");
    if (garbled) return garbled;
  }
  const { name = "", suburb, addressText, phone, fridayTime: friday = "" } = cells;
  const state = readState(cells.state ?? "");
  if (!state) return cellProblem("State", cells.state ?? "", A_STATE);
  const kind = cells.kind === undefined ? (MOSQUE.test(name) ? "mosque" : "centre") : readKind(cells.kind);
  if (!kind) return cellProblem("Kind", cells.kind ?? "", "Mosque or Centre");
  const point = pointOf(cells);
  if (typeof point === "string") return point;
  // A spreadsheet saves 1.30 as the number 1.3.
  const fridayTime = readClockTime(friday.replace(/^\d\d?\.\d$/, "$&0"), "midday");
  if (!fridayTime && !NOTHING.test(plainText(friday)))
    return cellProblem("Friday time", friday, "one time, such as 1:15 pm");
  if (/^\d[.,]\d+e\+?\d+$/i.test(phone ?? ""))
    return `Phone ${quoted(phone ?? "")} was cut short by the spreadsheet. Type it again, with spaces.`;

  const { data, error } = centreInput.safeParse({
    name,
    kind,
    state,
    suburb,
    addressText,
    ...point,
    fridayTime,
    phone,
  });
  if (data) return data;
  const { path, message } = error.issues[0] ?? { path: [], message: "" };
  const field = path[0] as CentreField;
  if (field === "lat" || field === "lng")
    return message.includes("Australia") ? message : `${point.lat}, ${point.lng} is outside Australia.`;
  return cells[field] ? `${CENTRE_FIELDS[field]}: ${message}.` : `${CENTRE_FIELDS[field]} is empty.`;
}
