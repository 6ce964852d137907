import { and, eq, getTableColumns, sql } from "drizzle-orm";
import { adminRoutes } from "@shared/routes/admin";
import { memberRoutes } from "@shared/routes/member";
import { HEAD_TITLE } from "@shared/schemas/letter";
import { builtOnce, type Db, only } from "../../db/database";
import { newestFirst, readPage } from "../../db/paging";
import { letters, officers, users } from "../../db/schema";
import { type Endpoint, endpoint } from "../../http/endpoint";
import { editConflict, found, HttpError, invalid } from "../../http/errors";

async function titleOf(db: Db, officerId: string | null): Promise<string> {
  if (officerId === null) return HEAD_TITLE;
  const [officer] = await db.select().from(officers).where(eq(officers.id, officerId));
  if (!officer) throw invalid("officerId", "This office is no longer in the directory. Choose another.");
  return officer.officeTitle;
}

const insertLetter = builtOnce((db: Db) =>
  db
    .insert(letters)
    .values({
      userId: sql.placeholder("userId"),
      requestId: sql.placeholder("requestId"),
      recipientType: sql.placeholder("recipientType"),
      // Null if the office is deleted meanwhile, as it would be had the letter come first.
      officerId: sql`(select id from ${officers} where id = ${sql.placeholder("officerId")} for key share)`,
      recipientTitle: sql.placeholder("recipientTitle"),
      subject: sql.placeholder("subject"),
      body: sql.placeholder("body"),
      contact: sql.placeholder("contact"),
      createdAt: sql.placeholder("now"),
      updatedAt: sql.placeholder("now"),
    })
    // The update changes nothing; it makes a repeated request return the first letter.
    .onConflictDoUpdate({
      target: [letters.userId, letters.requestId],
      set: { userId: sql`excluded.user_id` },
    })
    .returning()
    .prepare("insert_letter"),
);

export const letterEndpoints: Endpoint[] = [
  endpoint(memberRoutes.submitLetter, {}, async ({ db, caller, body, request }) => {
    if (request.body.status === "draft")
      throw invalid("status", "The server keeps no drafts. Leave out the status to submit this letter.");
    const officerId = body.recipientType === "office" ? body.officerId : null;
    const values = { ...body, officerId, userId: caller.id, recipientTitle: await titleOf(db, officerId) };
    const letter = only(await insertLetter(db).execute({ ...values, now: new Date() }));
    if (
      (["subject", "body", "contact", "recipientTitle"] as const).some(
        (field) => letter[field] !== values[field],
      )
    ) {
      throw new HttpError(
        409,
        "An earlier version of this letter was already submitted. Submit again to send this one too.",
      );
    }
    return letter;
  }),

  endpoint(memberRoutes.letters, {}, ({ db, caller, query }) =>
    readPage(newestFirst(letters), query, ({ after, orderBy, limit }) =>
      db
        .select()
        .from(letters)
        .where(and(eq(letters.userId, caller.id), after))
        .orderBy(...orderBy)
        .limit(limit),
    ),
  ),

  endpoint(memberRoutes.letter, {}, async ({ db, caller, params }) =>
    found(
      await db
        .select()
        .from(letters)
        .where(and(eq(letters.id, params.id), eq(letters.userId, caller.id))),
    ),
  ),

  endpoint(adminRoutes.letters, {}, ({ db, query }) =>
    readPage(newestFirst(letters), query, ({ after, orderBy, limit }) =>
      db
        .select({ ...getTableColumns(letters), senderName: users.displayName })
        .from(letters)
        .innerJoin(users, eq(users.id, letters.userId))
        .where(and(query.status && eq(letters.status, query.status), after))
        .orderBy(...orderBy)
        .limit(limit),
    ),
  ),

  endpoint(adminRoutes.setLetterStatus, {}, ({ db, params, body: { status, from } }) =>
    db.transaction(async (tx) => {
      const isThisLetter = eq(letters.id, params.id);
      const current = found(await tx.select().from(letters).where(isThisLetter).for("update"));
      if (current.status === status) return current;
      if (from && from !== current.status) throw editConflict();
      return only(
        await tx.update(letters).set({ status, updatedAt: new Date() }).where(isThisLetter).returning(),
      );
    }),
  ),
];
