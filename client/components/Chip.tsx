import type { ReactElement } from "react";
import { View } from "react-native";
import { RADIUS, themedStyles } from "@/theme";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

export interface Option<T> {
  value: T;
  label: string;
  detail?: string;
}

interface ChipProps {
  label: string;
  spokenLabel?: string;
  chosen?: boolean;
  onPress(): void;
  role?: "radio" | "checkbox" | "tab" | "button";
  /** After the label. */
  icon?: IconName;
  disabled?: boolean;
}

export function Chip({
  label,
  spokenLabel,
  chosen = false,
  onPress,
  role = "checkbox",
  icon,
  disabled,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const ink = chosen ? "onGreen" : "greenText";
  const state =
    role === "tab" ? { "aria-selected": chosen } : role !== "button" && { "aria-checked": chosen };
  return (
    <Touchable
      role={role}
      aria-label={spokenLabel}
      {...state}
      disabled={disabled}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, chosen && styles.chosen]}>
        <AppText variant="label" colour={ink} style={styles.label}>
          {label}
        </AppText>
        {icon && <Icon name={icon} size={14} colour={ink} />}
      </View>
    </Touchable>
  );
}

interface GroupProps<T> {
  label: string;
  options: readonly Option<T>[];
  value: T;
  onChange(value: T): void;
  /** The choice switches what is shown below it. */
  tabs?: boolean;
  disabled?: boolean;
}

/** One choice among a few, wrapping onto more lines when it must. */
export function ChipGroup<T>({
  label,
  options,
  value,
  onChange,
  tabs,
  disabled,
}: GroupProps<T>): ReactElement {
  const styles = useStyles();
  return (
    <View role={tabs ? "tablist" : "radiogroup"} aria-label={label} style={styles.group}>
      {options.map((option) => (
        <Chip
          key={option.label}
          role={tabs ? "tab" : "radio"}
          label={option.label}
          chosen={option.value === value}
          disabled={disabled}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  group: { flexDirection: "row", flexWrap: "wrap", columnGap: 8 },
  target: { justifyContent: "center", maxWidth: "100%", paddingVertical: 4 },
  chip: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 4,
    minHeight: 36,
    paddingHorizontal: 12,
    borderRadius: RADIUS.chip,
    borderWidth: 1,
    borderColor: colours.green,
    backgroundColor: colours.card,
  },
  chosen: { backgroundColor: colours.green },
  label: { flexShrink: 1 },
}));
