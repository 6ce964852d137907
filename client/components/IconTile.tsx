import type { ReactElement } from "react";
import { View } from "react-native";
import { RADIUS, useColours } from "@/theme";
import { Icon, type IconName } from "./Icon";
import { type Tone, TONES } from "./tones";

interface Props {
  name: IconName;
  tone?: Tone;
  size?: number;
  round?: boolean;
}

export function IconTile({ name, tone = "green", size = 40, round }: Props): ReactElement {
  const backgroundColor = useColours()[TONES[tone].tint];
  const borderRadius = round ? size / 2 : RADIUS.tile;
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius,
        backgroundColor,
        alignItems: "center",
        justifyContent: "center",
      }}
    >
      <Icon name={name} size={Math.round(size / 2)} colour={TONES[tone].ink} />
    </View>
  );
}
