import type { ReactElement } from "react";
import { formatAge } from "@shared/time/format";
import { MINUTE } from "@shared/time/wallClock";
import { useClock } from "@/hooks/useClock";
import { useOffline } from "@/lib/connectivity";
import { InlineMessage } from "./InlineMessage";

interface Props {
  /** When the data on screen was fetched. */
  updatedAt?: number;
}

function Banner({ updatedAt }: Props): ReactElement {
  const text = useClock(MINUTE, (now) =>
    updatedAt ? `Offline · updated ${formatAge(updatedAt, now)}` : "Offline",
  );
  return <InlineMessage tone="gold" icon="cloud-offline-outline" text={text} />;
}

export function OfflineBanner(props: Props): ReactElement | null {
  return useOffline() ? <Banner {...props} /> : null;
}
