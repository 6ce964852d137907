import { z } from "zod/v3";
import { centre } from "../schemas/centre";
import { byId, date, page, pageQuery, state } from "../schemas/common";
import { contributionRate } from "../schemas/contribution";
import { dashboard } from "../schemas/dashboard";
import { event, eventType } from "../schemas/event";
import { officer, organisation, pledge } from "../schemas/organisation";
import { timetable } from "../schemas/prayerDay";
import { magazine, newsItem, podcast } from "../schemas/publication";
import { route } from "./route";

const read = { method: "GET", access: "anyone" } as const;
const view = { method: "POST", access: "anyone", params: byId } as const;

export const contentRoutes = {
  health: route({
    ...read,
    path: "/health",
    summary: "Whether the server and its database answer",
    output: z.object({ status: z.literal("ok") }),
  }),
  openApi: route({ ...read, path: "/openapi.json", summary: "This document", output: z.record(z.unknown()) }),
  organisation: route({
    ...read,
    path: "/organisation",
    summary: "Name, stream address and Hijri shift",
    output: organisation,
  }),
  pledges: route({ ...read, path: "/pledges", summary: "The published pledges", output: page(pledge) }),
  rates: route({
    ...read,
    path: "/contribution-rates",
    summary: "The published contribution rates",
    output: page(contributionRate),
  }),
  dashboard: route({
    ...read,
    path: "/dashboard",
    summary: "Upcoming, featured and popular items; `state` narrows the upcoming events",
    query: z.object({ state: state.optional() }),
    output: dashboard,
  }),
  prayerDays: route({
    ...read,
    path: "/prayer-days",
    summary: "A state's published days, and its UTC offsets over the range",
    query: z.object({ state, from: date, to: date }),
    output: timetable,
  }),
  events: route({
    ...read,
    path: "/events",
    summary:
      "Events, soonest first: those not yet ended, or those that touch the venue's dates `from` to `to`",
    query: pageQuery.extend({
      type: eventType.optional(),
      state: state.optional(),
      from: date.optional(),
      to: date.optional(),
    }),
    output: page(event),
  }),
  event: route({ ...read, path: "/events/:id", summary: "One event", params: byId, output: event }),
  viewEvent: route({ ...view, path: "/events/:id/views", summary: "Count a view of an event" }),
  news: route({
    ...read,
    path: "/news",
    summary: "News, newest first",
    query: pageQuery,
    output: page(newsItem),
  }),
  article: route({ ...read, path: "/news/:id", summary: "One article", params: byId, output: newsItem }),
  viewArticle: route({ ...view, path: "/news/:id/views", summary: "Count a view of an article" }),
  centres: route({ ...read, path: "/centres", summary: "Every centre, unpaged", output: page(centre) }),
  centre: route({ ...read, path: "/centres/:id", summary: "One centre", params: byId, output: centre }),
  podcasts: route({
    ...read,
    path: "/podcasts",
    summary: "Episodes, newest first",
    query: pageQuery,
    output: page(podcast),
  }),
  podcast: route({ ...read, path: "/podcasts/:id", summary: "One episode", params: byId, output: podcast }),
  magazines: route({
    ...read,
    path: "/magazines",
    summary: "Issues, newest first",
    query: pageQuery,
    output: page(magazine),
  }),
  magazine: route({ ...read, path: "/magazines/:id", summary: "One issue", params: byId, output: magazine }),
  officers: route({
    ...read,
    path: "/officers",
    summary: "The directory, in its order",
    query: pageQuery,
    output: page(officer),
  }),
  officer: route({
    ...read,
    path: "/officers/:id",
    summary: "One directory entry",
    params: byId,
    output: officer,
  }),
};
