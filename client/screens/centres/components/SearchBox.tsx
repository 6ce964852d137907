import { type ReactElement, useRef } from "react";
import { TextInput, type TextInputProps, View } from "react-native";
import { LIMITS } from "@shared/limits";
import { Icon } from "@/components/Icon";
import { Touchable } from "@/components/Touchable";
import { font, RADIUS, themedStyles, TOUCH, useColours } from "@/theme";

interface Props extends Pick<TextInputProps, "autoFocus" | "testID" | "onSubmitEditing"> {
  label: string;
  value: string;
  onChange(text: string): void;
}

export function SearchBox({ label, value, onChange, ...input }: Props): ReactElement {
  const styles = useStyles();
  const field = useRef<TextInput>(null);
  return (
    <View style={styles.box}>
      <TextInput
        ref={field}
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={useColours().textMuted}
        value={value}
        onChangeText={onChange}
        maxLength={LIMITS.name}
        enterKeyHint="search"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        style={[styles.input, value !== "" && styles.filled]}
        {...input}
      />
      <View style={styles.glass}>
        <Icon name="search" size={18} colour="textMuted" />
      </View>
      {value !== "" && (
        <Touchable
          aria-label="Clear search"
          style={styles.clear}
          onPress={() => {
            onChange("");
            field.current?.focus();
          }}
        >
          <Icon name="close-circle" colour="textMuted" />
        </Touchable>
      )}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  box: { justifyContent: "center" },
  input: {
    ...font(16),
    minHeight: TOUCH + 2,
    paddingLeft: 40,
    paddingRight: 8,
    paddingVertical: 8,
    borderRadius: RADIUS.tile,
    borderWidth: 1,
    borderColor: colours.fieldBorder,
    backgroundColor: colours.card,
    color: colours.text,
  },
  filled: { paddingRight: TOUCH },
  glass: { position: "absolute", left: 14, pointerEvents: "none" },
  clear: { position: "absolute", right: 0, alignItems: "center", justifyContent: "center" },
}));
