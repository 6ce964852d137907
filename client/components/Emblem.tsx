import { Image } from "expo-image";
import type { ReactElement } from "react";

export function Emblem({ size }: { size: number }): ReactElement {
  return (
    <Image
      source={require("../../assets/emblem.png")}
      accessibilityLabel=""
      accessible={false}
      style={{ width: size, height: size }}
    />
  );
}
