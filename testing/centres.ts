import type { Backend } from "./backend";

export const ALBURY = { lat: -36.0748, lng: 146.924 };
export const SYDNEY = { lat: -33.8688, lng: 151.2093 };

/** Made-up centres in three states. From Albury the first three are 278.1, 442.2 and 2,886.1 km away. */
export async function publishCentres({ publish }: Backend) {
  return {
    vic: await publish.centre({
      name: "Bayside Mosque",
      state: "VIC",
      suburb: "Langwarrin",
      addressText: "2 Example Road, Langwarrin VIC 3910",
      lat: -38.1609,
      lng: 145.1928,
      fridayTime: "13:30",
    }),
    nsw: await publish.centre({
      name: "Bait-ul-Huda",
      suburb: "Marsden Park",
      addressText: "1 Example Road, Marsden Park NSW 2765",
      lat: -33.6891,
      lng: 150.8029,
      fridayTime: "13:15",
      phone: "(02) 5550 1234",
    }),
    wa: await publish.centre({
      name: "Western Hall",
      kind: "centre",
      state: "WA",
      suburb: "Bibra Lake",
      addressText: "3 Example Road, Bibra Lake WA 6163",
      lat: -32.09,
      lng: 115.82,
    }),
    // Two at one point.
    upstairs: await publish.centre({ name: "al-Noor Upstairs", kind: "centre" }),
    downstairs: await publish.centre({ name: "Zenith Downstairs" }),
  };
}
