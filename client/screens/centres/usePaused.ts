import { useEffect, useState } from "react";

export const PAUSE_IN_TYPING = 300;

/** While the member types, the value as it was at their last pause. Otherwise the value itself. */
export function usePaused<T>(value: T, typing: boolean): T {
  const [paused, setPaused] = useState(value);
  const behind = paused !== value;
  if (behind && !typing) setPaused(value);
  useEffect(() => {
    if (!behind) return;
    const timer = setTimeout(() => setPaused(value), PAUSE_IN_TYPING);
    return () => clearTimeout(timer);
  }, [behind, value]);
  return paused;
}
