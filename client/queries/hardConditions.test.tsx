import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { adminRoutes } from "@shared/routes/admin";
import { contentRoutes } from "@shared/routes/content";
import { memberRoutes } from "@shared/routes/member";
import { DAY } from "@shared/time/wallClock";
import { backendForTests, launchApp } from "@testing/phone/app";
import { MEMBER_PASSWORD } from "@testing/settings";
import { useConnectivity } from "@/lib/connectivity";
import { DEVICE_FORMAT, storeKey } from "@/lib/deviceFormat";
import { deviceStorage } from "@/lib/deviceStorage";
import { useSession } from "@/stores/session";
import { signIn } from "./account";
import { api } from "./api";
import { queryClient } from "./client";
import { signOut } from "./profile";

const backend = backendForTests();
const everythingStored = async () =>
  JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));

let network: jest.SpyInstance | undefined;
afterEach(() => network?.mockRestore());
function answerEverythingWith(status: number, body: string) {
  network = jest.spyOn(globalThis, "fetch").mockImplementation(async () => new Response(body, { status }));
}

async function memberWithLetter(subject: string) {
  const member = await backend.newMember();
  await member.api(memberRoutes.submitLetter, { body: { recipientType: "head", subject, body: "Words." } });
  return member;
}

test("the next member to sign in finds nothing of the last, not even what another tab stored", async () => {
  const [first, second] = [
    await memberWithLetter("First's letter"),
    await memberWithLetter("Second's letter"),
  ];
  await launchApp({ path: "/letters", session: first });
  await screen.findByText("First's letter");
  const inAnotherTab = JSON.stringify(["member", first.user.id, "estimates"]);
  deviceStorage.setItem(`cache:${DEVICE_FORMAT}:${inAnotherTab}`, '{"updatedAt":1,"data":"income"}');

  await act(signOut);
  expect(await everythingStored()).not.toContain(first.user.id);
  await act(() => signIn({ email: second.user.email, password: MEMBER_PASSWORD }));
  await screen.findByText("Second's letter");
  expect(screen.queryByText("First's letter")).toBeNull();
  expect(await everythingStored()).not.toContain("First's letter");
});

test("a profile that a full device failed to replace is not opened with the next member's token", async () => {
  const [first, second] = [await backend.newMember(), await backend.newMember()];
  await launchApp({ session: { user: first.user, token: second.token } });
  await waitFor(() => expect(useSession.getState().session).toBeNull(), { timeout: 5000 });
});

test("views are counted again after a clock that ran ahead is put right", async () => {
  const { id } = await backend.publish.news();
  await launchApp({ path: `/news/${id}`, stores: { views: { at: { [id]: Date.now() + 365 * DAY } } } });
  await waitFor(
    async () =>
      expect(await backend.guest(contentRoutes.article, { params: { id } })).toMatchObject({ views: 1 }),
    { timeout: 10_000 },
  );
});

test.each([
  ["a Wi-Fi login page", 200, "<html>Log in</html>"],
  ["a Wi-Fi login page that refuses", 401, "<html>Log in</html>"],
  ["a proxy's error page", 502, "<html>Bad gateway</html>"],
  ["a server without its database", 503, '{"message":"The server cannot reach its database."}'],
])("behind %s, the member stays signed in and reads stored letters as offline", async (_, status, body) => {
  await launchApp({ path: "/letters", session: await memberWithLetter("Stored letter") });
  await screen.findByText("Stored letter");
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));

  answerEverythingWith(status, body);
  await launchApp({ path: "/letters", restart: true });
  expect(await screen.findByText(/^Offline/, {}, { timeout: 3000 })).toBeVisible();
  expect(screen.getByText("Stored letter")).toBeVisible();
  expect(useSession.getState().session).not.toBeNull();
});

test("events, the calculator and the directory work offline without having been opened", async () => {
  await backend.publish.event({ title: "Unopened event" });
  await backend.publish.officer({ officeTitle: "Unopened office" });
  await backend.admin(adminRoutes.putRate, { params: { ageGroup: "youth" }, body: { percent: 1 } });
  await launchApp();
  await waitFor(async () => expect(await everythingStored()).toContain("Unopened office"));

  answerEverythingWith(502, "");
  for (const [path, text] of [
    ["/events", "Unopened event"],
    ["/calculator", /1%/],
    ["/directory", "Unopened office"],
  ] as const) {
    await launchApp({ path, restart: true });
    expect(await screen.findByText(text)).toBeVisible();
  }
});

test("a proxy's own limit on size is named, and is not taken for being offline", async () => {
  answerEverythingWith(413, "<html>Request Entity Too Large</html>");
  await expect(api(contentRoutes.health)).rejects.toThrow(/too large/);
  expect(useConnectivity.getState().reachable).toBe(true);
});

async function typeDraftOver(stored: string) {
  await launchApp({ session: await backend.newMember() });
  await AsyncStorage.setItem(storeKey("drafts"), stored);
  await launchApp({ path: "/letters/compose", restart: true });
  const subject = await screen.findByLabelText("Subject");
  await act(async () => fireEvent.changeText(subject, "Typed now"));
}

test("what a newer release stored is left as it is, and the member is told that the draft is not stored", async () => {
  const newer = JSON.stringify({ version: DEVICE_FORMAT + 1, state: { letters: ["Written earlier"] } });
  await typeDraftOver(newer);
  expect(await AsyncStorage.getItem(storeKey("drafts"))).toBe(newer);
  expect(await screen.findByText(/could not store your draft/)).toBeVisible();
});

test("a store that cannot be read is set aside before it starts afresh", async () => {
  await typeDraftOver('{"state":{"drafts":[{"letter":{"subject":"Written earlier');
  expect(await AsyncStorage.getItem(storeKey("drafts"))).toContain("Typed now");
  expect(await everythingStored()).toContain("Written earlier");
});
