import { collectionRoutes } from "@shared/routes/collections";
import { contentRoutes } from "@shared/routes/content";
import { wholeList } from "../../db/paging";
import { centres } from "../../db/schema";
import { collection } from "../../http/collection";
import { type Endpoint, endpoint } from "../../http/endpoint";

const centreCollection = collection({
  topic: "centres",
  table: centres,
  routes: collectionRoutes.centres,
  ordering: { table: centres, column: centres.name, valueOf: (centre) => centre.name },
  toRow: (input) => input,
  present: (row) => row,
});

export const centreEndpoints: Endpoint[] = [
  // Whole, because the device measures and searches them itself.
  endpoint(contentRoutes.centres, { cache: centreCollection.cache }, async ({ db }) =>
    wholeList(await db.select().from(centres).orderBy(centres.name, centres.id)),
  ),
  ...centreCollection.endpoints(contentRoutes.centre),
];
