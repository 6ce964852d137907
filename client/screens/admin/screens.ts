export { AdminEditScreen, AdminNewScreen } from "./AdminEditScreen";
export { AdminListScreen } from "./AdminListScreen";
export { AdminScreen } from "./AdminScreen";
export { ImportCentresScreen } from "./imports/ImportCentresScreen";
export { ImportTimetableScreen } from "./imports/ImportTimetableScreen";
export { InboxScreen } from "./InboxScreen";
export { PeopleScreen } from "./PeopleScreen";
export { RegistrationsScreen } from "./RegistrationsScreen";
