import type { ReactElement } from "react";
import { Button } from "@/components/Button";
import { InlineMessage } from "@/components/InlineMessage";
import { useHomeState, useStateInUse, visitState } from "@/stores/settings";

/** Marks times that are not the home state's, with the way back. */
export function Travelling(): ReactElement | null {
  const home = useHomeState();
  const shown = useStateInUse();
  if (shown === home) return null;
  return (
    <InlineMessage tone="gold" icon="airplane-outline" text={`Travelling: ${shown} times`}>
      <Button label={`Back to ${home}`} variant="secondary" small onPress={() => visitState(null)} />
    </InlineMessage>
  );
}
