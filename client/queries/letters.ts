import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import type { z } from "zod/v3";
import { memberRoutes } from "@shared/routes/member";
import type { Letter, letterInput } from "@shared/schemas/letter";
import { useSession, useUser } from "@/stores/session";
import { api } from "./api";
import { queryClient } from "./client";
import { memberKey, privateKey } from "./keys";
import { type PagedQuery, usePagedQuery } from "./paged";

export function useLetters(): PagedQuery<Letter> {
  const user = useUser();
  return usePagedQuery(
    memberKey(user?.id, "letters"),
    (cursor) => api(memberRoutes.letters, { query: { cursor } }),
    {
      enabled: user !== null,
      staleTime: 0,
    },
  );
}

export function useLetter(id: string): UseQueryResult<Letter> {
  const user = useUser();
  return useQuery({
    queryKey: privateKey(user?.id, "letter", id),
    queryFn: () => api(memberRoutes.letter, { params: { id } }),
    enabled: user !== null,
    staleTime: 0,
  });
}

/** Lets the letter's own screen draw at once, offline too. */
export function rememberLetter(letter: Letter): void {
  if (letter.userId === useSession.getState().session?.user.id)
    queryClient.setQueryData(privateKey(letter.userId, "letter", letter.id), letter);
}

export async function submitLetter(body: z.input<typeof letterInput>): Promise<Letter> {
  const letter = await api(memberRoutes.submitLetter, { body });
  rememberLetter(letter);
  void queryClient.invalidateQueries({ queryKey: memberKey(letter.userId, "letters") });
  return letter;
}
