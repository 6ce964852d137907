import type { AdminParams } from "./adminTypes";
import { lazyRoute, type LazyRoutes } from "./lazyRoute";

export const adminRoutes: LazyRoutes<AdminParams> = {
  Admin: lazyRoute(
    "admin",
    "Admin console",
    async () => (await import("@/screens/admin/AdminScreen")).AdminScreen,
  ),
  AdminList: lazyRoute(
    "admin/:collection",
    "Admin console",
    async () => (await import("@/screens/admin/AdminListScreen")).AdminListScreen,
  ),
  ImportTimetable: lazyRoute(
    "admin/import/timetable",
    "Import a timetable",
    async () => (await import("@/screens/admin/imports/ImportTimetableScreen")).ImportTimetableScreen,
  ),
  ImportCentres: lazyRoute(
    "admin/import/centres",
    "Import centres",
    async () => (await import("@/screens/admin/imports/ImportCentresScreen")).ImportCentresScreen,
  ),
};
