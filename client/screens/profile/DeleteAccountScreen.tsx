import type { ReactElement } from "react";
import { Screen } from "@/components/Screen";

export function DeleteAccountScreen(): ReactElement {
  return <Screen title="Delete account">{null}</Screen>;
}
