import type { ReactElement } from "react";
import { Screen } from "@/components/Screen";

export function PrayersScreen(): ReactElement {
  return <Screen title="Prayers">{null}</Screen>;
}
