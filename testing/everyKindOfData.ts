import { accountRoutes } from "@shared/routes/account";
import { adminRoutes } from "@shared/routes/admin";
import { collectionRoutes } from "@shared/routes/collections";
import { memberRoutes } from "@shared/routes/member";
import type { Backend } from "./backend";
import { prayerDay } from "./factories";
import { ESTIMATE, LETTER, upload } from "./sampleCalls";
import { MEMBER_PASSWORD } from "./settings";

export const AWKWARD_TEXT = 'السلام عليكم 🌙 "quoted" \\N \\u0041 back\\slash\ttab\r\nline\u2028separator';

/** Puts a row in every table, with values that are easy to spoil in a copy. */
export async function addEveryKindOfData({ admin, publish, newMember }: Backend) {
  const { url: picture } = await upload(admin);
  const publishedAt = "2020-02-29T23:59:59.999Z";
  await publish.news({ body: AWKWARD_TEXT, imageUrl: picture, featured: true, publishedAt });
  await publish.centre({ lat: -33.81500000000001, fridayTime: "13:15", phone: "+61 2 5550 0000" });
  await publish.podcast({ publishedAt });
  await publish.magazine({ coverUrl: picture, publishedAt });
  await publish.prayerDays([prayerDay("NSW", "2027-04-04"), prayerDay("WA", "2027-04-04")]);
  await admin(adminRoutes.putOrganisation, { body: { name: "Test organisation", hijriOffsetDays: -1 } });
  await admin(adminRoutes.putPledge, {
    params: { id: "youth" },
    body: { originalText: AWKWARD_TEXT, englishText: "Words." },
  });
  await admin(adminRoutes.putRate, { params: { ageGroup: "youth" }, body: { percent: 0.833333 } });

  const far = { startsAt: "2190-04-04T09:00", endsAt: "2190-04-04T17:00" };
  const event = await publish.event({ ...far, capacity: 1 });
  const cancelled = await publish.event(far);
  const member = await newMember({ email: "member@example.org" });
  const waiting = await newMember({ email: "waiting@example.org" });
  const gone = await newMember();
  for (const { api } of [member, waiting, gone])
    for (const params of [event, cancelled])
      await api(memberRoutes.register, { params, body: { contact: "0491 570 006" } });
  await admin(collectionRoutes.events.remove, { params: cancelled });
  await gone.api(accountRoutes.deleteMe, { body: { password: MEMBER_PASSWORD } });
  const officerId = (await publish.officer()).id;
  await member.api(memberRoutes.submitLetter, {
    body: { ...LETTER, recipientType: "office", officerId, body: AWKWARD_TEXT },
  });
  await member.api(memberRoutes.saveEstimate, { body: ESTIMATE });
  return { picture, event, member };
}
