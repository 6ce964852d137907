import { collectionRoutes } from "@shared/routes/collections";
import { memberRoutes } from "@shared/routes/member";
import { MEMBER_PASSWORD } from "@testing/settings";
import { expect, expectAccessible, test } from "./support/test";

test("acceptance check 8: a guest who taps Register signs in and returns to the event", async ({
  page,
  backend,
  open,
}) => {
  const event = await backend.publish.event({ title: "Annual rally", capacity: 40 });
  const { user } = await backend.newMember();
  await open(`/events/${event.id}`);
  await page.getByRole("button", { name: "Register" }).click();
  await expect(page.getByRole("heading", { name: "Sign in" })).toBeVisible();
  await page.getByLabel("E-mail").fill(user.email);
  await page.getByLabel("Password").fill(MEMBER_PASSWORD);
  await page.getByRole("button", { name: "Sign in", exact: true }).click();

  await expect(page.getByRole("heading", { name: "Annual rally" })).toBeVisible();
  await expect(page).toHaveURL(`/events/${event.id}`);
  await expect(page.getByLabel("Contact details (optional)")).toBeVisible();
  await expectAccessible(page);
  await page.getByRole("button", { name: "Register" }).click();
  await expect(page.getByText("You are registered.")).toBeVisible();
  await page.getByRole("button", { name: "Back" }).click();
  await expect(page.getByTestId("upcoming-events")).toContainText("Registered");
});

test.describe("on a device in Los Angeles", () => {
  test.use({ timezoneId: "America/Los_Angeles" });

  test("the calendar and the filters go by each venue's own dates and times", async ({
    page,
    backend,
    open,
  }) => {
    await page.clock.setFixedTime("2128-03-30T20:00:00Z");
    await open("/events");
    await expect(page.getByText("No upcoming events")).toBeVisible();

    await backend.publish.event({
      title: "Clock-change camp",
      startsAt: "2128-04-02T18:00",
      endsAt: "2128-04-05T00:00",
    });
    await backend.publish.event({
      title: "Pre-dawn prayers",
      type: "prayer_programme",
      state: "WA",
      startsAt: "2128-04-01T03:30",
      endsAt: "2128-04-01T05:00",
    });
    await page.reload();
    const rows = page.getByRole("button", { name: /Test hall/ });
    await expect(rows).toHaveText([/Pre-dawn prayers.*3:30 am AWST/, /Clock-change camp.*6:00 pm AEDT/]);
    await expect(page.getByRole("checkbox", { name: "Wed 31 Mar, today" })).toBeVisible();

    await page.getByRole("button", { name: "Next month" }).click();
    await expect(page.getByRole("checkbox", { name: /1 event/ })).toHaveText(["1", "2", "3", "4"]);
    await page.getByRole("checkbox", { name: "Sat 3 Apr" }).click();
    await expect(rows).toHaveText([/Clock-change camp/]);
    await expectAccessible(page);
    await page.getByRole("checkbox", { name: "Mon 5 Apr" }).click();
    await expect(page.getByText("No events on Mon 5 Apr 2128")).toBeVisible();

    await page.getByRole("button", { name: "Show upcoming" }).click();
    await page.getByRole("button", { name: "State: All states" }).click();
    await page.getByRole("radio", { name: /^WA/ }).click();
    await expect(rows).toHaveText([/Pre-dawn prayers/]);
    await page.getByRole("button", { name: "Type: All types" }).click();
    await page.getByRole("radio", { name: "Rally" }).click();
    await expect(page.getByText("No upcoming events").filter({ visible: true })).toBeVisible();
    await page.getByRole("button", { name: "State: WA" }).click();
    await page.getByRole("radio", { name: "All states" }).click();
    await rows.click();
    await expect(page.getByText("Fri 2 Apr 2128, 6:00 pm AEDT")).toBeVisible();
    await expect(page.getByText("Until Mon 5 Apr 2128, 12:00 am AEST")).toBeVisible();
  });
});

test("a promotion and a deletion are announced on opening, and listed as notices", async ({
  page,
  backend,
  open,
}) => {
  const member = await backend.newMember();
  const params = { id: (await backend.publish.event({ title: "Small camp", capacity: 1 })).id };
  await backend.admin(memberRoutes.register, { params });
  await open(`/events/${params.id}`, { session: member });
  await page.getByRole("button", { name: "Register" }).click();
  await expect(page.getByText(/You are waitlisted/)).toBeVisible();

  await backend.admin(memberRoutes.cancelRegistration, { params });
  await page.reload();
  await expect(page.getByText("You are registered.")).toBeVisible();
  await expect(page.getByRole("alert")).toContainText("You have a place");
  await expectAccessible(page);

  await backend.admin(collectionRoutes.events.remove, { params });
  await page.reload();
  await expect(page.getByText("No longer available")).toBeVisible();
  await page
    .getByRole("alert")
    .getByRole("button", { name: /Event cancelled/ })
    .click();
  await expect(page).toHaveURL("/notices");
  await expect(page.getByText(/Small camp on/)).toHaveText([/has been cancelled/, /now registered/]);
  await expectAccessible(page);
});

test("when the month cannot be read, the upcoming list marks its days and calls none empty", async ({
  page,
  backend,
  open,
}) => {
  await page.clock.setFixedTime("2128-04-01T02:00:00Z");
  await backend.publish.event({
    title: "Annual rally",
    startsAt: "2128-04-03T10:00",
    endsAt: "2128-04-03T16:00",
  });
  await page.route(/\/api\/events\?.*from=/, (route) => route.abort());
  await open("/events");
  await page.getByRole("checkbox", { name: /Sat 3 Apr.*1 event/ }).click();
  await expect(page.getByRole("heading", { name: "Sat 3 Apr 2128" })).toBeVisible();
  await expect(page.getByRole("button", { name: /Annual rally/ })).toBeVisible();
  await page.getByRole("checkbox", { name: "Mon 5 Apr" }).click();
  await expect(page.getByText(/Can't reach the server/)).toBeVisible();
});
