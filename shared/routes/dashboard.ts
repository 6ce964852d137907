import { z } from "zod/v3";
import { state } from "../schemas/common";
import { route } from "./route";

const readiness = z.object({
  events: z.boolean(),
  news: z.boolean(),
  centres: z.boolean(),
  /** `daysLeft` counts today. With no times for today it is 0, and `lastDay` is null. */
  timetables: z.array(
    z.object({ state, everPublished: z.boolean(), lastDay: z.string().nullable(), daysLeft: z.number() }),
  ),
});
export type Readiness = z.output<typeof readiness>;

export const dashboardRoutes = {
  readiness: route({
    method: "GET",
    access: "admin",
    path: "/admin/readiness",
    summary: "What has been published, and the last day of each state's unbroken timetable from today",
    output: readiness,
  }),
};
