import type { ReactElement } from "react";
import { Screen } from "@/components/Screen";

export function MagazineScreen(): ReactElement {
  return <Screen title="Magazine">{null}</Screen>;
}
