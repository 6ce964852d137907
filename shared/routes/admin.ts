import { z } from "zod/v3";
import { LIMITS } from "../limits";
import { role, user } from "../schemas/account";
import { byId, choice, date, page, pageQuery, searchQuery, state, timestamp } from "../schemas/common";
import { ageGroup, contributionRate, rateInput } from "../schemas/contribution";
import { registration } from "../schemas/event";
import { letter, sentStatus } from "../schemas/letter";
import { organisation, organisationInput, pledge, pledgeId, pledgeInput } from "../schemas/organisation";
import { dayKey, dayTimesInput, versionedDay, versionedDayInput } from "../schemas/prayerDayEdit";
import { route } from "./route";

const read = { method: "GET", access: "admin" } as const;
const put = { method: "PUT", access: "admin" } as const;
const remove = { method: "DELETE", access: "admin" } as const;
const patch = { method: "PATCH", access: "admin", params: byId } as const;

export const registrant = registration.extend({
  displayName: z.string().nullable(),
  waitlistPosition: z.number().nullable(),
});
const receivedLetter = letter.extend({ senderName: z.string() });

export type Registrant = z.output<typeof registrant>;
export type ReceivedLetter = z.output<typeof receivedLetter>;

export const adminRoutes = {
  prayerDays: route({
    ...read,
    path: "/admin/prayer-days",
    summary: "A state's published days in order, starting at `from`",
    query: pageQuery.extend({ state, from: date.optional(), cursor: date.optional() }),
    output: page(versionedDay),
  }),
  prayerDay: route({
    ...read,
    path: "/admin/prayer-days/:state/:date",
    summary: "One prayer day, with its version",
    params: dayKey,
    output: versionedDay,
  }),
  putPrayerDay: route({
    ...put,
    path: "/admin/prayer-days/:state/:date",
    summary: "Add or replace one prayer day; an empty `version` only adds",
    params: dayKey,
    body: dayTimesInput,
    output: versionedDay,
  }),
  putPrayerDays: route({
    ...put,
    path: "/admin/prayer-days",
    summary: "Add or replace prayer days, all or nothing",
    bulk: true,
    body: z.object({ items: z.array(versionedDayInput).min(1).max(LIMITS.prayerDaysPerWrite) }),
    output: z.object({ saved: z.number() }),
  }),
  deletePrayerDay: route({
    ...remove,
    path: "/admin/prayer-days/:state/:date",
    summary: "Withdraw one prayer day",
    params: dayKey,
  }),
  putPledge: route({
    ...put,
    path: "/admin/pledges/:id",
    summary: "Publish a pledge",
    params: z.object({ id: pledgeId }),
    body: pledgeInput,
    output: pledge,
  }),
  deletePledge: route({
    ...remove,
    path: "/admin/pledges/:id",
    summary: "Withdraw a pledge",
    params: z.object({ id: pledgeId }),
  }),
  putRate: route({
    ...put,
    path: "/admin/contribution-rates/:ageGroup",
    summary: "Publish a contribution rate",
    params: z.object({ ageGroup }),
    body: rateInput,
    output: contributionRate,
  }),
  deleteRate: route({
    ...remove,
    path: "/admin/contribution-rates/:ageGroup",
    summary: "Withdraw a contribution rate",
    params: z.object({ ageGroup }),
  }),
  moveOfficer: route({
    method: "POST",
    access: "admin",
    path: "/admin/officers/:id/move",
    summary: "Move a directory entry one place up or down",
    params: byId,
    body: z.object({ direction: choice(["up", "down"]) }),
  }),
  putOrganisation: route({
    ...put,
    path: "/admin/organisation",
    summary: "Set the organisation's details",
    body: organisationInput,
    output: organisation,
  }),
  registrations: route({
    ...read,
    path: "/admin/events/:id/registrations",
    summary: "An event's registrations, unpaged: registered, then the waitlist in order, then cancelled",
    params: byId,
    output: page(registrant),
  }),
  registrationsCsv: route({
    ...read,
    path: "/admin/events/:id/registrations.csv",
    summary: "The same as a spreadsheet",
    params: byId,
    download: true,
  }),
  letters: route({
    ...read,
    path: "/admin/letters",
    summary: "The letters inbox, newest first",
    query: pageQuery.extend({ status: sentStatus.optional() }),
    output: page(receivedLetter),
  }),
  setLetterStatus: route({
    ...patch,
    path: "/admin/letters/:id",
    summary: "Change a letter's status; with `from`, only if it still has that one",
    body: z.object({ status: sentStatus, from: sentStatus.optional() }),
    output: letter,
  }),
  people: route({
    ...read,
    path: "/admin/people",
    summary: "Find members by name or e-mail address",
    query: searchQuery,
    output: page(user),
  }),
  setRole: route({
    ...patch,
    path: "/admin/people/:id",
    summary: "Grant or remove the admin role",
    body: z.object({ role }),
    output: user,
  }),
  issueResetCode: route({
    method: "POST",
    access: "admin",
    path: "/admin/people/:id/reset-code",
    summary: "Issue a one-time code with which the member sets a new password",
    params: byId,
    output: z.object({ code: z.string(), expiresAt: timestamp }),
    status: 201,
  }),
};
