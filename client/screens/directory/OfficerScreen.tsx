import type { ReactElement } from "react";
import { Screen } from "@/components/Screen";

export function OfficerScreen(): ReactElement {
  return <Screen title="Office">{null}</Screen>;
}
