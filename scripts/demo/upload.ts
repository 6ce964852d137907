import type { ApiClient } from "@shared/apiClient";
import { mediaRoutes } from "@shared/routes/media";
import type { RouteOutput } from "@shared/routes/route";

export function upload(admin: ApiClient, bytes: Uint8Array): Promise<RouteOutput<typeof mediaRoutes.upload>> {
  const form = new FormData();
  form.append("file", new Blob([new Uint8Array(bytes)]));
  return admin(mediaRoutes.upload, { form });
}
