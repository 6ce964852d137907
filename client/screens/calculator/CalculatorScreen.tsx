import type { ReactElement } from "react";
import { Screen } from "@/components/Screen";

export function CalculatorScreen(): ReactElement {
  return <Screen title="Contribution calculator">{null}</Screen>;
}
