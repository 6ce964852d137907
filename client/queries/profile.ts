import type { z } from "zod/v3";
import { accountRoutes } from "@shared/routes/account";
import type { passwordChangeInput, passwordConfirmation } from "@shared/schemas/account";
import { deleteDraftsOf } from "@/stores/drafts";
import { endSession, updateUser } from "@/stores/session";
import { api } from "./api";

export async function rename(body: { displayName: string }): Promise<void> {
  updateUser(await api(accountRoutes.updateMe, { body }));
}

export function changePassword(body: z.input<typeof passwordChangeInput>): Promise<void> {
  return api(accountRoutes.changePassword, { body });
}

/** Does not wait for the server: a member on a shared phone must be able to leave without reception. */
export function signOut(): Promise<void> {
  api(accountRoutes.signOut).catch(() => undefined);
  return endSession();
}

export async function deleteAccount(
  userId: string,
  body: z.input<typeof passwordConfirmation>,
): Promise<void> {
  await api(accountRoutes.deleteMe, { body });
  deleteDraftsOf(userId);
  await endSession();
}
