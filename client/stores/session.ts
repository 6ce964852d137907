import { create } from "zustand";
import type { Session, User } from "@shared/schemas/account";
import { deviceStorage } from "@/lib/deviceStorage";
import { deviceStore } from "@/lib/deviceStore";
import { readToken, writeToken } from "@/platform/tokenStorage";
import { setHomeState, useSettings, visitState } from "./settings";

interface SessionState {
  session: Session | null;
  /** The server ended the session, and the member has not signed in since. */
  expired: boolean;
}

// The token goes to secure storage; only the profile is kept with the other device data.
const useStoredUser = deviceStore<{ user: User | null }>("account", { user: null });

export const useSession = create<SessionState>(() => ({ session: null, expired: false }));

export function useUser(): User | null {
  return useSession(({ session }) => session?.user ?? null);
}

/** A token without a profile is one that the iOS keychain kept from an earlier install. */
export async function loadSession(): Promise<void> {
  const token = await readToken().catch(() => null);
  const { user } = useStoredUser.getState();
  useSession.setState({ session: token && user ? { token, user } : null });
}

/** The account brings its home state. The prayer times stay with the state that this device was showing. */
export async function beginSession(session: Session): Promise<void> {
  await writeToken(session.token);
  const { homeState, visitingState } = useSettings.getState();
  setHomeState(session.user.homeState);
  visitState(visitingState ?? homeState);
  useStoredUser.setState({ user: session.user });
  useSession.setState({ session, expired: false });
}

export function updateUser(user: User): void {
  const { session } = useSession.getState();
  if (session?.user.id !== user.id) return;
  useStoredUser.setState({ user });
  useSession.setState({ session: { ...session, user } });
}

export async function endSession({ expired = false } = {}): Promise<void> {
  useSession.setState({ session: null, expired });
  useStoredUser.setState({ user: null });
  await writeToken(null);
}

// On the web the token shares this storage, so a sign-in or sign-out in another tab holds here too.
deviceStorage.onChange("session-token", () => void loadSession());
useStoredUser.subscribe(({ user }, before) => {
  if (user && user.id !== before.user?.id) void loadSession();
});
