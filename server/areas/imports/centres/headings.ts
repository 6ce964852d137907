import { readPoint } from "@shared/geo/readPoint";
import { CENTRE_FIELDS, type CentreField } from "@shared/schemas/importPreview";
import type { TableKind } from "../sheets/columns";

const PLACE = "(mosque|masjid|cent(re|er))";

/** Each field's usual headings, and looser ones that serve only when there is none of those. */
const HEADINGS: Record<CentreField, [usual: RegExp, loose?: RegExp]> = {
  name: [new RegExp(`^(${PLACE} )*name$|^name of `), new RegExp(`^(${PLACE}( or)? ?)+$|^title$`)],
  kind: [new RegExp(`^(${PLACE} )?(kind|type)$`), /^category$/],
  state: [/^(state|territory)( or)?( territory| code)?$/],
  suburb: [/^(suburb|locality)( or)?( town| city)?$/, /^(town|city)( suburb)?$/],
  addressText: [/^((street|full|physical) )?address( ?text)?$/, /^(street|address( line)? 1)$/],
  lat: [/^(gps )?lat(itude)?( deg(rees)?| s)?$/],
  lng: [/^(gps )?(lng|lon|long|longitude)( deg(rees)?| e)?$/],
  point: [
    /^(gps )?(co ?ordinates|coords)|^gps$|^lat(itude)?( and)? ?(lng|lon|long|longitude)$/,
    /^(google )?maps?( link| url)?$/,
  ],
  fridayTime: [
    /^(friday|jumm?[ua]{1,3}h?|jumat)( ?(prayers?|salah|salat))?( ?times?)?$/,
    /^(friday|jumm?[ua]+h?|khutbah?)\b/,
  ],
  phone: [
    /^(contact )?(tele)?phone( no| number)?$|^(tel|ph)$|^contact (no|number)$/,
    /^(mobile|contact)( no| number)?$/,
  ],
};

const REQUIRED = ["name", "state", "suburb", "addressText"] as const;

export const centreKind: TableKind<CentreField> = {
  labels: CENTRE_FIELDS,
  notFound:
    "No centres were found in this file. It needs one row for each, under headings such as Name, State, Suburb, Address, Latitude and Longitude.",
  match(words) {
    for (const [field, [usual, loose]] of Object.entries(HEADINGS)) {
      if (usual.test(words)) return [field as CentreField, 2];
      if (loose?.test(words)) return [field as CentreField, 0];
    }
    return undefined;
  },
  missing: (mapping) =>
    [...REQUIRED, ...(mapping.point === undefined ? (["lat", "lng"] as const) : [])].filter(
      (field) => mapping[field] === undefined,
    ),
  // An Australian longitude is a number that nothing else in a list of centres resembles.
  isRecord: (cells) =>
    cells.filter(Boolean).length >= 4 &&
    cells.some(
      (cell) =>
        /^1[1-5]\d[.,]\d+$/.test(cell) ||
        (/1[1-5]\d\.\d/.test(cell) && cell.length < 50 && "point" in readPoint(cell)),
    ),
};
