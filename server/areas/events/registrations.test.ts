import fc from "fast-check";
import { expect, test } from "vitest";
import { accountRoutes } from "@shared/routes/account";
import { adminRoutes } from "@shared/routes/admin";
import { collectionRoutes } from "@shared/routes/collections";
import { contentRoutes } from "@shared/routes/content";
import { memberRoutes } from "@shared/routes/member";
import { HOUR } from "@shared/time/wallClock";
import { crowdOf } from "@testing/crowd";
import { eventInput, fromNow } from "@testing/factories";
import { serverForTests } from "@testing/serverInProcess";
import { MEMBER_PASSWORD } from "@testing/settings";
import * as tables from "../../db/schema";

const server = serverForTests();

const register = ({ api }, { id }, body = {}) => api(memberRoutes.register, { params: { id }, body });
const cancel = ({ api }, { id }) => api(memberRoutes.cancelRegistration, { params: { id } });
const edit = ({ id }, values) =>
  server.admin(collectionRoutes.events.update, { params: { id }, body: eventInput(values) });
const read = ({ id }) => server.guest(contentRoutes.event, { params: { id } });
const noticesOf = async ({ api }) => (await api(memberRoutes.notices)).items;
const rowsOf = async ({ id }) => (await server.admin(adminRoutes.registrations, { params: { id } })).items;

/** Who is registered and who waits, each in order of arrival. */
async function holders(event) {
  const rows = await rowsOf(event);
  const having = (status) => rows.filter((row) => row.status === status).map((row) => row.userId);
  return { registered: having("registered"), waitlisted: having("waitlisted") };
}

async function eventWith(count, values) {
  const event = await server.publish.event(values);
  const members = await crowdOf(count, server);
  for (const member of members) await register(member, event);
  return { event, members, ids: members.map(({ id }) => id) };
}

/** As many at once as a busy server has connections, and few enough for the default limit on open files. */
async function rush(items, act) {
  const waiting = [...items];
  await Promise.all(
    Array.from({ length: 200 }, async () => {
      while (waiting.length > 0) await act(waiting.shift());
    }),
  );
}

test("a cancellation promotes whoever has waited longest, and tells only them", async () => {
  const { event, members, ids } = await eventWith(3, { title: "Small camp", capacity: 1 });
  expect(await read(event)).toMatchObject({ placesLeft: 0, registeredCount: 1, waitlistCount: 2 });
  await cancel(members[0], event);
  await cancel(members[0], event);

  expect(await holders(event)).toEqual({ registered: [ids[1]], waitlisted: [ids[2]] });
  expect(await Promise.all(members.map(noticesOf))).toMatchObject([
    [],
    [{ kind: "promoted", eventId: event.id, read: false, body: expect.stringContaining("Small camp") }],
    [],
  ]);
  expect((await members[1].api(memberRoutes.registrations)).items).toMatchObject([
    { status: "registered", event: { id: event.id, waitlistCount: 1 } },
  ]);
});

test("whatever the order of registering, cancelling and changing capacity, the server agrees with a plain queue", async () => {
  const members = await crowdOf(5, server);
  const step = fc.oneof(
    { weight: 3, arbitrary: fc.record({ joins: fc.constantFrom(...members) }) },
    { weight: 2, arbitrary: fc.record({ leaves: fc.constantFrom(...members) }) },
    { weight: 1, arbitrary: fc.record({ capacity: fc.constantFrom(0, 1, 2, 3, null) }) },
  );
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 12, maxLength: 24 }), async (steps) => {
      let capacity = 1;
      let registered = [];
      let waitlisted = [];
      const event = await server.publish.event({ capacity });
      for (const { joins, leaves, capacity: changed } of steps) {
        if (joins) {
          await register(joins, event);
          if (![...registered, ...waitlisted].includes(joins.id)) waitlisted.push(joins.id);
        } else if (leaves) {
          await cancel(leaves, event);
          [registered, waitlisted] = [registered, waitlisted].map((ids) =>
            ids.filter((id) => id !== leaves.id),
          );
        } else await edit(event, { capacity: (capacity = changed) });
        while (waitlisted.length > 0 && registered.length < (capacity ?? Infinity))
          registered.push(waitlisted.shift());
        expect(await holders(event)).toEqual({ registered, waitlisted });
      }
      expect(await read(event)).toMatchObject({
        registeredCount: registered.length,
        waitlistCount: waitlisted.length,
      });
    }),
    { numRuns: 15 },
  );
});

test("raising the capacity promotes and tells the oldest; lowering it removes nobody", async () => {
  const { event, members, ids } = await eventWith(4, { capacity: 1 });
  expect(await edit(event, { capacity: 3 })).toMatchObject({ registeredCount: 3, waitlistCount: 1 });
  expect((await Promise.all(members.map(noticesOf))).map((notices) => notices.length)).toEqual([0, 1, 1, 0]);

  expect(await edit(event, { capacity: 1 })).toMatchObject({ registeredCount: 3, placesLeft: 0 });
  await cancel(members[0], event);
  expect(await holders(event)).toEqual({ registered: [ids[1], ids[2]], waitlisted: [ids[3]] });
});

test("registration needs a member, and closes at the start, though a retry still finds its place", async () => {
  const { event, members, ids } = await eventWith(1);
  await expect(register({ api: server.guest }, event)).rejects.toMatchObject({ status: 401 });
  await edit(event, { startsAt: fromNow(-1000) });

  const [late] = await crowdOf(1, server);
  await expect(register(late, event)).rejects.toMatchObject({
    status: 409,
    message: expect.stringContaining("closed"),
  });
  expect(await register(members[0], event)).toMatchObject({ status: "registered" });
  expect(await holders(event)).toEqual({ registered: ids, waitlisted: [] });
});

