import type { ReactElement } from "react";
import { Screen } from "@/components/Screen";

export function CentreScreen(): ReactElement {
  return <Screen title="Centre">{null}</Screen>;
}
