import type { ReactElement } from "react";
import { Screen } from "@/components/Screen";

export function EpisodeScreen(): ReactElement {
  return <Screen title="Episode">{null}</Screen>;
}
