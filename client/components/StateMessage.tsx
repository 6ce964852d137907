import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "./AppText";
import { Button } from "./Button";
import { Card } from "./Card";
import type { IconName } from "./Icon";
import { IconTile } from "./IconTile";
import type { Tone } from "./tones";

export interface StateMessageProps {
  icon: IconName;
  message: string;
  /** A second line, on what to do next. */
  hint?: string;
  action?: { label: string; onPress(): void; busy?: boolean };
  tone?: Tone;
  /** A low card, for one part of a screen. */
  compact?: boolean;
}

/** What stands in for content that is empty, missing or failed. */
export function StateMessage({
  icon,
  message,
  hint,
  action,
  tone,
  compact,
}: StateMessageProps): ReactElement {
  const Frame = compact ? Card : View;
  return (
    <Frame style={compact ? styles.compact : styles.full}>
      <IconTile name={icon} tone={tone} size={compact ? 44 : 80} round />
      <View
        role={tone === "danger" ? "alert" : undefined}
        style={compact ? styles.compactText : styles.fullText}
      >
        <AppText variant="strong" centred={!compact}>
          {message}
        </AppText>
        {hint ? (
          <AppText variant="detail" colour="textMuted" centred={!compact}>
            {hint}
          </AppText>
        ) : null}
      </View>
      {action && <Button {...action} small={compact} variant={compact ? "secondary" : "primary"} />}
    </Frame>
  );
}

const styles = StyleSheet.create({
  full: { alignItems: "center", gap: 14, paddingHorizontal: 24, paddingVertical: 40 },
  fullText: { maxWidth: "100%", gap: 2 },
  compact: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: 12 },
  compactText: { flexGrow: 1, flexShrink: 1, flexBasis: 150 },
});
