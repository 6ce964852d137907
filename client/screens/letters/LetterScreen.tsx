import type { ReactElement } from "react";
import { Screen } from "@/components/Screen";

export function LetterScreen(): ReactElement {
  return <Screen title="Letter">{null}</Screen>;
}
