import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { searchable, searchCentres } from "./centreSearch";
import { PLACES } from "./gazetteer";
import { placeName } from "./place";
import { searchPlaces } from "./placeSearch";
import { sortKey } from "./searchText";

const entries = [
  ["Bait-ul-Huda", "Marsden Park", "NSW", "1 Example Road, Marsden Park NSW 2765"],
  ["Baitul Hadi", "O'Connor", "ACT", "2765 Example Road, O'Connor ACT 2602"],
  ["Masjid an-Nūr", "St Albans", "VIC", "3 Example Road"],
  ["Daʿwah Centre", "Mount Druitt", "NSW", "4 Example Road"],
  ["مَسجد نور", "Wanneroo", "WA", "5 Example Road"],
].map(([name, suburb, state, addressText]) => searchable({ name, suburb, state, addressText } as never));
const centres = (text: string) => searchCentres(entries, text).map(({ name }) => name);
const places = (text: string) => searchPlaces(PLACES, text).map(placeName);

describe("centres", () => {
  test.each([
    ["baitul huda", "Bait-ul-Huda"],
    ["  BAIT UL HUDA ", "Bait-ul-Huda"],
    ["huda marsden", "Bait-ul-Huda"],
    ["marsden park nsw", "Bait-ul-Huda"],
    ["2765", "Bait-ul-Huda"],
    ["marsdon", "Bait-ul-Huda"],
    ["hdua", "Bait-ul-Huda"],
    ["oconnor", "Baitul Hadi"],
    ["O’Conor", "Baitul Hadi"],
    ["nur", "Masjid an-Nūr"],
    ["saint albans", "Masjid an-Nūr"],
    ["da'wah center", "Daʿwah Centre"],
    ["mt druit", "Daʿwah Centre"],
    ["مسجد", "مَسجد نور"],
  ])("%s finds only %s", (text, name) => expect(centres(text)).toEqual([name]));

  test.each(["zzz", "hudx", "marsden vic", "2766"])("%s finds none", (text) =>
    expect(centres(text)).toEqual([]),
  );

  test("any one slip in a name still finds it", () => {
    const name = "baitulhuda";
    const slip = fc.tuple(fc.nat(name.length - 1), fc.constantFrom(..."qxze"), fc.nat(3));
    fc.assert(
      fc.property(slip, ([at, letter, kind]) => {
        const [before, here, after] = [name.slice(0, at), name[at], name.slice(at + 1)];
        const rest = [
          after,
          letter + after,
          letter + here + after,
          after.slice(0, 1) + here + after.slice(1),
        ];
        expect(centres(before + rest[kind])).toContain("Bait-ul-Huda");
      }),
    );
  });

  test("whatever is typed stays text, and the results keep the list's order", () => {
    const all = centres("");
    fc.assert(
      fc.property(fc.oneof(fc.string(), fc.string({ unit: "binary" })), (text) => {
        const found = centres(text);
        expect(found).toEqual(all.filter((name) => found.includes(name)));
      }),
    );
    expect(centres("b.*a(")).toEqual(centres("b a"));
  });

  test("A to Z ignores case and accents, and counts numbers", () => {
    const sorted = ["al-Noor", "Alder", "Éden", "Hall 2", "Hall 10", "zenith"];
    expect([...sorted].reverse().sort((a, b) => (sortKey(a) < sortKey(b) ? -1 : 1))).toEqual(sorted);
  });
});

describe("places", () => {
  test.each([
    ["Parramatta NSW", "Parramatta NSW"],
    ["parra", "Parramatta NSW"],
    ["paramata", "Parramatta NSW"],
    ["3000", "Melbourne VIC"],
    ["0800", "Darwin NT"],
    ["melborne", "Melbourne VIC"],
    ["perth", "Perth WA"],
    ["perth, tas", "Perth TAS"],
    ["richmond 3121", "Richmond VIC"],
    ["mt druitt", "Mount Druitt NSW"],
    ["wagga wagga", "Wagga Wagga NSW"],
    ["marsden park", "Marsden Park NSW"],
  ])("%s offers %s first", (text, name) => expect(places(text)[0]).toBe(name));

  test("namesakes are all offered, each with its state", () => {
    expect(places("richmond").slice(0, 6)).toEqual(
      expect.arrayContaining(["NSW", "VIC", "QLD", "SA", "TAS"].map((state) => `Richmond ${state}`)),
    );
  });

  test("a name is offered at each letter on the way to it, even where that spells a state", () => {
    expect(places("wa")).toContain("Wagga Wagga NSW");
    expect(places("mount wa")).toContain("Mount Waverley VIC");
  });

  test("every place is found by its name, state and postcode", () => {
    fc.assert(
      fc.property(fc.nat(PLACES.length - 1), (index) => {
        const place = PLACES[index];
        expect(searchPlaces(PLACES, `${placeName(place)} ${place.postcodes[0] ?? ""}`)).toContain(place);
      }),
    );
  });

  test.each(["", "a", "qqqqq", "0001"])("%j offers nothing", (text) => expect(places(text)).toEqual([]));
});
