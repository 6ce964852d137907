import type { AdminParams } from "./adminTypes";
import { lazyRoute, type LazyRoutes } from "./lazyRoute";

// One chunk: code that two chunks share would be moved into every member's first download.
const screens = (): Promise<typeof import("@/screens/admin/screens")> => import("@/screens/admin/screens");

export const adminRoutes: LazyRoutes<AdminParams> = {
  Admin: lazyRoute("admin", "Admin console", async () => (await screens()).AdminScreen),
  AdminList: lazyRoute("admin/:collection", "Admin console", async () => (await screens()).AdminListScreen),
  AdminNew: lazyRoute("admin/:collection/new", "Admin console", async () => (await screens()).AdminNewScreen),
  AdminEdit: lazyRoute(
    "admin/:collection/:id",
    "Admin console",
    async () => (await screens()).AdminEditScreen,
  ),
  AdminRegistrations: lazyRoute(
    "admin/events/:id/registrations",
    "Registrations",
    async () => (await screens()).RegistrationsScreen,
  ),
  AdminLetters: lazyRoute("admin/letters", "Letters inbox", async () => (await screens()).InboxScreen),
  AdminPeople: lazyRoute("admin/people", "People", async () => (await screens()).PeopleScreen),
  ImportTimetable: lazyRoute(
    "admin/import/timetable",
    "Import a timetable",
    async () => (await screens()).ImportTimetableScreen,
  ),
  ImportCentres: lazyRoute(
    "admin/import/centres",
    "Import centres",
    async () => (await screens()).ImportCentresScreen,
  ),
};
