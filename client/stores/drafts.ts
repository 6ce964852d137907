import type { z } from "zod/v3";
import type { letterInput } from "@shared/schemas/letter";
import { storeKey } from "@/lib/deviceFormat";
import { useUnsavedKeys } from "@/lib/deviceStorage";
import { deviceStore } from "@/lib/deviceStore";

export interface Draft {
  id: string;
  userId: string;
  updatedAt: number;
  /** Sent with each try, so that the server makes one letter of them all. */
  requestId: string;
  /** As typed, and so perhaps not yet fit to submit. */
  letter: z.input<typeof letterInput>;
}

const NAME = "drafts";

/** Every account's, the most recently edited first. They outlast a sign-out. */
const useStore = deviceStore<{ drafts: Draft[] }>(NAME, { drafts: [] });

function keepOnly(keep: (draft: Draft) => boolean, ...first: Draft[]): void {
  useStore.setState(({ drafts }) => ({ drafts: [...first, ...drafts.filter(keep)] }));
}

export function useDrafts(userId: string | undefined): Draft[] {
  return useStore().drafts.filter((draft) => draft.userId === userId);
}

export function findDraft(userId: string, id: string): Draft | undefined {
  return useStore.getState().drafts.find((draft) => draft.userId === userId && draft.id === id);
}

export function saveDraft(userId: string, id: string, letter: Draft["letter"], newRequestId?: string): void {
  const earlier = findDraft(userId, id);
  const requestId = newRequestId ?? earlier?.requestId ?? id;
  keepOnly((draft) => draft !== earlier, { id, userId, requestId, letter, updatedAt: Date.now() });
}

export function deleteDraft(userId: string, id: string): void {
  const deleted = findDraft(userId, id);
  keepOnly((draft) => draft !== deleted);
}

export function deleteDraftsOf(userId: string): void {
  keepOnly((draft) => draft.userId !== userId);
}

/** The device refused the last write, so the drafts will not outlast the app. */
export function useDraftsUnsaved(): boolean {
  return useUnsavedKeys((unsaved) => unsaved[storeKey(NAME)] ?? false);
}
