import { and, desc, eq, gte, type SQL, sql } from "drizzle-orm";
import { contentRoutes } from "@shared/routes/content";
import type { CommunityEvent } from "@shared/schemas/event";
import { DAY } from "@shared/time/wallClock";
import type { Db } from "../../db/database";
import { events, news } from "../../db/schema";
import { type Endpoint, endpoint } from "../../http/endpoint";
import { found } from "../../http/errors";
import { isPublished, notEnded, presentEvent } from "../../services/content";

const UPCOMING = 3;
const FEATURED = 12;
const POPULAR = 5;
const POPULAR_WINDOW = 30 * DAY;

async function soonest(db: Db, where: SQL | undefined, limit: number): Promise<CommunityEvent[]> {
  const rows = await db
    .select()
    .from(events)
    .where(and(notEnded(), where))
    .orderBy(events.startsAt, events.id)
    .limit(limit);
  return rows.map(presentEvent);
}

export const dashboardEndpoints: Endpoint[] = [
  endpoint(
    contentRoutes.dashboard,
    { cache: { topics: ["events", "news"], followsClock: true } },
    async ({ db, query }) => {
      const newest = [desc(news.publishedAt), desc(news.id)];
      const [upcoming, featuredEvents, featuredNews, popular] = await Promise.all([
        soonest(db, query.state && eq(events.state, query.state), UPCOMING),
        soonest(db, sql`${events.featured}`, FEATURED),
        db
          .select()
          .from(news)
          .where(and(isPublished(news), sql`${news.featured}`))
          .orderBy(...newest)
          .limit(FEATURED),
        db
          .select()
          .from(news)
          .where(and(isPublished(news), gte(news.publishedAt, new Date(Date.now() - POPULAR_WINDOW))))
          .orderBy(desc(news.views), ...newest)
          .limit(POPULAR),
      ]);
      const featured = [
        ...featuredEvents.map((event) => ({ kind: "event" as const, ...event })),
        ...featuredNews.map((article) => ({ kind: "news" as const, ...article })),
      ];
      return { upcoming, featured: featured.slice(0, FEATURED), popular };
    },
  ),

  endpoint(contentRoutes.viewEvent, {}, async ({ db, views, params, request }) => {
    found(await db.select({ id: events.id }).from(events).where(eq(events.id, params.id)));
    views.count("events", params.id, request.ip ?? "");
  }),

  endpoint(contentRoutes.viewArticle, {}, async ({ db, views, params, request }) => {
    found(
      await db
        .select({ id: news.id })
        .from(news)
        .where(and(eq(news.id, params.id), isPublished(news))),
    );
    views.count("news", params.id, request.ip ?? "");
  }),
];
