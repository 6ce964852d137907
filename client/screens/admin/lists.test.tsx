import AsyncStorage from "@react-native-async-storage/async-storage";
import { fireEvent, screen, waitFor, within } from "@testing-library/react-native";
import { lastShared } from "@testing/phone/files";
import { accountRoutes } from "@shared/routes/account";
import { adminRoutes } from "@shared/routes/admin";
import { memberRoutes } from "@shared/routes/member";
import { backendForTests, launchApp } from "@testing/phone/app";
import { fill, press, see } from "@testing/phone/console";

const backend = backendForTests();
const open = (path: string) => launchApp({ path: `/admin${path}`, session: backend.adminSession });

async function expectRows(...texts: RegExp[]) {
  await waitFor(() => {
    const rows = screen.getAllByTestId("admin-row");
    expect(rows).toHaveLength(texts.length);
    rows.forEach((row, index) => expect(row).toHaveTextContent(texts[index]!));
  });
}

test("a guest is asked to sign in, a member is turned away, and a wrong link says so", async () => {
  await launchApp({ path: "/admin/people" });
  await see("Sign in as an admin to use the console");
  screen.unmount();
  await launchApp({ path: "/admin/events/new", session: await backend.newMember() });
  await see("The admin console is for admins");
  screen.unmount();
  await open("/constructor");
  await see("The console has no such page");
  screen.unmount();
  await open("/pledges/elders");
  await see("No longer available");
});

test("a search finds what lies beyond the first page", async () => {
  for (let number = 10; number < 35; number++) await backend.publish.centre({ name: `Centre ${number}` });
  await open("/centres");
  await screen.findByRole("button", { name: "Show more" });
  await fill({ Search: " CENTRE 34" });
  await expectRows(/Centre 34/);
  await fill({ Search: "elsewhere" });
  await see('Nothing matches "elsewhere"');
});

test("a new directory entry goes last, and the arrows move it", async () => {
  await backend.publish.officer({ officeTitle: "Secretary", order: 5 });
  await open("/officers");
  await press("New entry");
  await fill({ "Office title": "President", "Holder's name": "Sample Holder" });
  await press("Save");
  await expectRows(/Secretary/, /President/);
  await press("Move President up");
  await expectRows(/President/, /Secretary/);
  expect(screen.getByRole("button", { name: "Move President up" })).toBeDisabled();
});

test("registrations show counts and the waitlist's order, reach the share sheet, and are not stored", async () => {
  const { id } = await backend.publish.event({ title: "Camp: 1/2", capacity: 1 });
  for (const displayName of ["Zed", "Leaver", "Yusuf", "Adam"]) {
    const { api } = await backend.newMember({ displayName });
    await api(memberRoutes.register, { params: { id }, body: { contact: `${displayName}'s phone` } });
    if (displayName === "Leaver") await api(memberRoutes.cancelRegistration, { params: { id } });
  }
  await open("/events");
  await press("Registrations for Camp: 1/2");
  await see("1 of 1 registered · 2 waitlisted · 1 cancelled");
  await expectRows(/Zed.*Registered/, /Yusuf.*Waitlist no. 1/, /Adam.*Waitlist no. 2/, /Leaver.*Cancelled/);

  await press("Export CSV");
  await waitFor(() =>
    expect(lastShared()).toEqual({
      name: "Registrations-Camp-1-2.csv",
      text: expect.stringMatching(/^\uFEFFName,.*\r\nZed,/),
    }),
  );
  expect(JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).not.toContain("Yusuf");
});

test("the inbox filters, changes a status, and does not undo another admin's", async () => {
  const { api } = await backend.newMember({ displayName: "Writer" });
  const submit = (subject: string) =>
    api(memberRoutes.submitLetter, { body: { recipientType: "head", subject, body: `${subject} in full` } });
  const [first, second] = [await submit("First"), await submit("Second")];
  const statusOf = async (params: { id: string }) => (await api(memberRoutes.letter, { params })).status;
  const choose = async (name: string) => {
    fireEvent.press(within(await screen.findByLabelText("Status")).getByRole("radio", { name }));
  };
  await open("/letters");
  await press("Submitted", "radio");
  await press(/^First/);
  await see("First in full");
  await choose("Received");
  await waitFor(async () => expect(await statusOf(first)).toBe("received"));
  await press("Close");
  await expectRows(/Second.*From Writer to Worldwide head/);

  await press(/^Second/);
  await backend.admin(adminRoutes.setLetterStatus, { params: second, body: { status: "forwarded" } });
  await choose("Received");
  await see(/^Another admin/);
  await see("No submitted letters");
  expect(await statusOf(second)).toBe("forwarded");
});

test("People issues a code that works, keeps the last admin, and hands the role over", async () => {
  const { user } = await backend.newMember({ displayName: "Successor" });
  await open("/people");
  await press(/^Admin/);
  await press("Remove admin role");
  await press("Yes, remove the role");
  await see(/^This is the only admin/);
  await press("Close");

  await press(/^Successor/);
  await press("Issue a one-time code");
  const code = (await screen.findByTestId("reset-code")).props.children;
  const session = await backend.guest(accountRoutes.reset, {
    body: { email: user.email, code, password: "a brand new password" },
  });
  expect(session.user.id).toBe(user.id);
  await press("Make admin");
  await press("Yes, make admin");
  await see("Successor is now an admin.");

  await press(/^admin@example.org/);
  await press("Remove admin role");
  await press("Yes, remove the role");
  await see("The admin console is for admins");
});
