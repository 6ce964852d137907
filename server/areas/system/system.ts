import { sql } from "drizzle-orm";
import { contentRoutes } from "@shared/routes/content";
import { type Endpoint, endpoint } from "../../http/endpoint";

export const systemEndpoints: Endpoint[] = [
  endpoint(contentRoutes.health, {}, async ({ db }) => {
    await db.execute(sql`select 1`);
    return { status: "ok" as const };
  }),
  endpoint(contentRoutes.openApi, { cache: { topics: [] } }, async () =>
    (await import("./openApi")).openApiDocument(),
  ),
];
