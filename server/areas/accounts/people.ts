import { eq } from "drizzle-orm";
import { adminRoutes } from "@shared/routes/admin";
import { type Ordering, readPage } from "../../db/paging";
import { users } from "../../db/schema";
import { containing } from "../../db/search";
import { type Endpoint, endpoint } from "../../http/endpoint";
import { found } from "../../http/errors";
import { refuseIfLastAdmin } from "../../services/admins";
import { issueCode } from "../../services/oneTimeCodes";
import type { UserRow } from "../../services/sessions";

const byName: Ordering<UserRow> = {
  table: users,
  column: users.displayName,
  valueOf: (user) => user.displayName,
};

export const peopleEndpoints: Endpoint[] = [
  endpoint(adminRoutes.people, {}, ({ db, query }) =>
    readPage(byName, query, (page) =>
      db
        .select()
        .from(users)
        .where(containing(users, query.q, page))
        .orderBy(...page.orderBy)
        .limit(page.limit),
    ),
  ),

  endpoint(adminRoutes.setRole, {}, ({ db, params, body }) =>
    db.transaction(async (tx) => {
      if (body.role !== "admin") await refuseIfLastAdmin(tx, params.id);
      return found(await tx.update(users).set(body).where(eq(users.id, params.id)).returning());
    }),
  ),

  endpoint(adminRoutes.issueResetCode, {}, ({ db, params }) =>
    db.transaction(async (tx) => {
      const user = found(await tx.select().from(users).where(eq(users.id, params.id)).for("no key update"));
      return issueCode(tx, user.id);
    }),
  ),
];
