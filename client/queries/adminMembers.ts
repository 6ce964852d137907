import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { adminRoutes, type ReceivedLetter, type Registrant } from "@shared/routes/admin";
import { collectionRoutes } from "@shared/routes/collections";
import type { User } from "@shared/schemas/account";
import type { CommunityEvent } from "@shared/schemas/event";
import type { Letter } from "@shared/schemas/letter";
import { updateUser, useUser } from "@/stores/session";
import { exportCsv } from "./adminFiles";
import { written } from "./adminRefresh";
import { api } from "./api";
import { privateKey } from "./keys";
import { type PagedQuery, usePagedQuery } from "./paged";

export function useRegistrations(
  id: string,
): UseQueryResult<{ event: CommunityEvent; registrants: Registrant[] }> {
  return useQuery({
    queryKey: privateKey(useUser()?.id, "admin", "registrations", id),
    async queryFn() {
      const [event, { items }] = await Promise.all([
        api(collectionRoutes.events.get, { params: { id } }),
        api(adminRoutes.registrations, { params: { id } }),
      ]);
      return { event, registrants: items };
    },
    staleTime: 0,
  });
}

export function exportRegistrations({ id, title }: CommunityEvent): Promise<void> {
  // Cut short, since a file's name may not pass 255 bytes.
  const name = `Registrations ${[...title].slice(0, 50).join("")}`;
  return exportCsv(name, adminRoutes.registrationsCsv, { params: { id } });
}

export function useInbox(status: Letter["status"] | undefined): PagedQuery<ReceivedLetter> {
  return usePagedQuery(
    privateKey(useUser()?.id, "admin", "letters", status),
    (cursor) => api(adminRoutes.letters, { query: { status, cursor } }),
    { staleTime: 0 },
  );
}

export function setLetterStatus(letter: Letter, status: Letter["status"]): Promise<Letter> {
  return written(
    api(adminRoutes.setLetterStatus, { params: { id: letter.id }, body: { status, from: letter.status } }),
  );
}

export function usePeople(q: string): PagedQuery<User> {
  return usePagedQuery(
    privateKey(useUser()?.id, "admin", "people", q),
    (cursor) => api(adminRoutes.people, { query: { q, cursor } }),
    { staleTime: 0 },
  );
}

export async function setRole(id: string, role: User["role"]): Promise<void> {
  updateUser(await written(api(adminRoutes.setRole, { params: { id }, body: { role } })));
}

export async function issueResetCode(id: string): Promise<string> {
  return (await api(adminRoutes.issueResetCode, { params: { id } })).code;
}
