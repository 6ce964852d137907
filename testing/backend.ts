import { randomUUID } from "node:crypto";
import { createApiClient } from "@shared/apiClient";
import { accountRoutes } from "@shared/routes/account";
import { adminRoutes } from "@shared/routes/admin";
import { collectionRoutes } from "@shared/routes/collections";
import type { PrayerDay } from "@shared/schemas/prayerDay";
import * as make from "./factories";
import { ADMIN, MEMBER_PASSWORD } from "./settings";

/** Callers of a running server, through the app's own client. */
export async function connect(url: string) {
  const guest = createApiClient(url);
  const adminSession = await guest(accountRoutes.signIn, { body: ADMIN });
  const admin = createApiClient(url, adminSession.token);
  return {
    url,
    guest,
    admin,
    adminSession,
    /** Signs up a member. The result is a session, with that member's client as `api`. */
    async newMember(values: object = {}) {
      const body = {
        email: `${randomUUID()}@example.org`,
        password: MEMBER_PASSWORD,
        displayName: "Sample Member",
        homeState: "NSW" as const,
        ...values,
      };
      const session = await guest(accountRoutes.signUp, { body });
      return { ...session, api: createApiClient(url, session.token) };
    },
    publish: {
      event: (values?: object) => admin(collectionRoutes.events.create, { body: make.eventInput(values) }),
      news: (values?: object) => admin(collectionRoutes.news.create, { body: make.newsInput(values) }),
      centre: (values?: object) => admin(collectionRoutes.centres.create, { body: make.centreInput(values) }),
      podcast: (values?: object) =>
        admin(collectionRoutes.podcasts.create, { body: make.podcastInput(values) }),
      magazine: (values?: object) =>
        admin(collectionRoutes.magazines.create, { body: make.magazineInput(values) }),
      officer: (values?: object) =>
        admin(collectionRoutes.officers.create, { body: make.officerInput(values) }),
      prayerDays: (items: PrayerDay[]) => admin(adminRoutes.putPrayerDays, { body: { items } }),
    },
  };
}

export type Backend = Awaited<ReturnType<typeof connect>>;
