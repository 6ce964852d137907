import { z } from "zod/v3";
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
      kind: z.enum(["picture", "audio", "pdf"]),
      durationSec: z.number().nullable(),
    }),
    status: 201,
  }),
};
