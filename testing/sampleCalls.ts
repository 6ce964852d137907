import { randomUUID } from "node:crypto";
import sharp from "sharp";
import { type ApiClient, type RequestParts, routePath } from "@shared/apiClient";
import { adminRoutes } from "@shared/routes/admin";
import { mediaRoutes } from "@shared/routes/media";
import { memberRoutes } from "@shared/routes/member";
import type { Route } from "@shared/routes/route";
import { addDays, dateAt } from "@shared/time/wallClock";
import type { Backend } from "./backend";
import * as make from "./factories";
import { MEMBER_PASSWORD } from "./settings";

// A call that succeeds for every route, for the tests that walk the route table and for the benchmark.
// A new route that needs a parameter or a body needs a line in `recipes`.

export interface SampleCall extends RequestParts {
  token?: string;
}
type Member = Awaited<ReturnType<Backend["newMember"]>>;
type Recipe = () => SampleCall | Promise<SampleCall>;

export const routeName = (route: Route) => `${route.method} ${route.path}`;

export function fileForm(bytes: Uint8Array | string, name: string) {
  const form = new FormData();
  form.append("file", new Blob([bytes as string]), name);
  return form;
}

async function pictureForm() {
  const plain = { width: 64, height: 48, channels: 3, background: "teal" } as const;
  return fileForm(await sharp({ create: plain }).png().toBuffer(), "picture.png");
}

export const upload = async (admin: ApiClient) => admin(mediaRoutes.upload, { form: await pictureForm() });

/** Makes a call as it is given, right or wrong. A string is sent as the body's own text. */
export function send(url: string, route: Route, { token, form, body, ...parts }: SampleCall, headers = {}) {
  return fetch(url + routePath(route, parts), {
    method: route.method,
    headers: { ...(token && { authorization: `Bearer ${token}` }), ...headers },
    body: form ?? (typeof body === "string" ? body : JSON.stringify(body)),
  });
}

export const LETTER = { recipientType: "head", subject: "Test letter", body: "Words for testing." } as const;
export const ESTIMATE = { income: 1000, period: "weekly", ageGroup: "youth" } as const;
const TIMETABLE = "Date,Fajr,Sunrise,Dhuhr,Asr,Maghrib,Isha\n2027-01-08,04:12,05:50,13:02,16:47,20:10,21:42";
const CENTRES = `Name,Kind,State,Suburb,Address,Latitude,Longitude
Test Mosque,mosque,NSW,Parramatta,1 Example Street,-33.815,151.003`;

const byId = ({ id }: { id: string }) => ({ params: { id } });

function collectionRecipes({ publish }: Backend): Record<string, Recipe> {
  const collections = {
    events: [publish.event, make.eventInput],
    news: [publish.news, make.newsInput],
    centres: [publish.centre, make.centreInput],
    podcasts: [publish.podcast, make.podcastInput],
    magazines: [publish.magazine, make.magazineInput],
    officers: [publish.officer, make.officerInput],
  } as const;
  return Object.fromEntries(
    Object.entries(collections).flatMap(([name, [create, input]]): [string, Recipe][] => [
      [`/${name}/:id`, async () => byId(await create())],
      [`/admin/${name}/:id`, async () => byId(await create())],
      [`POST /admin/${name}`, () => ({ body: input() })],
      [`PUT /admin/${name}/:id`, async () => ({ ...byId(await create()), body: input() })],
    ]),
  );
}

