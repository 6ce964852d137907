import { API_ORIGIN } from "@/platform/apiOrigin";

/** Our own media is stored as a path, so that it survives a change of the server's address. */
export function mediaUrl(link: string): string {
  return link.startsWith("/") ? API_ORIGIN + link : link;
}
