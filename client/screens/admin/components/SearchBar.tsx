import { type ReactElement, type ReactNode, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { LIMITS } from "@shared/limits";
import { TextField } from "@/components/TextField";
import { GAP, textUnits } from "@/theme";

const PAUSE_MS = 250;

interface Props {
  label: string;
  placeholder?: string;
  /** Called when the typing pauses. */
  onSearch(words: string): void;
  /** Buttons: beside the field, or below it where space is short. */
  children?: ReactNode;
}

export function SearchBar({ label, placeholder, onSearch, children }: Props): ReactElement {
  const [text, setText] = useState("");
  useEffect(() => {
    const timer = setTimeout(() => onSearch(text.trim()), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text, onSearch]);
  return (
    <View style={styles.bar}>
      <View style={styles.field}>
        <TextField
          label={label}
          placeholder={placeholder}
          value={text}
          onChangeText={setText}
          maxLength={LIMITS.line}
          enterKeyHint="search"
          autoCapitalize="none"
          autoCorrect={false}
        />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", flexWrap: "wrap", alignItems: "flex-end", gap: GAP },
  field: { flexGrow: 1, flexShrink: 1, flexBasis: textUnits(180) },
});
