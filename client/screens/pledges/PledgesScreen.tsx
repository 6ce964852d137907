import type { ReactElement } from "react";
import { Screen } from "@/components/Screen";

export function PledgesScreen(): ReactElement {
  return <Screen title="Pledges">{null}</Screen>;
}
