import type { z } from "zod/v3";
import type { centreInput } from "@shared/schemas/centre";
import type { State } from "@shared/states";

type Row = [name: string, suburb: string, postcode: string, lat: number, lng: number];

/** The suburbs and their coordinates are real. The centres are not. */
const ROWS: Record<State, Row[]> = {
  NSW: [
    ["Waratah Mosque", "Parramatta", "2150", -33.815, 151.003],
    ["Banksia Mosque", "Blacktown", "2148", -33.771, 150.906],
    ["Jacaranda Youth Centre", "Auburn", "2144", -33.849, 151.033],
    ["Bottlebrush Mosque", "Lakemba", "2195", -33.92, 151.076],
    ["Ironbark Community Centre", "Liverpool", "2170", -33.92, 150.923],
    ["Grevillea Mosque", "Campbelltown", "2560", -34.065, 150.814],
    ["Blue Gum Youth Centre", "Penrith", "2750", -33.751, 150.694],
    ["Flannel Flower Mosque", "Wallsend", "2287", -32.902, 151.669],
    ["Flame Tree Community Centre", "Wollongong", "2500", -34.425, 150.893],
    ["River Gum Mosque", "Albury", "2640", -36.075, 146.924],
    ["Saltbush Community Centre", "Dubbo", "2830", -32.243, 148.605],
  ],
  VIC: [
    ["Pink Heath Mosque", "Coburg", "3058", -37.744, 144.965],
    ["Lyrebird Youth Centre", "Dandenong", "3175", -37.987, 145.215],
    ["Manna Gum Mosque", "Broadmeadows", "3047", -37.681, 144.919],
    ["Rosella Community Centre", "Footscray", "3011", -37.8, 144.9],
    ["Silver Wattle Mosque", "Tarneit", "3029", -37.837, 144.666],
    ["Tea Tree Mosque", "Frankston", "3199", -38.144, 145.126],
    ["Moonah Youth Centre", "Geelong", "3220", -38.147, 144.361],
    ["Grey Box Mosque", "Shepparton", "3630", -36.38, 145.399],
    ["Honeyeater Community Centre", "Bendigo", "3550", -36.758, 144.28],
  ],
  QLD: [
    ["Silky Oak Mosque", "Sunnybank", "4109", -27.58, 153.06],
    ["Lorikeet Youth Centre", "Chermside", "4032", -27.385, 153.031],
    ["Bunya Mosque", "Logan Central", "4114", -27.642, 153.107],
    ["Pandanus Community Centre", "Southport", "4215", -27.967, 153.4],
    ["Brolga Mosque", "Townsville", "4810", -19.259, 146.817],
    ["Fan Palm Community Centre", "Cairns", "4870", -16.92, 145.771],
  ],
  WA: [
    ["Jarrah Mosque", "Cannington", "6107", -32.017, 115.935],
    ["Black Swan Youth Centre", "Mirrabooka", "6061", -31.86, 115.866],
    ["Karri Mosque", "Fremantle", "6160", -32.056, 115.748],
    ["Tuart Community Centre", "Bunbury", "6230", -33.327, 115.641],
    ["Everlasting Mosque", "Geraldton", "6530", -28.777, 114.614],
  ],
  SA: [
    ["Desert Pea Mosque", "Kilburn", "5084", -34.86, 138.586],
    ["Mallee Youth Centre", "Marion", "5043", -35.012, 138.556],
    ["Quandong Mosque", "Murray Bridge", "5253", -35.12, 139.273],
  ],
  TAS: [
    ["Huon Pine Mosque", "Glenorchy", "7010", -42.833, 147.276],
    ["Leatherwood Community Centre", "Launceston", "7250", -41.439, 147.135],
  ],
  ACT: [
    ["Bluebell Mosque", "Belconnen", "2617", -35.238, 149.066],
    ["Snow Gum Youth Centre", "Phillip", "2606", -35.347, 149.089],
  ],
  NT: [
    ["Desert Rose Mosque", "Casuarina", "0810", -12.374, 130.882],
    ["Ghost Gum Community Centre", "Alice Springs", "0870", -23.698, 133.881],
  ],
};

const AREA_CODES: Record<State, string> = {
  NSW: "02",
  ACT: "02",
  VIC: "03",
  TAS: "03",
  QLD: "07",
  WA: "08",
  SA: "08",
  NT: "08",
};
const STREETS = ["Example Street", "Sample Road", "Placeholder Parade", "Demo Avenue"];
const FRIDAY_TIMES = ["13:30", "13:45", "14:00"];

export const CENTRES = (Object.entries(ROWS) as [State, Row[]][])
  .flatMap(([state, rows]) => rows.map((row) => ({ state, row })))
  .map(({ state, row: [name, suburb, postcode, lat, lng] }, index) => {
    const isMosque = name.endsWith("Mosque");
    return {
      name,
      kind: isMosque ? "mosque" : "centre",
      state,
      suburb,
      addressText: `${3 + ((index * 17) % 90)} ${STREETS[index % STREETS.length]}, ${suburb} ${state} ${postcode}`,
      lat,
      lng,
      fridayTime: isMosque || index % 4 === 0 ? FRIDAY_TIMES[index % FRIDAY_TIMES.length] : null,
      // ACMA keeps the 5550 range of every area code for fiction.
      phone: index % 9 === 8 ? null : `(${AREA_CODES[state]}) 5550 ${1100 + index * 37}`,
    } satisfies z.input<typeof centreInput>;
  });
