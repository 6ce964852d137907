import type { CollectionName } from "@shared/routes/collections";

export type ResourceName = CollectionName | "prayer-days" | "pledges" | "rates" | "organisation";

export type AdminParams = {
  Admin: undefined;
  AdminList: { collection: ResourceName };
  AdminNew: { collection: ResourceName; state?: string };
  AdminEdit: { collection: ResourceName; id: string };
  AdminRegistrations: { id: string };
  AdminLetters: undefined;
  AdminPeople: undefined;
  ImportTimetable: undefined;
  ImportCentres: undefined;
};
