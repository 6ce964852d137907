import fs from "node:fs";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen } from "@testing-library/react-native";
import type { StoreApi } from "zustand";
import { launchApp } from "@testing/phone/app";
import { see } from "@testing/phone/console";
import { device } from "@testing/phone/mediaModules";
import { writeToken } from "@/platform/tokenStorage";
import { queryClient } from "@/queries/client";
import { storeKey } from "./deviceFormat";
import * as deviceStores from "./deviceStore";

// What a device held under format 1, by storage key. Every later release must open it whole, so a new store or
// stored query is added to it, and nothing in it is ever changed.
const FIXTURE: Record<string, any> = JSON.parse(fs.readFileSync("client/lib/fixtures/format-1.json", "utf8"));
const SAVED_AT = Date.parse("2027-01-06T08:40:00Z");

jest.mock("./deviceStore", () => {
  const actual = jest.requireActual("./deviceStore");
  return { ...actual, deviceStore: jest.fn(actual.deviceStore) };
});

const sources = fs
  .readdirSync("client", { recursive: true, encoding: "utf8" })
  .filter((file) => /(?<!\.test)\.tsx?$/.test(file))
  .map((file) => ({ file, code: fs.readFileSync(`client/${file}`, "utf8") }));

/** Every store that the app can make, those of lazily loaded screens included. */
function allStores(): Map<string, StoreApi<object>> {
  for (const { file, code } of sources)
    if (/\b(deviceStore|createShelf)[<(]/.test(code)) require(`../${file}`);
  const { calls, results } = jest.mocked(deviceStores.deviceStore).mock;
  return new Map(calls.map(([name], index) => [storeKey(name), results[index]!.value]));
}

const stores = allStores();
const replies = Object.entries(FIXTURE)
  .filter(([key]) => key.startsWith("cache:1:"))
  .map(([key, { data }]) => ({ queryKey: JSON.parse(key.slice("cache:1:".length)), data }));
const firstId = (store: string) => Object.keys(FIXTURE[`store:${store}`].state)[0];
const idOf = (kind: string) => replies.find(({ queryKey }) => queryKey[1] === kind)?.queryKey[2];

/** With no server, so that whatever shows came from the device. */
async function openFixture(path: string) {
  jest.spyOn(Date, "now").mockReturnValue(SAVED_AT);
  jest.spyOn(globalThis, "fetch").mockRejectedValue(new TypeError("Network request failed"));
  await launchApp({ homeState: null });
  await AsyncStorage.multiSet(Object.entries(FIXTURE).map(([key, value]) => [key, JSON.stringify(value)]));
  await writeToken("sample-token");
  await launchApp({ path, restart: true });
}

test("the fixture holds every store, and every kind of stored reply", () => {
  expect(Object.keys(FIXTURE).filter((key) => key.startsWith("store:"))).toEqual([...stores.keys()].sort());

  const kinds = sources.flatMap(({ code }) =>
    [...code.matchAll(/\b(kept|recent|member)Key\([^"\n]*"(\w+)"/g)].map(
      ([, scope, name]) => `${scope} ${name}`,
    ),
  );
  const held = replies.map(
    ({ queryKey: [scope, ...parts] }) => `${scope} ${parts[scope === "member" ? 1 : 0]}`,
  );
  expect(new Set(held)).toEqual(new Set(kinds));
});

test("every store and reply of format 1 opens whole", async () => {
  await openFixture("/");
  for (const [key, store] of stores) expect([key, store.getState()]).toMatchObject([key, FIXTURE[key].state]);
  for (const { queryKey, data } of replies) expect(queryClient.getQueryData(queryKey)).toMatchObject(data);
  expect(await screen.findByTestId("next-prayer")).toHaveTextContent(/Maghrib.*8:10/);
  expect(screen.getByTestId("upcoming-events")).toHaveTextContent(/Test rally/);
  expect(screen.getByTestId("popular-updates")).toHaveTextContent(/Test article/);
});

test.each([
  ["/events", ["Test rally"]],
  [`/events/${idOf("event")}`, ["A gathering for testing.", "Cancel registration"]],
  ["/centres", ["Test Mosque"]],
  ["/news", ["Test article"]],
  [`/news/${idOf("article")}`, ["Words for testing."]],
  ["/pledges", ["نص تجريبي"]],
  ["/podcasts", ["Test episode"]],
  ["/calculator", ["$43.33 a month, $520.00 a year"]],
  ["/directory", ["Sample Holder"]],
  ["/letters", ["Unsent letter", "Sent letter"]],
  ["/notices", ["Event cancelled"]],
])("%s draws what format 1 stored", async (path, texts) => {
  await openFixture(path);
  for (const text of texts) await see(text);
});

test("a magazine downloaded under format 1 opens at its last page", async () => {
  const id = firstId("savedMagazines");
  device.disk.set(`${device.container}/documents/downloads/savedMagazines-${id}.pdf`, new Uint8Array(1));
  await openFixture(`/magazines/${id}`);
  await screen.findByTestId("pdf");
  expect(device.pdf!.page).toBe(7);
});
