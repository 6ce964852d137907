import type { ReactElement } from "react";
import { Screen } from "@/components/Screen";

export function NewsScreen(): ReactElement {
  return <Screen title="News">{null}</Screen>;
}
