import fs from "node:fs";
import { screen, waitFor } from "@testing-library/react-native";
import { willPick } from "@testing/phone/files";
import { LIMITS } from "@shared/limits";
import { accountRoutes } from "@shared/routes/account";
import { adminRoutes } from "@shared/routes/admin";
import { collectionRoutes } from "@shared/routes/collections";
import { contentRoutes } from "@shared/routes/content";
import { memberRoutes } from "@shared/routes/member";
import { prayerDay } from "@testing/factories";
import { backendForTests, launchApp, setConnected } from "@testing/phone/app";
import { fill, press, see } from "@testing/phone/console";
import { MEMBER_PASSWORD } from "@testing/settings";
import { surfRecording } from "../../../scripts/demo/audio";

const backend = backendForTests();
const open = (path: string) => launchApp({ path: `/admin${path}`, session: backend.adminSession });
const find = async <N extends keyof typeof collectionRoutes>(name: N, q: string) =>
  ((await backend.admin(collectionRoutes[name].list, { query: { q } } as never)) as { items: object[] })
    .items;

test("an event is typed on its venue's clock, and each mistake is named beside its field", async () => {
  await open("");
  await press(/^Events/);
  await press("New event");
  await fill({ Title: "Perth rally", Starts: "3/4/2027 6:30", Ends: "5 pm", "Capacity (optional)": "1,200" });
  await press("Save");
  await see("Add am or pm to 6:30");
  await see("Not saved yet. Check: Type, Starts, Venue, Location.");

  await press("Rally", "radio");
  await press("WA", "radio");
  await fill({ Starts: "3/4/2027 6:30pm", Venue: "Test hall", Location: "-31.95, 115.86" });
  await see("Sat 3 Apr 2027, 6:30 pm");
  await press("Save");
  await see("The end must be later than the start.");

  await fill({ Ends: "9pm" });
  await press("Save");
  await see("Saved: Perth rally");
  await see(/Sat 3 Apr 2027 · 6:30 pm AWST/);
  expect(await find("events", "Perth")).toMatchObject([
    { startsAt: "2027-04-03T18:30:00+08:00", endsAt: "2027-04-03T21:00:00+08:00", capacity: 1200 },
  ]);

  await press(/^Perth rally/);
  await press("SA", "radio");
  await press("Save");
  await see(/6:30 pm ACDT/);
});

test("deleting an event counts those who registered after the editor opened", async () => {
  const { id } = await backend.publish.event({ title: "Doomed", capacity: 1 });
  await open(`/events/${id}`);
  await screen.findByDisplayValue("Doomed");
  const members = [await backend.newMember(), await backend.newMember()];
  for (const { api } of members) await api(memberRoutes.register, { params: { id } });
  await press("Delete");
  await see(/^2 members will be notified.*1 registered and 1 waitlisted/);
  await press("Delete event");
  await see("Deleted: Doomed");
  expect((await members[1]!.api(memberRoutes.notices)).items).toHaveLength(1);
});

test("after another admin's save, both sets of changes can be kept, or mine dropped", async () => {
  const article = await backend.publish.news({ title: "Shared", publishedAt: "2020-01-01T01:02:03.456Z" });
  const params = { id: article.id };
  const theirSave = (values: object) =>
    backend.admin(collectionRoutes.news.update, {
      params,
      body: { ...article, version: undefined, ...values },
    });
  await open(`/news/${article.id}`);
  await fill({ Title: "My title" });
  await theirSave({ title: "Their title", body: "Their body" });
  await press("Save");
  await see(/^Another admin saved this first/);
  await see("Their body");
  expect(screen.getAllByText("Your change would replace this")).toHaveLength(1);
  expect(screen.getByDisplayValue("My title")).toBeVisible();

  await press("Add my changes to theirs");
  await press("Save");
  await see("Saved: My title");
  expect(await backend.guest(contentRoutes.article, { params })).toMatchObject({
    title: "My title",
    body: "Their body",
    publishedAt: article.publishedAt,
  });

  await press(/^My title/);
  await fill({ Body: "To be dropped" });
  await theirSave({ body: "Their second body" });
  await press("Save");
  await press("Discard my changes");
  expect(await screen.findByDisplayValue("Their second body")).toBeVisible();
});

test("an edit of something that another admin deleted can be kept as a new one", async () => {
  const { id } = await backend.publish.centre({ name: "Vanishing Mosque" });
  await open(`/centres/${id}`);
  await fill({ "Friday prayer (optional)": "1.15" });
  await backend.admin(collectionRoutes.centres.remove, { params: { id } });
  await press("Save");
  await press("Keep mine as a new one");
  await press("Save");
  await see("Saved: Vanishing Mosque");
  expect(await find("centres", "Vanishing")).toMatchObject([{ fridayTime: "13:15", lat: -33.815 }]);
});

