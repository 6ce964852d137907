import type { CollectionName } from "@shared/routes/collections";

export type AdminParams = {
  Admin: undefined;
  AdminList: { collection: CollectionName };
  ImportTimetable: undefined;
  ImportCentres: undefined;
};
