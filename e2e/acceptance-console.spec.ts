import type { Page } from "@playwright/test";
import { contentRoutes } from "@shared/routes/content";
import { fill, press, rows, save } from "./support/console";
import { expect, test } from "./support/test";

const shown = (page: Page, text: string | RegExp) =>
  expect(page.getByText(text).filter({ visible: true })).toBeVisible();

test("acceptance check 1: the one place at an event passes to the waitlisted member", async ({
  page,
  backend,
  open,
}) => {
  const admin = { session: backend.adminSession };
  const a = { session: await backend.newMember({ displayName: "Member A" }) };
  const b = { session: await backend.newMember({ displayName: "Member B" }) };
  await open("/admin", admin);
  await press(page, /^Events/);
  await press(page, "New event");
  await press(page, "Rally", "radio");
  await fill(page, {
    Title: "One place",
    "Capacity (optional)": "1",
    Starts: "3/4/2150 6:30 pm",
    Ends: "9 pm",
    Venue: "Test hall",
    Location: "-33.87, 151.21",
  });
  await save(page, "One place");
  const [event] = (await backend.guest(contentRoutes.events)).items;
  const path = `/events/${event!.id}`;

  await open(path, a);
  await press(page, "Register");
  await shown(page, "You are registered.");
  await open(path, b);
  await press(page, "Register");
  await shown(page, "You are waitlisted.");
  await open("/admin/events", admin);
  await press(page, "Registrations for One place");
  await expect(rows(page)).toHaveText([/Member A.*Registered/, /Member B.*Waitlist no. 1/]);

  await open(path, a);
  await press(page, "Cancel registration");
  await press(page, "Yes, cancel registration");
  await expect(page.getByRole("button", { name: "Register", exact: true })).toBeVisible();
  await open(path, b);
  await shown(page, "You are registered.");
  await open(`/admin${path}/registrations`, admin);
  await expect(rows(page)).toHaveText([/Member B.*Registered/, /Member A.*Cancelled/]);
});

test("acceptance check 4: at a youth rate of 1%, 1,000 a week gives 520.00 and 43.33", async ({
  page,
  backend,
  open,
}) => {
  // The calculator is seen first, so that the rate must replace a fresh copy that has none.
  await open("/more", { session: backend.adminSession });
  await press(page, /^Contribution calculator/);
  await expect(page.getByLabel("Income amount")).not.toBeEditable();
  await press(page, "Back");
  await press(page, /^Admin console/);
  await press(page, /^Contribution rates/);
  await press(page, /^Youth rate/);
  await fill(page, { "Percentage of income (optional)": "1%" });
  await save(page, "Youth rate");
  await press(page, "Back");
  await press(page, "Back");

  await press(page, /^Contribution calculator/);
  await page.getByLabel("Income amount").fill("1,000");
  await press(page, "Weekly", "radio");
  await expect(page.getByTestId("estimate")).toContainText("Per month$43.33Per year$520.00");
});

test("acceptance check 7: a submitted letter cannot be edited, and is in the admin's inbox", async ({
  page,
  backend,
  open,
}) => {
  const member = { session: await backend.newMember({ displayName: "Letter Writer" }) };
  await open("/letters", member);
  await page.getByRole("button", { name: "Compose a letter" }).first().click();
  await fill(page, { Subject: "A request for prayers", Body: "My exams begin soon." });
  await press(page, "Submit");
  await shown(page, "This letter has been sent and cannot be edited.");
  await shown(page, /^Submitted$/);
  await expect(page.getByRole("textbox")).toHaveCount(0);

  await open("/admin", { session: backend.adminSession });
  await press(page, /^Letters inbox/);
  await expect(rows(page)).toHaveText([/A request for prayers.*Letter Writer.*Submitted/]);
  await rows(page).click();
  const letter = page.getByRole("dialog");
  await expect(letter).toContainText("My exams begin soon.");
  await letter.getByRole("radio", { name: "Received" }).click();
  await expect(letter.getByRole("radio", { name: "Received" })).toBeChecked();

  await open("/letters", member);
  await shown(page, /^Received$/);
});
