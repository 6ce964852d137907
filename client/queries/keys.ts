import type { QueryKey } from "@tanstack/react-query";
import type { State } from "@shared/states";

/** A key's first part decides what becomes of its data. */
export const SCOPES = {
  /** Stored for offline use until replaced. */
  kept: "kept",
  /** Stored too, but the oldest make way when space runs short. */
  recent: "recent",
  /** Stored, and erased at sign-out. */
  member: "member",
  /** Never stored, and forgotten at sign-out. */
  private: "private",
} as const;

export const keptKey = (...parts: unknown[]): QueryKey => [SCOPES.kept, ...parts];
export const recentKey = (...parts: unknown[]): QueryKey => [SCOPES.recent, ...parts];
export const memberKey = (userId: string | undefined, ...parts: unknown[]): QueryKey => [
  SCOPES.member,
  userId,
  ...parts,
];
export const privateKey = (userId: string | undefined, ...parts: unknown[]): QueryKey => [
  SCOPES.private,
  userId,
  ...parts,
];

/** Here, since the web's launch screen reads the same stored reply without the rest of the app. */
export const timetableKey = (state: State): QueryKey => keptKey("timetable", state);
