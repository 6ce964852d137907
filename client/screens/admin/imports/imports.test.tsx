import { lastShared, willPick } from "@testing/phone/files";
import fs from "node:fs";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { collectionRoutes } from "@shared/routes/collections";
import { contentRoutes } from "@shared/routes/content";
import { prayerDays } from "@testing/factories";
import { backendForTests, launchApp } from "@testing/phone/app";

const backend = backendForTests();
const fixture = (name: string) => fs.readFileSync(`server/areas/imports/fixtures/${name}`);

async function press(role: "button" | "radio", name: string | RegExp) {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

test("a workbook from the phone's files is published for the state that the admin names, once other edits are seen", async () => {
  await launchApp({ path: "/admin/import/timetable", session: backend.adminSession });
  willPick("huge.csv", "", 6 * 2 ** 20);
  await press("button", "Choose a file");
  expect(await screen.findByText("This file is larger than the limit of 5 MB.")).toBeVisible();

  willPick("week.xlsx", fixture("week.xlsx"));
  await press("button", "Choose a file");
  await press("button", "State: Choose");
  await press("radio", /^NSW/);
  await screen.findByRole("button", { name: "Publish 7 days" });

  // Another admin publishes six of these dates first.
  await backend.publish.prayerDays(prayerDays("NSW", 6, "2027-03-31"));
  await press("button", "Publish 7 days");
  await press("button", "Preview again");
  await screen.findByText("6 changed");
  await press("button", "Publish 7 days");
  expect(await screen.findByText("Published 7 days.")).toBeVisible();
  const query = { state: "NSW", from: "2027-03-01", to: "2027-04-30" } as const;
  expect((await backend.guest(contentRoutes.prayerDays, { query })).items).toHaveLength(7);
});

test("pasted centres wait for a new preview after another admin's edit, and export to the share sheet", async () => {
  const centre = await backend.publish.centre({ name: "Example Mosque" });
  await launchApp({ path: "/admin/import/centres", session: backend.adminSession });
  await press("radio", "Paste cells");
  fireEvent.changeText(
    screen.getByLabelText("Cells, with their headings"),
    fixture("centres.csv").toString(),
  );
  await press("button", "Preview");
  await screen.findByText("2 centres added");

  await backend.admin(collectionRoutes.centres.update, {
    params: centre,
    body: { ...centre, phone: "02 5550 0199" },
  });
  await press("button", "Publish 3 centres");
  await press("button", "Preview again");
  expect(await screen.findByText("was 02 5550 0199")).toBeVisible();
  await press("button", "Publish 3 centres");
  await screen.findByText("Published 3 centres.");

  await press("button", "Export CSV");
  await waitFor(() =>
    expect(lastShared()).toEqual({ name: "centres.csv", text: expect.stringContaining("Masjid Mithāl") }),
  );
});

test("a member is turned away", async () => {
  await launchApp({ path: "/admin/import/centres", session: await backend.newMember() });
  expect(await screen.findByText("The admin console is for admins")).toBeVisible();
});
