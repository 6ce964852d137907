import { type SQL, sql } from "drizzle-orm";

/** Where an admin's search looks. Each table's index is built on this, so a change needs a migration. */
const SEARCHED = {
  users: ["display_name", "email"],
  events: ["title", "venue_name"],
  centres: ["name", "suburb", "state", "address_text"],
  news: ["title"],
  podcasts: ["title"],
  magazines: ["issue_title"],
  officers: ["office_title", "holder_name"],
};

export type SearchedTable = keyof typeof SEARCHED;

/** The columns as one text, with a space before each. */
export function searchedText(table: SearchedTable): SQL {
  return sql.raw(`(${SEARCHED[table].map((column) => `' ' || ${column}`).join(" || ")})`);
}
