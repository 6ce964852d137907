import type { z } from "zod/v3";
import { centre, centreInput } from "../schemas/centre";
import { byId, page, searchQuery } from "../schemas/common";
import { event, eventInput } from "../schemas/event";
import { officer, officerInput } from "../schemas/organisation";
import { magazine, magazineInput, newsInput, newsItem, podcast, podcastInput } from "../schemas/publication";

interface AdminRoute<M> {
  method: M;
  path: string;
  access: "admin";
  summary: string;
}

export interface CollectionRoutes<Input extends z.ZodTypeAny, Item extends z.ZodTypeAny> {
  list: AdminRoute<"GET"> & { query: typeof searchQuery; output: ReturnType<typeof page<Item>> };
  get: AdminRoute<"GET"> & { params: typeof byId; output: Item };
  create: AdminRoute<"POST"> & { body: Input; output: Item; status: 201 };
  update: AdminRoute<"PUT"> & { params: typeof byId; body: Input; output: Item };
  remove: AdminRoute<"DELETE"> & { params: typeof byId };
}

function collection<Input extends z.ZodTypeAny, Item extends z.ZodTypeAny>(
  name: string,
  body: Input,
  output: Item,
): CollectionRoutes<Input, Item> {
  const all = { access: "admin", path: `/admin/${name}` } as const;
  const one = { access: "admin", path: `/admin/${name}/:id`, params: byId } as const;
  return {
    list: { ...all, method: "GET", summary: `Search all ${name}`, query: searchQuery, output: page(output) },
    get: { ...one, method: "GET", summary: `Read one of ${name}`, output },
    create: { ...all, method: "POST", summary: `Add to ${name}`, body, output, status: 201 },
    update: { ...one, method: "PUT", summary: `Replace one of ${name}`, body, output },
    remove: { ...one, method: "DELETE", summary: `Delete one of ${name}` },
  };
}

export const collectionRoutes = {
  events: collection("events", eventInput, event),
  news: collection("news", newsInput, newsItem),
  centres: collection("centres", centreInput, centre),
  podcasts: collection("podcasts", podcastInput, podcast),
  magazines: collection("magazines", magazineInput, magazine),
  officers: collection("officers", officerInput, officer),
};
export type CollectionName = keyof typeof collectionRoutes;
