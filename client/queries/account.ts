import { useQuery } from "@tanstack/react-query";
import type { z } from "zod/v3";
import { accountRoutes } from "@shared/routes/account";
import type {
  newSession,
  resetInput,
  setUpInput,
  signInInput,
  signUpInput,
  User,
} from "@shared/schemas/account";
import type { State } from "@shared/states";
import { deviceStore } from "@/lib/deviceStore";
import { beginSession, endSession, updateUser, useSession, useUser } from "@/stores/session";
import { setHomeState, useSettings } from "@/stores/settings";
import { api } from "./api";
import { privateKey } from "./keys";

// Outlasts a sign-out, so that a stranger's wrong tries on the same network cannot lock this device out.
const useDevice = deviceStore<{ proof?: string }>("device", {});

function enter({ deviceProof, ...session }: z.output<typeof newSession>): Promise<void> {
  useDevice.setState({ proof: deviceProof });
  return beginSession(session);
}

export async function signIn(body: z.input<typeof signInInput>): Promise<void> {
  await enter(
    await api(accountRoutes.signIn, { body: { ...body, deviceProof: useDevice.getState().proof } }),
  );
}

export async function signUp(body: z.input<typeof signUpInput>): Promise<void> {
  await enter(await api(accountRoutes.signUp, { body }));
}

export async function setUpFirstAdmin(body: z.input<typeof setUpInput>): Promise<void> {
  await enter(await api(accountRoutes.setUp, { body }));
}

export async function resetPassword(body: z.input<typeof resetInput>): Promise<void> {
  await enter(await api(accountRoutes.reset, { body }));
}

function homeStates(): { onDevice: State | null; lastSynced: State | undefined } {
  return {
    onDevice: useSettings.getState().homeState,
    lastSynced: useSession.getState().session?.user.homeState,
  };
}

/** A home state chosen here is sent, even one chosen offline; otherwise one chosen elsewhere is taken up. */
async function syncAccount(): Promise<User> {
  const { session } = useSession.getState();
  const { onDevice, lastSynced } = homeStates();
  const account =
    onDevice && onDevice !== lastSynced
      ? await api(accountRoutes.updateMe, { body: { homeState: onDevice } })
      : await api(accountRoutes.me);
  // The token and the profile are stored apart, and a full device may have taken only one of them.
  if (session === useSession.getState().session && session?.user.id !== account.id) {
    await endSession({ expired: true });
    return account;
  }
  const since = homeStates();
  const untouched = since.onDevice === onDevice && since.lastSynced === lastSynced;
  if (untouched && account.homeState !== onDevice) setHomeState(account.homeState);
  updateUser(account);
  return account;
}

/** Keeps the name, role and home state in step with the server. */
export function useFreshAccount(): void {
  const user = useUser();
  const homeState = useSettings((settings) => settings.homeState);
  useQuery({
    queryKey: privateKey(user?.id, "account", homeState),
    enabled: user !== null,
    staleTime: 0,
    queryFn: syncAccount,
  });
}
