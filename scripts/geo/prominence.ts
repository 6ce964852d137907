import { CAPITAL_ZOOM } from "@shared/geo/place";
import { type State, STATE_FACTS } from "@shared/states";

// Neither source has populations, so the places named on a map of the country or a state are chosen here.
const CITIES: Record<State, string> = {
  NSW: "Newcastle, Wollongong, Albury, Wagga Wagga, Dubbo, Coffs Harbour, Broken Hill",
  VIC: "Geelong, Ballarat, Bendigo, Mildura",
  QLD: "Gold Coast, Townsville, Cairns, Toowoomba, Mackay, Rockhampton, Mount Isa",
  WA: "Bunbury, Geraldton, Kalgoorlie, Albany, Broome, Port Hedland",
  SA: "Mount Gambier, Port Augusta, Coober Pedy",
  TAS: "Launceston",
  ACT: "",
  NT: "Alice Springs, Katherine",
};
const TOWNS: Record<State, string> = {
  NSW: "Parramatta, Penrith, Campbelltown, Gosford, Tamworth, Orange, Bathurst, Port Macquarie, Lismore, Armidale, Goulburn, Griffith, Nowra, Bourke",
  VIC: "Dandenong, Frankston, Shepparton, Traralgon, Warrnambool, Horsham, Bairnsdale",
  QLD: "Sunshine Coast, Ipswich, Bundaberg, Hervey Bay, Gladstone, Emerald, Roma, Longreach, Weipa",
  WA: "Fremantle, Joondalup, Mandurah, Karratha, Esperance, Carnarvon, Kununurra, Newman, Katanning",
  SA: "Whyalla, Port Lincoln, Murray Bridge, Gawler, Renmark, Ceduna",
  TAS: "Devonport, Burnie",
  ACT: "",
  NT: "Tennant Creek, Nhulunbuy, Yulara",
};

/** For places known only from the postcode list. */
export const LOCALITY_ZOOM = 11;

export interface Signs {
  inGeoNames: boolean;
  /** A council or a statistical region is named after it. */
  namesRegion: boolean;
  namesMailCentre: boolean;
}

/** The map zoom from which a place is named. */
export function zoomFor(
  name: string,
  state: State,
  { inGeoNames, namesRegion, namesMailCentre }: Signs,
): number {
  if (!inGeoNames) return LOCALITY_ZOOM;
  if (name === STATE_FACTS[state].capital.name) return CAPITAL_ZOOM;
  if (CITIES[state].split(", ").includes(name)) return 4;
  if (TOWNS[state].split(", ").includes(name)) return 5;
  if (namesRegion) return namesMailCentre ? 6 : 7;
  return namesMailCentre ? 8 : 9;
}