/** By method and path or, for any method, by the start of a path. */
function recipes(backend: Backend, member: Member): Record<string, Recipe> {
  const { admin, publish, newMember } = backend;
  const today = dateAt(Date.now(), 0);
  const password = MEMBER_PASSWORD;
  const account = () => ({
    email: `${randomUUID()}@example.org`,
    password,
    displayName: "New",
    homeState: "WA",
  });
  const asNewMember = (body?: object) => async () => ({ token: (await newMember()).token, body });
  const letter = async () => byId(await member.api(memberRoutes.submitLetter, { body: LETTER }));
  const rate = { params: { ageGroup: "youth" }, body: { percent: 1 } } as const;
  const pledge = { params: { id: "youth" }, body: { originalText: "A", englishText: "B" } } as const;
  async function registered() {
    const event = byId(await publish.event());
    await member.api(memberRoutes.register, event);
    return event;
  }

  return {
    "GET /prayer-days": () => ({ query: { state: "NSW", from: today, to: addDays(today, 30) } }),
    "POST /auth/sign-up": () => ({ body: account() }),
    "POST /auth/sign-in": async () => ({ body: { email: (await newMember()).user.email, password } }),
    "POST /auth/set-up": () => ({ body: { ...account(), code: "spent" } }),
    "POST /auth/reset": async () => {
      const { user } = await newMember();
      const { code } = await admin(adminRoutes.issueResetCode, byId(user));
      return { body: { email: user.email, code, password } };
    },
    "POST /auth/sign-out": asNewMember(),
    "PATCH /me": () => ({ body: { displayName: "Renamed" } }),
    "PUT /me/password": asNewMember({ currentPassword: password, newPassword: password }),
    "DELETE /me": asNewMember({ password }),
    "POST /events/:id/registration": async () => ({ ...byId(await publish.event()), body: {} }),
    "DELETE /events/:id/registration": registered,
    "POST /me/notices/read": () => ({ body: { ids: [randomUUID()] } }),
    "POST /me/letters": () => ({ body: LETTER }),
    "/me/letters/:id": letter,
    "POST /me/estimates": async () => (await admin(adminRoutes.putRate, rate)) && { body: ESTIMATE },
    "/me/estimates/:id": async () => {
      await admin(adminRoutes.putRate, rate);
      return byId(await member.api(memberRoutes.saveEstimate, { body: ESTIMATE }));
    },
    "PUT /admin/prayer-days": () => ({ body: { items: make.prayerDays("ACT", 3) } }),
    "GET /admin/prayer-days": () => ({ query: { state: "NSW" } }),
    "/admin/prayer-days/:state/:date": async () => {
      const day = make.prayerDay("NT", "2001-01-01");
      await publish.prayerDays([day]);
      return { params: day, body: day };
    },
    "/admin/pledges/:id": async () => (await admin(adminRoutes.putPledge, pledge)) && pledge,
    "/admin/contribution-rates/:ageGroup": async () => (await admin(adminRoutes.putRate, rate)) && rate,
    "PUT /admin/organisation": () => ({ body: { name: "Test organisation" } }),
    "/admin/events/:id/registrations": registered,
    "/admin/letters/:id": async () => ({ ...(await letter()), body: { status: "received" } }),
    "/admin/people/:id": async () => ({ ...byId((await newMember()).user), body: { role: "member" } }),
    "POST /admin/officers/:id/move": async () => ({
      ...byId(await publish.officer()),
      body: { direction: "up" },
    }),
    "POST /admin/media": async () => ({ form: await pictureForm() }),
    "POST /admin/imports/prayer-days": () => ({
      query: { state: "NSW" },
      form: fileForm(TIMETABLE, "times.csv"),
    }),
    "POST /admin/imports/prayer-days/draft": () => ({
      body: { states: ["NSW"], year: 2027, method: "Karachi" },
    }),
    "POST /admin/imports/centres": () => ({ form: fileForm(CENTRES, "centres.csv") }),
    "PUT /admin/centres": () => ({ body: { items: [make.centreInput({ name: "Imported Mosque" })] } }),
    ...collectionRecipes(backend),
  };
}

/** Returns a function that makes whatever a route needs, and gives the call, with a token of the route's level. */
export async function sampleCalls(backend: Backend) {
  const member = await backend.newMember();
  const known = recipes(backend, member);
  const tokens = { anyone: undefined, member: member.token, admin: backend.adminSession.token };
  return async (route: Route): Promise<SampleCall> => {
    const prefix = Object.keys(known).find((start) => route.path.startsWith(start)) ?? "";
    const call = await (known[routeName(route)] ?? known[prefix])?.();
    return { token: tokens[route.access], ...call, body: route.body && (call?.body ?? {}) };
  };
}
