import { getLinkingURL } from "expo-linking";
import { API_ORIGIN } from "./apiOrigin";

export const LINK_PREFIXES: string[] = ["youthcompanion://", API_ORIGIN].filter(Boolean);

/** The latest link, not the first: one may have arrived during onboarding. */
export const launchLink: () => string | null = getLinkingURL;
