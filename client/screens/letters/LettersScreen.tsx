import type { ReactElement } from "react";
import { Screen } from "@/components/Screen";

export function LettersScreen(): ReactElement {
  return <Screen title="Letters">{null}</Screen>;
}
