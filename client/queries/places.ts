import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { memberRoutes } from "@shared/routes/member";
import type { CommunityEvent, OwnRegistration } from "@shared/schemas/event";
import { useSession } from "@/stores/session";
import { api } from "./api";
import { queryClient } from "./client";
import { memberKey } from "./keys";
import { refreshPlaces } from "./registrations";

/** Shows the server's answer at once, and keeps it even if the connection drops before the refresh. */
async function changePlace(eventId: string, change: () => Promise<OwnRegistration[]>): Promise<void> {
  const key = memberKey(useSession.getState().session?.user.id, "registrations");
  try {
    const held = await change();
    queryClient.setQueryData<OwnRegistration[]>(
      key,
      (all) => all && [...all.filter((other) => other.eventId !== eventId), ...held],
    );
  } finally {
    // After a failure too: the server may have acted, and only its answer been lost.
    void refreshPlaces();
  }
}

export function register(event: CommunityEvent, body: { contact: string | null }): Promise<void> {
  return changePlace(event.id, async () => [
    { ...(await api(memberRoutes.register, { params: { id: event.id }, body })), event },
  ]);
}

export function useCancelRegistration(id: string): UseMutationResult<void, Error, void> {
  return useMutation({
    mutationFn: () =>
      changePlace(id, async () => {
        await api(memberRoutes.cancelRegistration, { params: { id } });
        return [];
      }),
  });
}
