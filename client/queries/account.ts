import { useQuery } from "@tanstack/react-query";
import type { z } from "zod/v3";
import { accountRoutes } from "@shared/routes/account";
import type { resetInput, setUpInput, signInInput, signUpInput } from "@shared/schemas/account";
import { beginSession, updateUser, useUser } from "@/stores/session";
import { api } from "./api";
import { privateKey } from "./keys";

export async function signIn(body: z.input<typeof signInInput>): Promise<void> {
  await beginSession(await api(accountRoutes.signIn, { body }));
}

export async function signUp(body: z.input<typeof signUpInput>): Promise<void> {
  await beginSession(await api(accountRoutes.signUp, { body }));
}

export async function setUpFirstAdmin(body: z.input<typeof setUpInput>): Promise<void> {
  await beginSession(await api(accountRoutes.setUp, { body }));
}

export async function resetPassword(body: z.input<typeof resetInput>): Promise<void> {
  await beginSession(await api(accountRoutes.reset, { body }));
}

/** Picks up a name or role that was changed elsewhere. */
export function useFreshAccount(): void {
  const user = useUser();
  useQuery({
    queryKey: privateKey(user?.id, "account"),
    enabled: user !== null,
    queryFn: async () => {
      const account = await api(accountRoutes.me);
      updateUser(account);
      return account;
    },
  });
}