test("once an event is over, nobody is promoted, and deleting it does not call it cancelled", async () => {
  const { event, members, ids } = await eventWith(2, { capacity: 1 });
  await edit(event, { capacity: 1, startsAt: fromNow(-2 * HOUR), endsAt: fromNow(-HOUR) });
  await cancel(members[0], event);
  expect(await holders(event)).toEqual({ registered: [], waitlisted: [ids[1]] });

  await server.admin(collectionRoutes.events.remove, { params: { id: event.id } });
  expect(await noticesOf(members[1])).toMatchObject([{ title: "Past event removed" }]);
});

test("deleting an event tells the registered and the waiting, and each marks only their own notice read", async () => {
  const { event, members } = await eventWith(3, { title: "Called off", capacity: 1 });
  await cancel(members[2], event);
  await server.admin(collectionRoutes.events.remove, { params: { id: event.id } });

  const told = {
    kind: "event_deleted",
    eventId: null,
    body: expect.stringMatching(/^Called off .* cancelled/),
  };
  const notices = await Promise.all(members.map(noticesOf));
  expect(notices).toMatchObject([[told], [told], []]);
  await expect(register(members[2], event)).rejects.toMatchObject({ status: 404 });

  await members[0].api(memberRoutes.readNotices, { body: { ids: notices.flat().map(({ id }) => id) } });
  expect(await Promise.all(members.map(noticesOf))).toMatchObject([[{ read: true }], [{ read: false }], []]);
});

test("contact details stay with the registration, and go when it is cancelled", async () => {
  const event = await server.publish.event();
  const [member] = await crowdOf(1, server);
  await register(member, event, { contact: " 0491 570 006 " });
  expect(await rowsOf(event)).toMatchObject([{ contact: "0491 570 006" }]);
  await cancel(member, event);
  expect(await rowsOf(event)).toMatchObject([{ status: "cancelled", contact: null }]);
});

test("deleting an account passes on its place and leaves no trace of the member", async () => {
  const { event, members, ids } = await eventWith(3, { capacity: 1 });
  const leaver = await server.newMember();
  await cancel(members[2], event);
  await cancel(members[1], event);
  await register(leaver, event, { contact: "0491 570 156" });
  await register(members[1], event);
  await cancel(members[0], event);
  await server.admin(adminRoutes.putRate, { params: { ageGroup: "youth" }, body: { percent: 1 } });
  await leaver.api(memberRoutes.saveEstimate, { body: { income: 1, period: "weekly", ageGroup: "youth" } });
  await leaver.api(memberRoutes.submitLetter, { body: { recipientType: "head", subject: "A", body: "B" } });

  const traces = async () => {
    const found = [];
    for (const name of ["users", "sessions", "registrations", "notices", "letters", "estimates"]) {
      const text = JSON.stringify(await server.db.select().from(tables[name]));
      if (text.includes(leaver.user.id) || text.includes("0491 570 156")) found.push(name);
    }
    return found;
  };
  await expect(leaver.api(accountRoutes.deleteMe, { body: { password: "wrong" } })).rejects.toMatchObject({
    status: 422,
  });
  expect(await traces()).toHaveLength(6);

  await leaver.api(accountRoutes.deleteMe, { body: { password: MEMBER_PASSWORD } });
  expect(await traces()).toEqual([]);
  expect(await holders(event)).toEqual({ registered: [ids[1]], waitlisted: [] });
  expect(await noticesOf(members[1])).toMatchObject([{ kind: "promoted" }]);
  await expect(leaver.api(accountRoutes.me)).rejects.toMatchObject({ status: 401 });
});

test("20 members at once for one place, one of them retrying, give 1 registered and 19 waitlisted", async () => {
  const event = await server.publish.event({ capacity: 1 });
  const members = await crowdOf(20, server);
  const [retry, first] = await Promise.all([members[0], ...members].map((member) => register(member, event)));
  expect(retry).toEqual(first);
  const { registered, waitlisted } = await holders(event);
  expect([registered.length, waitlisted.length]).toEqual([1, 19]);
});

test("2,000 members rushing 500 places give exactly 500 registered, and cancellations promote in order", async () => {
  const event = await server.publish.event({ capacity: 500 });
  const members = await crowdOf(2000, server);
  const toldRegistered = [];
  await rush(members, async (member) => {
    if ((await register(member, event)).status === "registered") toldRegistered.push(member.id);
  });
  const before = await holders(event);
  expect([before.registered.length, before.waitlisted.length]).toEqual([500, 1500]);
  expect(toldRegistered.sort()).toEqual([...before.registered].sort());

  const leaving = before.registered.slice(0, 300);
  await rush(
    members.filter(({ id }) => leaving.includes(id)),
    (member) => cancel(member, event),
  );
  const promoted = before.waitlisted.slice(0, 300);
  expect(await holders(event)).toEqual({
    registered: [...before.registered.slice(300), ...promoted],
    waitlisted: before.waitlisted.slice(300),
  });
  expect(await read(event)).toMatchObject({ registeredCount: 500, waitlistCount: 1200 });
  const told = (await server.db.select().from(tables.notices)).filter(({ eventId }) => eventId === event.id);
  expect(told.map(({ userId }) => userId).sort()).toEqual(promoted.sort());
}, 300_000);
