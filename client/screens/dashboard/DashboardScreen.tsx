import type { ReactElement } from "react";
import { Screen } from "@/components/Screen";

export function DashboardScreen(): ReactElement {
  return <Screen title="Home">{null}</Screen>;
}
