import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useAnnouncement } from "@/platform/announcement";
import { RADIUS, useColours } from "@/theme";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { type Tone, TONES } from "./tones";

const ICONS: Record<Tone, IconName> = {
  danger: "alert-circle-outline",
  gold: "information-circle-outline",
  green: "checkmark-circle-outline",
};

interface Props {
  /** With no text, nothing is drawn. */
  text: string | null | undefined;
  tone?: Tone;
  icon?: IconName;
  /** Buttons, which move below the text when space is short. */
  children?: ReactNode;
}

export function InlineMessage({
  text,
  tone = "danger",
  icon = ICONS[tone],
  children,
}: Props): ReactElement | null {
  const colours = useColours();
  useAnnouncement(tone === "gold" ? null : text);
  if (!text) return null;
  const { tint, ink } = TONES[tone];
  return (
    <View style={[styles.box, { backgroundColor: colours[tint], borderColor: `${colours[ink]}55` }]}>
      <View role={tone === "danger" ? "alert" : "status"} aria-live="polite" style={styles.line}>
        <Icon name={icon} size={18} colour={ink} />
        <AppText variant="detail" colour={ink} style={styles.text}>
          {text}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    gap: 8,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: RADIUS.chip,
    borderWidth: 1,
  },
  line: { flexDirection: "row", alignItems: "center", gap: 8, flexGrow: 1, flexShrink: 1, flexBasis: 190 },
  text: { flex: 1 },
});
