import type { ReactElement } from "react";
import { Screen } from "@/components/Screen";

export function ChangePasswordScreen(): ReactElement {
  return <Screen title="Change password">{null}</Screen>;
}