test("typing survives going offline, a try at leaving, and the end of the session", async () => {
  const admin = await backend.newMember();
  const user = await backend.admin(adminRoutes.setRole, { params: admin.user, body: { role: "admin" } });
  const { id } = await backend.publish.officer({ officeTitle: "Treasurer" });
  await launchApp({ path: `/admin/officers/${id}`, session: { token: admin.token, user } });
  await fill({ "Holder's name": "Typed With Care" });
  await press("Back");
  await press("Keep editing");

  setConnected(false);
  await press("Save");
  await see(/^You're offline. Connect/);
  setConnected(true);

  await admin.api(accountRoutes.signOut);
  await press("Save");
  await fill({ "E-mail": user.email, Password: MEMBER_PASSWORD });
  await press("Sign in");
  await screen.findByDisplayValue("Typed With Care");
  await press("Save");
  await see("Saved: Treasurer");
  expect(await find("officers", "Treasurer")).toMatchObject([{ holderName: "Typed With Care" }]);
});

test("a new prayer day does not replace a published one unasked, and a day can be withdrawn", async () => {
  const params = { state: "VIC", date: "2027-04-03" } as const;
  await backend.publish.prayerDays([prayerDay("VIC", params.date)]);
  await open("/prayer-days");
  await press("VIC", "radio");
  await fill({ "From date": "1 Apr 2027" });
  await see("VIC, Sat 3 Apr 2027");
  await press("New day");
  await fill({
    Date: "3/4/27",
    Fajr: "6:05",
    Sunrise: "7.35",
    Dhuhr: "1:25",
    Asr: "1:00",
    Maghrib: "7:10",
    Isha: "2035",
  });
  await press("Save");
  await see("Asr (13:00) must be later than Dhuhr (13:25)");
  await fill({ Asr: "4:40" });
  await press("Save");
  await see("4:12 am");
  await fill({ Date: "4/4/27" });
  expect(screen.queryByTestId("conflict")).toBeNull();
  await fill({ Date: "3/4/27" });
  await see(/^This is already published/);
  await press("Add my changes to theirs");
  await press("Save");
  await see("Saved: VIC, Sat 3 Apr 2027");
  expect(await backend.admin(adminRoutes.prayerDay, { params })).toMatchObject({
    fajr: "06:05",
    dhuhr: "13:25",
    isha: "20:35",
  });

  await press(/^VIC, Sat 3 Apr/);
  await press("Delete");
  await press("Delete day");
  await see("No VIC days are published from 1 Apr 2027");
});

test("an episode's upload fills in its duration, and a file of the wrong size or kind changes nothing", async () => {
  await open("/podcasts/new");
  await fill({ Title: "By the sea" });
  willPick("huge.mp3", "", LIMITS.audioBytes + 1);
  await press("Upload Audio");
  await see(/too large.*500 MB/);
  willPick("cover.mp3", fs.readFileSync("public/favicon.png"));
  await press("Upload Audio");
  await see("cover.mp3 is a picture. Choose an audio file.");

  willPick("sea.wav", new Uint8Array(surfRecording(3)));
  await press("Upload Audio");
  await see("Uploaded sea.wav");
  await press("Save");
  await see("Saved: By the sea");
  expect(await find("podcasts", "sea")).toMatchObject([
    { durationSec: 3, audioUrl: expect.stringMatching(/^\/media\//) },
  ]);
});

test("an issue may use outside https addresses, and stays hidden until its date", async () => {
  await open("/magazines/new");
  await fill({
    Title: "Next century",
    Cover: "http://example.org/a.jpg",
    PDF: "https://example.org/a.pdf",
    "Publish at (optional)": "1/1/2150",
  });
  await press("Save");
  await see(/starts with https/);
  await fill({ Cover: "https://example.org/a.jpg" });
  await press("Save");
  await see("Scheduled");
  expect((await backend.guest(contentRoutes.magazines)).items).toEqual([]);

  await press(/^Next century/);
  await fill({ "Publish at (optional)": "" });
  await press("Save");
  await waitFor(async () => expect((await backend.guest(contentRoutes.magazines)).items).toHaveLength(1));
});

test("pledges, rates and the organisation are published, and a rate is withdrawn", async () => {
  await open("");
  await press(/^Organisation/);
  await fill({ "Name (optional)": "Test Association" });
  await press("−1 day", "radio");
  await press("Save");
  await see("Saved: Organisation");
  expect(await backend.guest(contentRoutes.organisation)).toMatchObject({
    name: "Test Association",
    streamUrl: null,
    hijriOffsetDays: -1,
  });

  await press(/^Pledges/);
  await press(/^Children's pledge/);
  await fill({ "Original text": "نص", "English text": "Words" });
  await press("Save");
  await see("Published");
  expect((await backend.guest(contentRoutes.pledges)).items).toMatchObject([
    { id: "children", originalText: "نص" },
  ]);

  await press("Back");
  await press(/^Contribution rates/);
  await press(/^Child rate/);
  await press("Save");
  await see("Give a percentage or a fixed annual amount");
  await fill({ "Fixed annual amount (optional)": "$1,200" });
  await press("Save");
  await press(/\$1,200.00 a year/);
  await press("Delete");
  await press("Delete rate");
  await see("Deleted: Child rate");
  expect((await backend.guest(contentRoutes.rates)).items).toEqual([]);
});
