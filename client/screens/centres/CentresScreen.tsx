import type { ReactElement } from "react";
import { Screen } from "@/components/Screen";

export function CentresScreen(): ReactElement {
  return <Screen title="Centres">{null}</Screen>;
}
