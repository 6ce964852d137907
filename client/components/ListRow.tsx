import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { IconTile } from "./IconTile";
import type { Tone } from "./tones";
import { Touchable } from "./Touchable";

export interface RowContent {
  title: string;
  detail?: string;
  icon?: IconName;
  tone?: Tone;
  /** In place of the icon tile. */
  leading?: ReactNode;
  /** Below the detail line. */
  children?: ReactNode;
}

interface Props extends RowContent {
  onPress?(): void;
  /** Inside the pressed area, in place of the chevron. */
  trailing?: ReactNode;
  /** A control of its own, beside the pressed area. */
  action?: ReactNode;
  testID?: string;
}

export function RowBody({ title, detail, icon, tone, leading, children }: RowContent): ReactElement {
  return (
    <>
      {leading ?? (icon && <IconTile name={icon} tone={tone} />)}
      <View style={rowStyles.text}>
        <AppText variant="strong" colour={tone === "danger" ? "danger" : "text"}>
          {title}
        </AppText>
        {detail ? (
          <AppText variant="detail" colour="textMuted">
            {detail}
          </AppText>
        ) : null}
        {children}
      </View>
    </>
  );
}

export function ListRow({ onPress, trailing, action, testID, ...content }: Props): ReactElement {
  const body = (
    <>
      <RowBody {...content} />
      {trailing ?? (onPress && !action && <Icon name="chevron-forward" size={18} colour="textMuted" />)}
    </>
  );
  const style = [rowStyles.row, rowStyles.fill];
  return (
    <View testID={testID} style={rowStyles.line}>
      {onPress ? (
        <Touchable onPress={onPress} style={style}>
          {body}
        </Touchable>
      ) : (
        <View style={style}>{body}</View>
      )}
      {action ? <View style={rowStyles.action}>{action}</View> : null}
    </View>
  );
}

export const rowStyles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center" },
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    minHeight: 56,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  fill: { flex: 1 },
  text: { flex: 1 },
  action: { flexDirection: "row", gap: 6, paddingRight: 14 },
});
