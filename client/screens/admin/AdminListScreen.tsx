import type { ReactElement } from "react";
import { Screen } from "@/components/Screen";

export function AdminListScreen(): ReactElement {
  return <Screen title="Admin console">{null}</Screen>;
}
