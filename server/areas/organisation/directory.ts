import { collectionRoutes } from "@shared/routes/collections";
import { contentRoutes } from "@shared/routes/content";
import { officers } from "../../db/schema";
import { collection } from "../../http/collection";
import { type Endpoint, endpoint } from "../../http/endpoint";

const directory = collection({
  topic: "officers",
  table: officers,
  routes: collectionRoutes.officers,
  ordering: { table: officers, column: officers.order, valueOf: (officer) => officer.order },
  searched: [officers.officeTitle, officers.holderName],
  toRow: (input) => input,
  present: (row) => row,
});

export const directoryEndpoints: Endpoint[] = [
  endpoint(contentRoutes.officers, { cache: directory.cache }, ({ db, query }) =>
    directory.publicPage(db, query),
  ),
  ...directory.endpoints(contentRoutes.officer),
];
