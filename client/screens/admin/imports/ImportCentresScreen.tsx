import type { ReactElement } from "react";
import { Screen } from "@/components/Screen";

export function ImportCentresScreen(): ReactElement {
  return <Screen title="Import centres">{null}</Screen>;
}
