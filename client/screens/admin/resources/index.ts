import type { ResourceName } from "@/navigation/adminTypes";
import { events } from "./events";
import { officers, organisation, pledges, rates } from "./organisation";
import { centres, prayerDays } from "./places";
import { magazines, news, podcasts } from "./publications";
import type { Resource } from "./resource";

export const RESOURCES: Record<ResourceName, Resource> = {
  events,
  news,
  magazines,
  podcasts,
  centres,
  officers,
  "prayer-days": prayerDays,
  pledges,
  rates,
  organisation,
};
