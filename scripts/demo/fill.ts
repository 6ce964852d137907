import { randomBytes } from "node:crypto";
import type { Db } from "@server/db/database";
import { calculatedTimetable } from "@server/services/calculatedTimetable";
import { type ApiClient, createApiClient } from "@shared/apiClient";
import { accountRoutes } from "@shared/routes/account";
import { adminRoutes } from "@shared/routes/admin";
import { collectionRoutes } from "@shared/routes/collections";
import { memberRoutes } from "@shared/routes/member";
import type { Session } from "@shared/schemas/account";
import type { CommunityEvent } from "@shared/schemas/event";
import { PLEDGE_IDS } from "@shared/schemas/organisation";
import { STATES } from "@shared/states";
import { addDays, dateAt } from "@shared/time/wallClock";
import { CENTRES } from "./centres";
import { eventsFrom, FULL_EVENT } from "./events";
import { LETTERS, MEMBER_NAMES, OFFICERS, ORGANISATION_NAME, PLEDGES } from "./organisation";
import { publishEpisodes, publishStories } from "./publications";
import { installSampleStream } from "./sampleStream";

/** A running server. The last two give what the API cannot: the sample stream, and view counts. */
export interface DemoTarget {
  url: string;
  admin: ApiClient;
  dataDir?: string;
  db?: Db;
}

export interface DemoMember {
  email: string;
  password: string;
  session: Session;
}

const AEST_MINUTES = 600;

export function newPassword(): string {
  return randomBytes(8).toString("hex");
}

async function publishOrganisation({ admin, dataDir }: DemoTarget): Promise<void> {
  const streamUrl = dataDir && installSampleStream(dataDir);
  await admin(adminRoutes.putOrganisation, { body: { name: ORGANISATION_NAME, streamUrl } });
  for (const id of PLEDGE_IDS) await admin(adminRoutes.putPledge, { params: { id }, body: PLEDGES[id] });
  await admin(adminRoutes.putRate, { params: { ageGroup: "youth" }, body: { percent: 1 } });
  await admin(adminRoutes.putRate, { params: { ageGroup: "child" }, body: { fixedAnnual: 24 } });
  for (const body of CENTRES) await admin(collectionRoutes.centres.create, { body });
}

async function signUp(url: string, displayName: string, email: string): Promise<DemoMember> {
  const body = { email, password: newPassword(), displayName, homeState: "NSW" } as const;
  return { ...body, session: await createApiClient(url)(accountRoutes.signUp, { body }) };
}

/** Members join events and write letters. The one returned comes last, and so waits for the full event. */
async function addMembers(url: string, events: CommunityEvent[], officerId?: string): Promise<DemoMember> {
  const open = events.filter((event) => Date.parse(event.startsAt) > Date.now());
  async function join(name: string, email: string, turn: number): Promise<DemoMember> {
    const member = await signUp(url, name, email);
    const api = createApiClient(url, member.session.token);
    for (const [index, { id, title, featured }] of open.entries())
      if (title === FULL_EVENT || featured || index % 4 === turn % 4)
        await api(memberRoutes.register, { params: { id } });
    for (const letter of LETTERS.slice(turn - 1))
      await api(memberRoutes.submitLetter, { body: { ...letter, officerId } });
    return member;
  }
  for (const [index, name] of MEMBER_NAMES.others.entries())
    await join(name, `member${index + 2}@example.org`, index + 2);
  return join(MEMBER_NAMES.printed, "member@example.org", 1);
}

/** Fills an empty server with a fictional organisation, dated from today. */
export async function fillDemo(target: DemoTarget): Promise<DemoMember> {
  const { url, admin, db } = target;
  const today = dateAt(Date.now(), AEST_MINUTES);
  const items = STATES.flatMap((state) =>
    calculatedTimetable(state, addDays(today, -7), addDays(today, 365)),
  );
  await admin(adminRoutes.putPrayerDays, { body: { items } });
  await Promise.all([publishOrganisation(target), publishStories(admin, db), publishEpisodes(admin)]);

  const officers = await Promise.all(
    OFFICERS.map(([officeTitle, holderName], index) =>
      admin(collectionRoutes.officers.create, { body: { officeTitle, holderName, order: index + 1 } }),
    ),
  );
  const events = await Promise.all(
    eventsFrom(today).map((body) => admin(collectionRoutes.events.create, { body })),
  );
  return addMembers(url, events, officers[2]?.id);
}
