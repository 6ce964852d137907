import { and, eq } from "drizzle-orm";
import { estimateContribution } from "@shared/contribution";
import { memberRoutes } from "@shared/routes/member";
import { only } from "../../db/database";
import { newestFirst, readPage } from "../../db/paging";
import { contributionRates, estimates } from "../../db/schema";
import { type Endpoint, endpoint } from "../../http/endpoint";
import { found, HttpError } from "../../http/errors";

export const estimateEndpoints: Endpoint[] = [
  endpoint(memberRoutes.saveEstimate, {}, async ({ db, caller, body }) => {
    const [rate] = await db
      .select()
      .from(contributionRates)
      .where(eq(contributionRates.ageGroup, body.ageGroup));
    if (!rate) throw new HttpError(409, "No contribution rate has been published for this age group.");
    const contribution = estimateContribution(body.income, body.period, rate);
    return only(
      await db
        .insert(estimates)
        .values({ ...body, ...contribution, userId: caller.id })
        .returning(),
    );
  }),

  endpoint(memberRoutes.estimates, {}, ({ db, caller, query }) =>
    readPage(newestFirst(estimates), query, ({ after, orderBy, limit }) =>
      db
        .select()
        .from(estimates)
        .where(and(eq(estimates.userId, caller.id), after))
        .orderBy(...orderBy)
        .limit(limit),
    ),
  ),

  endpoint(memberRoutes.deleteEstimate, {}, async ({ db, caller, params }) => {
    found(
      await db
        .delete(estimates)
        .where(and(eq(estimates.id, params.id), eq(estimates.userId, caller.id)))
        .returning(),
    );
  }),
];
