import type { ReactElement } from "react";
import { Screen } from "@/components/Screen";

export function DirectoryScreen(): ReactElement {
  return <Screen title="Leadership directory">{null}</Screen>;
}
