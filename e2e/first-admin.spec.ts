import fs from "node:fs";
import { TEST_SETTINGS } from "@testing/settings";
import { chooseFile, fill, press, save } from "./support/console";
import { expect, test } from "./support/test";

const { ADMIN_EMAIL, ADMIN_PASSWORD, ...WITHOUT_ADMIN } = TEST_SETTINGS;
test.use({ serverSettings: WITHOUT_ADMIN, viewport: { width: 1280, height: 800 } });

test("a new admin goes from the set-up link to a dashboard and a finder with content", async ({
  page,
  server,
}) => {
  test.slow();
  await page.clock.setFixedTime("2027-02-01T00:00:00Z");
  const link = () => /http\S+\/set-up\S+/.exec(server.output())?.[0];
  await expect.poll(link).toBeDefined();
  await page.goto(link()!);
  await press(page, /^NSW/, "radio");
  await press(page, "Continue as guest");
  await fill(page, { "Display name": "First Admin", "E-mail": ADMIN_EMAIL, Password: ADMIN_PASSWORD });
  await press(page, "Create admin");
  await expect(page.getByText("Timetable not yet published")).toBeVisible();
  await press(page, "Centres", "tab");
  await expect(page.getByText(/^No centres/)).toBeVisible();
  await press(page, "More", "tab");
  await press(page, /^Admin console/);

  await press(page, /^Import a timetable/);
  await press(page, "Draft by calculation", "radio");
  await press(page, "Preview the draft");
  await press(page, /^Publish [\d,]+ days/);
  await expect(page.getByText(/^Published [\d,]+ days/)).toBeVisible();
  await press(page, "Back");

  await press(page, /^Centres/);
  await press(page, "New centre");
  await fill(page, {
    Name: "First Mosque",
    "Friday prayer (optional)": "1:15",
    Address: "1 Example Street",
    Suburb: "Parramatta",
    Location: "-33.815, 151.003",
  });
  await save(page, "First Mosque");
  await press(page, "Back");

  await press(page, /^Events/);
  await press(page, "New event");
  await press(page, "Prayer programme", "radio");
  await fill(page, {
    Title: "First gathering",
    Starts: "3 Apr 2150 4am",
    Ends: "6am",
    Venue: "First Mosque",
    Location: "-33.815, 151.003",
  });
  await save(page, "First gathering");
  await press(page, "Back");

  await press(page, /^News/);
  await press(page, "New article");
  await fill(page, { Title: "Welcome to the app", Body: "Our first article." });
  await press(page, /^Featured/, "switch");
  await chooseFile(page, "Upload Picture", "emblem.png", fs.readFileSync("public/icon-512.png"));
  await expect(page.getByText("Uploaded emblem.png")).toBeVisible();
  await save(page, "Welcome to the app");
  await press(page, "Back");
  await press(page, "Back");

  // No reload: both tabs were seen empty above, and must have been brought up to date.
  await press(page, "Home", "tab");
  await expect(page.getByTestId("next-prayer")).toContainText("Dhuhr");
  await expect(page.getByTestId("upcoming-events")).toContainText("First gathering");
  await expect(page.getByTestId("featured")).toContainText("Welcome to the app");
  await expect(page.getByTestId("featured").locator("img").first()).toHaveAttribute(
    "src",
    /\/media\/pictures\//,
  );
  await expect(page.getByTestId("popular-updates")).toContainText("Welcome to the app");
  await press(page, "Centres", "tab");
  await expect(page.getByTestId("centre-row")).toContainText([/First Mosque.*Friday 1:15 pm/]);
});
