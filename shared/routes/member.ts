import { z } from "zod/v3";
import { LIMITS } from "../limits";
import { byId, id, page, pageQuery } from "../schemas/common";
import { estimateInput, savedEstimate } from "../schemas/contribution";
import { notice, ownRegistration, registration, registrationInput } from "../schemas/event";
import { letter, letterInput } from "../schemas/letter";
import { route } from "./route";

const read = { method: "GET", access: "member" } as const;
const create = { method: "POST", access: "member", status: 201 } as const;
const remove = { method: "DELETE", access: "member", params: byId } as const;

export const memberRoutes = {
  register: route({
    ...create,
    path: "/events/:id/registration",
    summary: "Register, or join the waitlist; repeating it gives the same registration",
    params: byId,
    body: registrationInput,
    output: registration,
  }),
  cancelRegistration: route({
    ...remove,
    path: "/events/:id/registration",
    summary: "Cancel my registration",
  }),
  registrations: route({
    ...read,
    path: "/me/registrations",
    summary: "My active registrations with their events, soonest first, unpaged",
    output: page(ownRegistration),
  }),
  notices: route({
    ...read,
    path: "/me/notices",
    summary: "My notices, newest first",
    query: pageQuery,
    output: page(notice),
  }),
  readNotices: route({
    method: "POST",
    access: "member",
    path: "/me/notices/read",
    summary: "Mark notices as read",
    body: z.object({ ids: z.array(id).max(LIMITS.page) }),
  }),
  letters: route({
    ...read,
    path: "/me/letters",
    summary: "My letters, newest first",
    query: pageQuery,
    output: page(letter),
  }),
  letter: route({
    ...read,
    path: "/me/letters/:id",
    summary: "One of my letters",
    params: byId,
    output: letter,
  }),
  submitLetter: route({
    ...create,
    path: "/me/letters",
    summary: "Submit a letter",
    body: letterInput,
    output: letter,
  }),
  estimates: route({
    ...read,
    path: "/me/estimates",
    summary: "My saved estimates, newest first",
    query: pageQuery,
    output: page(savedEstimate),
  }),
  saveEstimate: route({
    ...create,
    path: "/me/estimates",
    summary: "Save an estimate at the published rate",
    body: estimateInput,
    output: savedEstimate,
  }),
  deleteEstimate: route({ ...remove, path: "/me/estimates/:id", summary: "Delete one of my estimates" }),
};
