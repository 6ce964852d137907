import { authEndpoints } from "./areas/accounts/auth";
import { peopleEndpoints } from "./areas/accounts/people";
import { profileEndpoints } from "./areas/accounts/profile";
import { centreEndpoints } from "./areas/centres/centres";
import { dashboardEndpoints } from "./areas/dashboard/dashboard";
import { readinessEndpoints } from "./areas/dashboard/readiness";
import { estimateEndpoints } from "./areas/estimates/estimates";
import { eventEndpoints } from "./areas/events/events";
import { noticeEndpoints } from "./areas/events/notices";
import { registrationEndpoints } from "./areas/events/registrations";
import { importEndpoints } from "./areas/imports/imports";
import { letterEndpoints } from "./areas/letters/letters";
import { uploadEndpoints } from "./areas/media/uploads";
import { directoryEndpoints } from "./areas/organisation/directory";
import { settingEndpoints } from "./areas/organisation/settings";
import { prayerDayEndpoints } from "./areas/prayers/prayerDays";
import { publicationEndpoints } from "./areas/publications/publications";
import { systemEndpoints } from "./areas/system/system";
import type { Endpoint } from "./http/endpoint";

export const endpoints: Endpoint[] = [
  systemEndpoints,
  dashboardEndpoints,
  prayerDayEndpoints,
  eventEndpoints,
  registrationEndpoints,
  noticeEndpoints,
  centreEndpoints,
  publicationEndpoints,
  directoryEndpoints,
  settingEndpoints,
  authEndpoints,
  profileEndpoints,
  letterEndpoints,
  estimateEndpoints,
  peopleEndpoints,
  readinessEndpoints,
  uploadEndpoints,
  importEndpoints,
].flat();
