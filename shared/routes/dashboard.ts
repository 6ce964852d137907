import { z } from "zod/v3";
import { state } from "../schemas/common";
import { route } from "./route";

export const dashboardRoutes = {
  readiness: route({
    method: "GET",
    access: "admin",
    path: "/admin/readiness",
    summary: "What has been published, and the last day of each state's unbroken timetable from today",
    output: z.object({
      events: z.boolean(),
      news: z.boolean(),
      centres: z.boolean(),
      timetables: z.array(
        z.object({ state, everPublished: z.boolean(), lastDay: z.string().nullable(), daysLeft: z.number() }),
      ),
    }),
  }),
};
