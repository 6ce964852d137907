import type { ReactElement } from "react";
import { Screen } from "@/components/Screen";

export function MagazinesScreen(): ReactElement {
  return <Screen title="Magazines">{null}</Screen>;
}
