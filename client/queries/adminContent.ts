import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import type { z } from "zod/v3";
import { ApiError } from "@shared/apiClient";
import { adminRoutes } from "@shared/routes/admin";
import type { CollectionRoutes } from "@shared/routes/collections";
import { contentRoutes } from "@shared/routes/content";
import type { Page } from "@shared/schemas/common";
import { AGE_GROUPS, type AgeGroup, type rateInput } from "@shared/schemas/contribution";
import {
  type Organisation,
  type organisationInput,
  PLEDGE_IDS,
  type pledgeInput,
} from "@shared/schemas/organisation";
import type { PrayerDay } from "@shared/schemas/prayerDay";
import { dayId, NO_DAY, type VersionedDay } from "@shared/schemas/prayerDayEdit";
import type { State } from "@shared/states";
import { useUser } from "@/stores/session";
import { written } from "./adminRefresh";
import { api, isGone } from "./api";
import { privateKey } from "./keys";
import { type PagedQuery, usePagedQuery } from "./paged";

export interface Stored {
  id: string;
  version: number | string;
}

export interface ListFilter {
  q?: string;
  state: State;
  from?: string;
}

/** How the console reads and writes one kind of content. */
export interface Store<Item extends Stored = Stored, Body = unknown> {
  list(filter: ListFilter, cursor: string | undefined): Promise<Page<Item>>;
  read(id: string): Promise<Item>;
  /** Refused with a 409 or a 404 unless `base`, the item as the editor opened it, is still what is stored. */
  save(body: Body, base: Item | null): Promise<Item>;
  remove?(item: Item): Promise<void>;
  /** For content whose id follows from its fields. */
  idOf?(body: Body): string;
}

/** A pledge or a rate that has not been published is listed all the same, with version 0. */
export function isPublished(item: Stored | null): boolean {
  return item !== null && item.version !== 0;
}

export function collectionStore<
  Input extends z.ZodTypeAny,
  Item extends z.ZodType<Stored, z.ZodTypeDef, unknown>,
>(typedRoutes: CollectionRoutes<Input, Item>): Store<z.output<Item>, z.output<Input>> {
  // The client cannot type a call on a generic route.
  const routes = typedRoutes as unknown as CollectionRoutes<z.ZodTypeAny, z.ZodTypeAny>;
  return {
    list: ({ q }, cursor) => api(routes.list, { query: { q, cursor } }),
    read: (id) => api(routes.get, { params: { id } }),
    save: (body, base) =>
      written(
        base
          ? api(routes.update, { params: { id: base.id }, body: { ...body, version: base.version } })
          : api(routes.create, { body }),
      ),
    remove: ({ id }) => written(api(routes.remove, { params: { id } })),
  };
}

export const prayerDayStore: Store<VersionedDay, PrayerDay> = {
  list: ({ state, from }, cursor) =>
    api(adminRoutes.prayerDays, { query: { state, from, cursor, limit: 31 } }),
  read(id) {
    const [state, date = ""] = id.split("_");
    return api(adminRoutes.prayerDay, { params: { state: state as State, date } });
  },
  save: (day, base) =>
    written(
      api(adminRoutes.putPrayerDay, { params: day, body: { ...day, version: base?.version ?? NO_DAY } }),
    ),
  remove: (day) => written(api(adminRoutes.deletePrayerDay, { params: day })),
  idOf: dayId,
};

/** One of a fixed set of places, which is listed whether or not it has been published. */
export type Slot<Id, Body> = Partial<Omit<Body, "version">> & { id: Id; version: number };

function slotStore<Id extends string, Body>(
  ids: readonly Id[],
  calls: {
    published(): Promise<Slot<Id, Body>[]>;
    put(id: Id, body: Body & { version: number }): Promise<Omit<Slot<Id, Body>, "id">>;
    remove(id: Id): Promise<void>;
  },
): Store<Slot<Id, Body>, Body> {
  const slot = (id: string, published: Slot<Id, Body>[]): Slot<Id, Body> =>
    published.find((item) => item.id === id) ?? ({ id, version: 0 } as Slot<Id, Body>);
  return {
    async list() {
      const published = await calls.published();
      return { items: ids.map((id) => slot(id, published)), nextCursor: null };
    },
    async read(id) {
      if (!ids.includes(id as Id)) throw new ApiError(404, "No longer available");
      return slot(id, await calls.published());
    },
    async save(body, base) {
      const { id, version } = base as Slot<Id, Body>;
      return { ...(await written(calls.put(id, { ...body, version }))), id } as Slot<Id, Body>;
    },
    remove: ({ id }) => written(calls.remove(id)),
  };
}

export const pledgeStore = slotStore<(typeof PLEDGE_IDS)[number], z.output<typeof pledgeInput>>(PLEDGE_IDS, {
  published: async () => (await api(contentRoutes.pledges)).items,
  put: (id, body) => api(adminRoutes.putPledge, { params: { id }, body }),
  remove: (id) => api(adminRoutes.deletePledge, { params: { id } }),
});

export const rateStore = slotStore<AgeGroup, z.output<typeof rateInput>>(AGE_GROUPS, {
  published: async () =>
    (await api(contentRoutes.rates)).items.map((rate) => ({ ...rate, id: rate.ageGroup })),
  put: (ageGroup, body) => api(adminRoutes.putRate, { params: { ageGroup }, body }),
  remove: (ageGroup) => api(adminRoutes.deleteRate, { params: { ageGroup } }),
});

export const ORGANISATION_ID = "details";

async function readOrganisation(): Promise<Organisation & Stored> {
  return { ...(await api(contentRoutes.organisation)), id: ORGANISATION_ID };
}

export const organisationStore: Store<Organisation & Stored, z.output<typeof organisationInput>> = {
  list: async () => ({ items: [await readOrganisation()], nextCursor: null }),
  read: readOrganisation,
  save: async (body, base) => ({
    ...(await written(api(adminRoutes.putOrganisation, { body: { ...body, version: base?.version } }))),
    id: ORGANISATION_ID,
  }),
};

export function moveOfficer(id: string, direction: "up" | "down"): Promise<void> {
  return written(api(adminRoutes.moveOfficer, { params: { id }, body: { direction } }));
}

/** The item as it is now, or null if it has been deleted. */
export function readLatest(store: Store, id: string): Promise<Stored | null> {
  return store.read(id).catch((error: unknown) => (isGone(error) ? null : Promise.reject(error)));
}

export function useAdminList(name: string, store: Store, filter: ListFilter): PagedQuery<Stored> {
  return usePagedQuery(
    privateKey(useUser()?.id, "admin", name, filter),
    (cursor) => store.list(filter, cursor),
    { staleTime: 0 },
  );
}

/** Read afresh each time an editor opens, and then left alone: a refresh must not replace what is being typed. */
export function useItemToEdit(name: string, store: Store, id: string): UseQueryResult<Stored> {
  return useQuery({
    queryKey: privateKey(useUser()?.id, "admin", name, "item", id),
    queryFn: () => store.read(id),
    staleTime: "static",
    gcTime: 0,
  });
}
