import { z } from "zod/v3";
import { MEDIA_KINDS } from "../media";
import { route } from "./route";

export const mediaRoutes = {
  upload: route({
    method: "POST",
    access: "admin",
    path: "/admin/media",
    summary: "Upload a picture, an audio file or a PDF",
    upload: true,
    output: z.object({
      url: z.string(),
      kind: z.enum(MEDIA_KINDS),
      durationSec: z.number().nullable(),
    }),
    status: 201,
  }),
};
