import { type ReactElement, type ReactNode, type Ref, useId } from "react";
import { TextInput, type TextInputProps, View } from "react-native";
import { useAnnouncement } from "@/platform/announcement";
import { font, RADIUS, themedStyles, useColours } from "@/theme";
import { AppText } from "./AppText";

interface FrameProps {
  label: string;
  hint?: string;
  error?: string;
}

/** A label above any control, and its hint or error below. */
export function FieldFrame({
  label,
  hint,
  error,
  noteId,
  children,
}: FrameProps & { noteId?: string; children: ReactNode }): ReactElement {
  const styles = useStyles();
  useAnnouncement(error && `${label}: ${error}`);
  return (
    <View style={styles.field}>
      <AppText variant="label">{label}</AppText>
      {children}
      {error || hint ? (
        <AppText
          id={noteId}
          role={error ? "alert" : undefined}
          variant="detail"
          colour={error ? "danger" : "textMuted"}
        >
          {error || hint}
        </AppText>
      ) : null}
    </View>
  );
}

export interface TextFieldProps extends FrameProps, TextInputProps {
  ref?: Ref<TextInput>;
}

export function TextField({ label, hint, error, style, ...input }: TextFieldProps): ReactElement {
  const styles = useStyles();
  const colours = useColours();
  const noteId = useId();
  const description = {
    "aria-invalid": Boolean(error),
    "aria-describedby": error || hint ? noteId : undefined,
  };
  return (
    <FieldFrame label={label} hint={hint} error={error} noteId={noteId}>
      <TextInput
        aria-label={label}
        accessibilityHint={error || hint}
        {...description}
        placeholderTextColor={colours.textMuted}
        style={[
          styles.input,
          input.multiline && styles.multiline,
          error ? styles.invalid : null,
          input.readOnly && styles.readOnly,
          style,
        ]}
        {...input}
      />
    </FieldFrame>
  );
}

const useStyles = themedStyles((colours) => ({
  field: { gap: 4 },
  // Safari on phones zooms the page in on a field with text under 16.
  input: {
    ...font(16),
    minHeight: 48,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: RADIUS.chip,
    borderWidth: 1,
    borderColor: colours.fieldBorder,
    backgroundColor: colours.card,
    color: colours.text,
  },
  multiline: { minHeight: 170, textAlignVertical: "top" },
  invalid: { borderColor: colours.danger },
  readOnly: { opacity: 0.6 },
}));
