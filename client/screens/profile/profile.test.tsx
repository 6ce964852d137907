import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { accountRoutes } from "@shared/routes/account";
import { backendForTests, launchApp, setConnected } from "@testing/phone/app";
import { MEMBER_PASSWORD } from "@testing/settings";
import { readToken } from "@/platform/tokenStorage";

const backend = backendForTests();
const press = async (name: string | RegExp) => fireEvent.press(await screen.findByRole("button", { name }));
const type = async (label: string, text: string) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

test("a home state chosen offline reaches the account, and one chosen elsewhere reaches the device", async () => {
  const member = await backend.newMember();
  await launchApp({ path: "/profile", session: member });
  await screen.findByText("Home state");
  setConnected(false);
  await press(/^Home state/);
  await act(async () => fireEvent.press(screen.getByRole("radio", { name: /^WA/ })));
  expect(screen.getByText("WA · Western Australia")).toBeVisible();
  setConnected(true);
  await waitFor(async () => expect(await member.api(accountRoutes.me)).toMatchObject({ homeState: "WA" }));
  await waitFor(async () => expect(await AsyncStorage.getItem("store:account")).toContain('"WA"'));

  await member.api(accountRoutes.updateMe, { body: { homeState: "TAS" } });
  await launchApp({ path: "/profile", restart: true });
  expect(await screen.findByText("TAS · Tasmania")).toBeVisible();
});

test("signing in brings the account's home state, and leaves the prayer times where they were", async () => {
  const { user } = await backend.newMember({ homeState: "SA" });
  await launchApp({ path: "/profile", homeState: "QLD" });
  await press(/^Sign in/);
  await type("E-mail", user.email);
  await type("Password", MEMBER_PASSWORD);
  await press("Sign in");
  expect(await screen.findByText("SA · South Australia")).toBeVisible();
  expect(await screen.findByText(/Reminders follow the times for QLD/)).toBeVisible();
});

test("signing out works offline", async () => {
  await launchApp({ path: "/profile", session: await backend.newMember() });
  await screen.findByText("Sign out");
  setConnected(false);
  await press("Sign out");
  await waitFor(async () => expect(await readToken()).toBeNull());
  await press(/^About/);
  expect(await screen.findByRole("heading", { name: "Privacy" })).toBeVisible();
});

test("after a change of password, deleting the account takes its drafts and nobody else's", async () => {
  const member = await backend.newMember();
  const drafts = [member.user.id, "someone else"].map((userId) => ({
    id: "1",
    userId,
    letter: { subject: "A" },
  }));
  await launchApp({ path: "/profile", session: member, stores: { drafts: { drafts } } });
  await press("Change password");
  await type("Current password", MEMBER_PASSWORD);
  await type("New password", "another password");
  await press("Change password");
  await press("Done");

  await press("Delete account");
  await type("Password", MEMBER_PASSWORD);
  await press("Delete my account");
  expect(await screen.findByText("This password is not right.")).toBeVisible();
  await type("Password", "another password");
  await press("Delete my account");
  expect(await screen.findByText("Your account has been deleted")).toBeVisible();

  const stored = JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
  expect(stored).not.toContain(member.user.id);
  expect(stored).toContain("someone else");
});
