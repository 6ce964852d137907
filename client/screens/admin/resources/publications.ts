import type { z } from "zod/v3";
import { formatCount } from "@shared/numbers";
import { collectionRoutes } from "@shared/routes/collections";
import {
  type Magazine,
  magazineInput,
  newsInput,
  type NewsItem,
  type Podcast,
  podcastInput,
} from "@shared/schemas/publication";
import { MINUTE } from "@shared/time/wallClock";
import { collectionStore } from "@/queries/adminContent";
import type { Values } from "../editor/draft";
import type { Field } from "../editor/fields";
import { duration, formatDayAndTime, moment, onThisClock } from "../editor/notations";
import { FEATURED_FIELD, NOBODY_NOTIFIED, type Resource, type Tag } from "./resource";

interface Dated {
  publishedAt: string;
}

const PUBLISH_FIELD: Field = {
  kind: "typed",
  name: "publishedAt",
  label: "Publish at",
  notation: moment,
  optional: true,
  hint: "Blank for now. Members see nothing of it before then.",
};

const when = ({ publishedAt }: Dated): string => formatDayAndTime(onThisClock(publishedAt));

/** `now` is the start of the current minute. */
function scheduled({ publishedAt }: Dated, now: number): Tag | false {
  return Date.parse(publishedAt) >= now + MINUTE && { label: "Scheduled", tone: "gold" };
}

const dated = {
  listing: "searched",
  tags: (item: Dated, now: number) => [scheduled(item, now)],
  // To the server, a date left out of an edit means no change.
  toBody: ({ publishedAt }: Values, isNew: boolean) => ({
    publishedAt: publishedAt ?? (isNew ? null : new Date().toISOString()),
  }),
  deletion: () => `Members will no longer see it. ${NOBODY_NOTIFIED}`,
} as const;

export const news: Resource<NewsItem, z.output<typeof newsInput>> = {
  ...dated,
  title: "News",
  summary: "Articles and updates",
  icon: "newspaper-outline",
  noun: "article",
  store: collectionStore(collectionRoutes.news),
  name: (article) => article.title,
  detail: (article) => `${when(article)} · ${formatCount(article.views, "view")}`,
  tags: (article, now) => [scheduled(article, now), article.featured && { label: "Featured", tone: "gold" }],
  sections: [
    {
      title: "Article",
      fields: [
        { kind: "text", name: "title", label: "Title" },
        { kind: "text", name: "body", label: "Body", style: "long" },
      ],
    },
    {
      title: "Publishing",
      fields: [
        { kind: "file", name: "imageUrl", label: "Picture", media: "picture", optional: true },
        PUBLISH_FIELD,
        FEATURED_FIELD,
      ],
    },
  ],
  schema: newsInput,
};

export const magazines: Resource<Magazine, z.output<typeof magazineInput>> = {
  ...dated,
  title: "Magazines",
  summary: "Issues, as PDFs",
  icon: "book-outline",
  noun: "issue",
  store: collectionStore(collectionRoutes.magazines),
  name: (issue) => issue.issueTitle,
  detail: when,
  sections: [
    { title: "Issue", fields: [{ kind: "text", name: "issueTitle", label: "Title" }, PUBLISH_FIELD] },
    {
      title: "Files",
      fields: [
        { kind: "file", name: "coverUrl", label: "Cover", media: "picture" },
        { kind: "file", name: "pdfUrl", label: "PDF", media: "pdf" },
      ],
    },
  ],
  schema: magazineInput,
};

export const podcasts: Resource<Podcast, z.output<typeof podcastInput>> = {
  ...dated,
  title: "Podcasts",
  summary: "Episodes and their audio",
  icon: "mic-outline",
  noun: "episode",
  store: collectionStore(collectionRoutes.podcasts),
  name: (episode) => episode.title,
  detail: (episode) => `${when(episode)} · ${duration.write(episode.durationSec)}`,
  sections: [
    {
      title: "Episode",
      fields: [
        { kind: "text", name: "title", label: "Title" },
        { kind: "text", name: "description", label: "Description", style: "paragraph", optional: true },
      ],
    },
    {
      title: "Publishing",
      fields: [
        { kind: "file", name: "audioUrl", label: "Audio", media: "audio", durationField: "durationSec" },
        {
          kind: "typed",
          name: "durationSec",
          label: "Duration",
          notation: duration,
          hint: "Filled in from an uploaded file",
        },
        PUBLISH_FIELD,
      ],
    },
  ],
  schema: podcastInput,
};
