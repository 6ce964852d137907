import type { ReactElement } from "react";
import { Screen } from "@/components/Screen";

export function PodcastsScreen(): ReactElement {
  return <Screen title="Podcasts">{null}</Screen>;
}
