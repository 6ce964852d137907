import { z } from "zod/v3";
import { event } from "./event";
import { newsItem } from "./publication";

const featuredItem = z.discriminatedUnion("kind", [
  event.extend({ kind: z.literal("event") }),
  newsItem.extend({ kind: z.literal("news") }),
]);
export type FeaturedItem = z.output<typeof featuredItem>;

export const dashboard = z.object({
  upcoming: z.array(event),
  featured: z.array(featuredItem),
  popular: z.array(newsItem),
});
export type Dashboard = z.output<typeof dashboard>;
