import type { ReactElement } from "react";
import { Screen } from "@/components/Screen";

export function EventScreen(): ReactElement {
  return <Screen title="Event">{null}</Screen>;
}
