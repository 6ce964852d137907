import { accountRoutes } from "./account";
import { adminRoutes } from "./admin";
import { collectionRoutes } from "./collections";
import { contentRoutes } from "./content";
import { dashboardRoutes } from "./dashboard";
import { importRoutes } from "./imports";
import { mediaRoutes } from "./media";
import { memberRoutes } from "./member";
import type { Route } from "./route";

const groups: object[] = [
  contentRoutes,
  accountRoutes,
  memberRoutes,
  adminRoutes,
  dashboardRoutes,
  mediaRoutes,
  importRoutes,
  ...Object.values(collectionRoutes),
];

/** Every route. The app imports single groups instead, to keep admin schemas out of its first download. */
export const routeTable: Route[] = groups.flatMap((group) => Object.values(group));
