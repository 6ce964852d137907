import { and, eq, inArray } from "drizzle-orm";
import { memberRoutes } from "@shared/routes/member";
import { newestFirst, readPage } from "../../db/paging";
import { notices } from "../../db/schema";
import { type Endpoint, endpoint } from "../../http/endpoint";

export const noticeEndpoints: Endpoint[] = [
  endpoint(memberRoutes.notices, {}, ({ db, caller, query }) =>
    readPage(newestFirst(notices), query, ({ after, orderBy, limit }) =>
      db
        .select()
        .from(notices)
        .where(and(eq(notices.userId, caller.id), after))
        .orderBy(...orderBy)
        .limit(limit),
    ),
  ),

  endpoint(memberRoutes.readNotices, {}, async ({ db, caller, body }) => {
    await db
      .update(notices)
      .set({ read: true })
      .where(and(eq(notices.userId, caller.id), inArray(notices.id, body.ids)));
  }),
];
