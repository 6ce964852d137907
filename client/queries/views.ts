import { useEffect } from "react";
import { contentRoutes } from "@shared/routes/content";
import { DAY } from "@shared/time/wallClock";
import { deviceStore } from "@/lib/deviceStore";
import { api } from "./api";
import type { ItemKind } from "./items";

const useCounted = deviceStore<{ at: Record<string, number> }>("views", { at: {} });

async function countView(kind: ItemKind, id: string): Promise<void> {
  const countedToday = (): [string, number][] =>
    Object.entries(useCounted.getState().at).filter(([, at]) => Math.abs(Date.now() - at) < DAY);
  if (countedToday().some(([counted]) => counted === id)) return;
  await api(kind === "event" ? contentRoutes.viewEvent : contentRoutes.viewArticle, { params: { id } });
  useCounted.setState({ at: Object.fromEntries([...countedToday(), [id, Date.now()]]) });
}

/** Counts a view at most once a day. One that cannot be sent is dropped: the reader need not hear of it. */
export function useViewCount(kind: ItemKind, id: string): void {
  useEffect(() => {
    countView(kind, id).catch(() => undefined);
  }, [kind, id]);
}
