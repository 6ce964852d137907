import { useEffect } from "react";
import { hasEnded } from "@shared/events";
import type { CommunityEvent } from "@shared/schemas/event";
import { MINUTE } from "@shared/time/wallClock";
import { useClock } from "@/hooks/useClock";

/** Drops events as they end, since a stored copy outlives them, and asks for those that take their place. */
export function useUnended<T extends CommunityEvent | { id: string }>(
  items: T[],
  refetch?: (options: { cancelRefetch: boolean }) => unknown,
): T[] {
  const ended = useClock(MINUTE, (now) =>
    items.flatMap((item) => ("endsAt" in item && hasEnded(item, now) ? item.id : [])).join(),
  );
  useEffect(() => {
    if (ended) refetch?.({ cancelRefetch: false });
  }, [ended, refetch]);
  return items.filter((item) => !ended.includes(item.id));
}
