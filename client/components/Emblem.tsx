import type { ReactElement } from "react";
import { Image } from "react-native";

export function Emblem({ size }: { size: number }): ReactElement {
  return (
    <Image source={require("../../assets/emblem.png")} aria-hidden style={{ width: size, height: size }} />
  );
}
