import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { openSettings } from "expo-linking";
import { AppState } from "react-native";
import { memberRoutes } from "@shared/routes/member";
import { DAY } from "@shared/time/wallClock";
import { prayerDay, prayerDays } from "@testing/factories";
import { backendForTests, launchApp } from "@testing/phone/app";

const backend = backendForTests();
const { device } = jest.requireMock("expo-notifications");
const FIVE_A_DAY = { prayerReminders: { fajr: true, dhuhr: true, asr: true, maghrib: true, isha: true } };

const waiting = () => [...device.waiting.values()].sort((a, b) => a.trigger.date - b.trigger.date);
const statesWaiting = () => [...new Set(waiting().map(({ identifier }) => identifier.slice(0, 3)))];
const tap = (request) => ({ notification: { request } });

function reopen() {
  const listeners = jest.mocked(AppState.addEventListener).mock;
  act(() => {
    for (const status of ["background", "active"] as const)
      listeners.calls.forEach(([event, listener], index) => {
        const removed = listeners.results[index].value.remove.mock.calls.length > 0;
        if (event === "change" && !removed) listener(status);
      });
  });
}

beforeAll(() => backend.publish.prayerDays([...prayerDays("VIC"), ...prayerDays("NSW")]));
beforeEach(() => {
  device.waiting.clear();
  Object.assign(device, { permission: { granted: true, canAskAgain: false }, raised: [], mostWaiting: 0 });
});
afterEach(() => jest.mocked(Date.now).mockRestore?.());

test("five reminders a day stay within 64, and opening the app tops them up without doubles", async () => {
  await launchApp({ path: "/prayers", homeState: "VIC", stores: { notifications: FIVE_A_DAY } });
  await waitFor(() => expect(waiting()).toHaveLength(64));
  const lastBefore = waiting().at(-1);
  expect(lastBefore.content.body).toContain("Open the app");

  const later = Date.now() + 3 * DAY;
  jest.spyOn(Date, "now").mockReturnValue(later);
  reopen();
  await waitFor(() =>
    expect(waiting().at(-1).trigger.date).toBeGreaterThan(lastBefore.trigger.date + 2 * DAY),
  );
  await waitFor(() =>
    expect(waiting().filter(({ content }) => content.body.includes("Open the app"))).toHaveLength(1),
  );
  expect(waiting()[0].trigger.date).toBeGreaterThan(later);
  expect(new Set(waiting().map(({ trigger }) => trigger.date)).size).toBe(waiting().length);
  expect(device.mostWaiting).toBe(64);
});

test("reminders follow the state in use, a corrected timetable and the switch", async () => {
  device.permission = { granted: false, canAskAgain: true };
  await launchApp({ path: "/prayers", homeState: "VIC" });
  fireEvent.press(await screen.findByRole("switch", { name: "Fajr reminder" }));
  await waitFor(() => expect(statesWaiting()).toEqual(["VIC"]));

  fireEvent.press(screen.getByRole("button", { name: "State: VIC" }));
  fireEvent.press(screen.getByRole("radio", { name: /^NSW/ }));
  await waitFor(() => expect(statesWaiting()).toEqual(["NSW"]));

  const { identifier, trigger } = waiting()[2];
  await backend.publish.prayerDays([prayerDay("NSW", identifier.slice(4, 14), { fajr: "04:22" })]);
  reopen();
  await waitFor(() => expect(device.waiting.get(identifier).trigger.date).toBe(trigger.date + 600_000));

  fireEvent.press(screen.getByRole("switch", { name: "Fajr reminder" }));
  await waitFor(() => expect(waiting()).toEqual([]));
});

test("a refused permission is shown with the way to Settings, and reminders start once it is given there", async () => {
  device.permission = { granted: false, canAskAgain: false };
  await launchApp({ path: "/prayers" });
  fireEvent.press(await screen.findByRole("switch", { name: "Asr reminder" }));
  fireEvent.press(await screen.findByRole("button", { name: "Open Settings" }));
  expect(openSettings).toHaveBeenCalled();
  expect(waiting()).toEqual([]);

  device.permission = { granted: true, canAskAgain: false };
  reopen();
  await waitFor(() => expect(statesWaiting()).toEqual(["NSW"]));
  expect(screen.queryByRole("button", { name: "Open Settings" })).toBeNull();
});

async function promote(member, title) {
  const { id } = await backend.publish.event({ title, capacity: 1 });
  for (const api of [backend.admin, member.api]) await api(memberRoutes.register, { params: { id } });
  await backend.admin(memberRoutes.cancelRegistration, { params: { id } });
}

test("each new notice is raised once, and a tap that launches the app opens the notices", async () => {
  const member = await backend.newMember();
  await promote(member, "First camp");
  await launchApp({ session: member });
  await waitFor(() => expect(device.raised).toHaveLength(1));

  await promote(member, "Second camp");
  device.lastTap = tap(device.raised[0]);
  await launchApp({ restart: true });
  expect(await screen.findByText(/now registered for Second camp/)).toBeVisible();
  await waitFor(() =>
    expect(device.raised.map(({ content }) => /\w+ camp/.exec(content.body)[0])).toEqual([
      "First camp",
      "Second camp",
    ]),
  );
  await waitFor(async () =>
    expect((await member.api(memberRoutes.notices)).items).toMatchObject([{ read: true }, { read: true }]),
  );
  expect(screen.getAllByText("New")).toHaveLength(2);
});

test("with event notices off, a notice is listed but not raised", async () => {
  const member = await backend.newMember();
  await promote(member, "Quiet camp");
  await launchApp({ session: member, stores: { notifications: { ...FIVE_A_DAY, pushEnabled: false } } });
  await waitFor(() => expect(waiting()).toHaveLength(64));
  act(() =>
    device.tapListeners.forEach((listener) => listener(tap({ content: { data: { path: "/notices" } } }))),
  );
  expect(await screen.findByText(/now registered for Quiet camp/)).toBeVisible();
  expect(device.raised).toEqual([]);
});
