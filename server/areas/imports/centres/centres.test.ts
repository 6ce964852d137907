import { beforeEach, expect, it } from "vitest";
import { collectionRoutes } from "@shared/routes/collections";
import { contentRoutes } from "@shared/routes/content";
import { importRoutes } from "@shared/routes/imports";
import { importFixture, previewCentres } from "@testing/imports";
import { serverForTests } from "@testing/serverInProcess";

const server = serverForTests();
const HEADER = "Name,Kind,State,Suburb,Address,Latitude,Longitude,Friday time,Phone";
const ROW = "Test Mosque,Mosque,NSW,Parramatta,1 Example St,-33.815,151.003,1:15 pm,02 5550 0101";
const read = (...lines: string[]) => previewCentres(server, lines.join("\n"));
const publish = (items) => server.admin(importRoutes.putCentres, { body: { items } });
const published = async () => (await server.guest(contentRoutes.centres)).items;

beforeEach(async () => {
  for (const { id } of await published())
    await server.admin(collectionRoutes.centres.remove, { params: { id } });
});

it.each(["centres.csv", "centres.xlsx", "centres-excel-unicode.txt"])("reads %s", async (name) => {
  expect(await previewCentres(server, importFixture(name))).toMatchObject({
    problems: [],
    warnings: [],
    items: [
      { name: "Example Mosque", addressText: "1 Example Street, Parramatta NSW 2150", fridayTime: "13:15" },
      { name: "Sample Café Centre", kind: "centre", fridayTime: null, phone: "+61 3 5550 0102" },
      { name: "Masjid Mithāl", state: "WA", suburb: "O’Connor", lat: -32.06, lng: 115.79, phone: null },
    ],
  });
});

it("lets no garbled text through from a Windows-1252 file", async () => {
  const cause = expect.stringContaining("CSV UTF-8");
  expect(await previewCentres(server, importFixture("centres-windows-1252.csv"))).toMatchObject({
    items: [{ name: "Example Mosque" }],
    problems: [
      { row: 3, message: cause },
      { row: 4, message: cause },
    ],
  });
});

it.each([
  [
    "Mosque name;Type;State;Town;Street address;Lat;Long;Jumu'ah;Contact number",
    "-33,815;151,003;1.15;255500101",
  ],
  [
    "name;kind;state;suburb;addressText;lat;lng;fridayTime;phone",
    `33°48'54"S;151.003 E;13:15:00;="0255500101"`,
  ],
  [
    "Masjid;Category;State/Territory;City;Address;Coordinates;Jummah time;Tel",
    "-33.815, 151.003;1:15;0255500101",
  ],
])("reads the headings %s", async (header, rest) => {
  const { items } = await read(
    "Our centres",
    header,
    `Test;masjid;New South Wales;Parramatta;1 Example St;${rest}`,
  );
  expect(items).toEqual([
    {
      name: "Test",
      version: 0,
      kind: "mosque",
      state: "NSW",
      suburb: "Parramatta",
      addressText: "1 Example St",
      lat: -33.815,
      lng: 151.003,
      fridayTime: "13:15",
      phone: "0255500101",
    },
  ]);
});

it.each([
  ["-33.815,151.003", "151.003,-33.815", "look swapped"],
  ["-33.815", "33.815", "minus sign"],
  ["-33.815", "", "Latitude is empty"],
  ["1 Example St", "1 Example St, Parramatta", "more cells than the header"],
  ["Test Mosque", "", "Name is empty"],
  ["Test Mosque", "???? ?????", "cannot be read"],
  ["Test Mosque", "Oâ€™Connor Mosque", "cannot be read"],
  ["Test Mosque", "x".repeat(201), "at most 200"],
  [",Mosque", ",School", "not Mosque or Centre"],
  ["1:15 pm", "1:15 and 2:15", "not one time"],
  ["02 5550 0101", "6.12555E+10", "cut short"],
])("reports %s written as %j", async (good, bad, cause) => {
  expect(await read(HEADER, "", ROW.replace(good, bad))).toMatchObject({
    items: [],
    problems: [{ row: 3, message: expect.stringContaining(cause) }],
  });
});

it("adds nothing when a file is imported twice, even at the same moment", async () => {
  const { items } = await previewCentres(server, importFixture("centres.csv"));
  expect(await published()).toEqual([]);
  const results = await Promise.all([publish(items), publish(items)]);
  expect(results.map(({ added }) => added).sort()).toEqual([0, 3]);
  expect(await published()).toHaveLength(3);
  expect((await previewCentres(server, importFixture("centres.xlsx"))).changes).toEqual([]);
});

it("updates a centre in place, and keeps what the file has no column for", async () => {
  const { id } = await server.publish.centre({ kind: "centre", fridayTime: "13:15", phone: "02 5550 0101" });
  const { items } = await read(
    "Name,State,Suburb,Address,Lat,Lng",
    "TEST  MOSQUE,nsw,parramatta,9 New St,-33.8,151",
  );
  expect(await publish(items)).toEqual({ added: 0, changed: 1 });
  expect(await published()).toMatchObject([
    { id, addressText: "9 New St", kind: "centre", fridayTime: "13:15", phone: "02 5550 0101", version: 2 },
  ]);
});

it("publishes nothing if another admin has edited one of the centres since the preview", async () => {
  await server.publish.centre({ name: "First" });
  const edited = await server.publish.centre();
  const { items } = await read(HEADER, ROW.replace("Test Mosque", "First"), ROW);
  await server.admin(collectionRoutes.centres.update, {
    params: edited,
    body: { ...edited, phone: "02 5550 0199" },
  });
  const before = await published();
  await expect(publish(items)).rejects.toMatchObject({ status: 409 });
  expect(await published()).toEqual(before);
});

it("publishes nothing once another admin has added one of the preview's new centres", async () => {
  const { items } = await read(HEADER, ROW);
  await server.publish.centre({ phone: "02 5550 0199" });
  await expect(publish(items)).rejects.toMatchObject({ status: 409 });
  expect(await published()).toMatchObject([{ phone: "02 5550 0199" }]);
});

it("warns of a renamed centre, and of a point in another state", async () => {
  await server.publish.centre();
  const { warnings } = await read(
    HEADER,
    ROW.replace("Test", "Renamed"),
    "Far,Centre,VIC,Albury,1 St,-33.7,150.8,,",
  );
  expect(warnings).toEqual([
    expect.stringContaining("says VIC but lies in NSW"),
    expect.stringContaining('is like the published "Test Mosque"'),
  ]);
});

it("exports awkward centres as text that reads back unchanged", async () => {
  const centres = [
    { name: "=1+1", phone: "+61 400 000 000", lat: -33.812345678901234 },
    { name: 'Khan, "Ali"', addressText: "Level 1\n2 Example St", fridayTime: "09:30" },
    { name: "مسجد بیت الہدیٰ", phone: "412345678" },
    { name: "'=quoted", suburb: "-" },
    { name: '="wrapped"' },
    { name: "Namesake", addressText: "1 First St" },
    { name: "Namesake", addressText: "2 Second St" },
  ];
  for (const values of centres) await server.publish.centre(values);
  const text = await server.admin(importRoutes.centresCsv);
  expect(text).toContain("'=1+1");
  const preview = await read(text);
  expect(preview).toMatchObject({ changes: [], problems: [], warnings: [] });
  expect(preview.items).toHaveLength(centres.length);
});

it("reads its own template once it is filled in", async () => {
  const template = await server.admin(importRoutes.centresTemplate);
  expect((await read(template + ROW)).items).toMatchObject([{ name: "Test Mosque", fridayTime: "13:15" }]);
});
