import type { SQL } from "drizzle-orm";
import type { PgColumn } from "drizzle-orm/pg-core";
import { collectionRoutes } from "@shared/routes/collections";
import { contentRoutes } from "@shared/routes/content";
import type { Ordering } from "../../db/paging";
import { magazines, news, podcasts } from "../../db/schema";
import { collection } from "../../http/collection";
import { type Endpoint, endpoint } from "../../http/endpoint";
import { isPublished } from "../../services/content";

interface Dated {
  ordering: Ordering<{ publishedAt: Date }>;
  visible(): SQL;
}

function dated(table: { id: PgColumn; publishedAt: PgColumn }): Dated {
  return {
    ordering: { table, column: table.publishedAt, valueOf: (row) => row.publishedAt, descending: true },
    visible: () => isPublished(table),
  };
}

/** A date that is left out means now for a new item, and no change for an edit. */
function withDate<T extends { publishedAt: string | null }>(
  input: T,
): Omit<T, "publishedAt"> & { publishedAt?: Date } {
  return { ...input, publishedAt: input.publishedAt === null ? undefined : new Date(input.publishedAt) };
}

const articles = collection({
  topic: "news",
  table: news,
  routes: collectionRoutes.news,
  toRow: (input) => withDate(input),
  present: (row) => row,
  ...dated(news),
});

const episodes = collection({
  topic: "podcasts",
  table: podcasts,
  routes: collectionRoutes.podcasts,
  toRow: (input) => withDate(input),
  present: (row) => row,
  ...dated(podcasts),
});

const issues = collection({
  topic: "magazines",
  table: magazines,
  routes: collectionRoutes.magazines,
  toRow: (input) => withDate(input),
  present: (row) => row,
  ...dated(magazines),
});

export const publicationEndpoints: Endpoint[] = [
  endpoint(contentRoutes.news, { cache: articles.cache }, ({ db, query }) => articles.publicPage(db, query)),
  ...articles.endpoints(contentRoutes.article),
  endpoint(contentRoutes.podcasts, { cache: episodes.cache }, ({ db, query }) =>
    episodes.publicPage(db, query),
  ),
  ...episodes.endpoints(contentRoutes.podcast),
  endpoint(contentRoutes.magazines, { cache: issues.cache }, ({ db, query }) => issues.publicPage(db, query)),
  ...issues.endpoints(contentRoutes.magazine),
];
