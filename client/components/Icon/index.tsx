import Ionicons from "@expo/vector-icons/Ionicons";
import type { ReactElement } from "react";
import { useColours } from "@/theme";
import type { IconProps } from "./types";

export type { IconName } from "./types";

export function Icon({ name, size = 20, colour = "green" }: IconProps): ReactElement {
  return <Ionicons name={name} size={size} color={useColours()[colour]} aria-hidden />;
}
