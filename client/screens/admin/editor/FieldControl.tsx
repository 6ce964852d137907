import type { ReactElement } from "react";
import { useController } from "react-hook-form";
import { StyleSheet, type TextInputProps, View } from "react-native";
import type { Point } from "@shared/geo/point";
import { ChipGroup } from "@/components/Chip";
import { PickerChip } from "@/components/PickerChip";
import { PointField } from "@/components/PointField";
import { SwitchRow } from "@/components/SwitchRow";
import { FieldFrame, TextField } from "@/components/TextField";
import type { ApiForm } from "@/hooks/useApiForm";
import { arabicFont } from "@/theme";
import type { Draft } from "./draft";
import type { Field, FieldOf } from "./fields";
import { FileField } from "./FileField";
import { duration } from "./notations";

interface Props {
  field: Field;
  form: Pick<ApiForm<Draft, unknown>, "control" | "setValue">;
  onUploading(busy: boolean): void;
}

const VERBATIM = { autoCapitalize: "none", autoCorrect: false } as const;

const TEXT_STYLES: Record<NonNullable<FieldOf<"text">["style"]>, TextInputProps> = {
  paragraph: { multiline: true },
  long: { multiline: true, style: { minHeight: 300 } },
  arabic: { multiline: true, style: [arabicFont(20), { minHeight: 300, textAlign: "right" }], ...VERBATIM },
  phone: { inputMode: "tel" },
  address: { inputMode: "url", ...VERBATIM },
};

export function FieldControl({ field, form, onUploading }: Props): ReactElement {
  const {
    field: { value, onChange, onBlur, ref },
    fieldState,
  } = useController({ control: form.control, name: field.name });
  const error = fieldState.error?.message;
  const { hint } = field;
  const label = field.optional && field.kind !== "choice" ? `${field.label} (optional)` : field.label;
  const input = { ref, label, hint, error, onBlur, value: value as string, onChangeText: onChange };

  switch (field.kind) {
    case "text":
      return <TextField {...input} {...(field.style && TEXT_STYLES[field.style])} />;
    case "typed": {
      const { notation } = field;
      const meaning = input.value.trim() ? notation.read(input.value).value : undefined;
      return (
        <TextField
          {...input}
          {...VERBATIM}
          hint={(meaning !== undefined && notation.echo?.(meaning)) || hint}
          placeholder={notation.example && `e.g. ${notation.example}`}
          inputMode={notation.keypad}
          maxLength={60}
        />
      );
    }
    case "choice": {
      const Choice = field.many ? PickerChip : ChipGroup;
      return (
        <FieldFrame label={label} hint={hint} error={error}>
          <View style={field.many && styles.start}>
            <Choice label={label} options={field.options} value={value} onChange={onChange} />
          </View>
        </FieldFrame>
      );
    }
    case "switch":
      return (
        <View style={styles.flush}>
          <SwitchRow title={label} detail={hint} value={value as boolean} onChange={onChange} />
        </View>
      );
    case "point":
      return <PointField label={label} value={value as Point | null} onChange={onChange} error={error} />;
    case "file":
      return (
        <FileField
          field={field}
          input={{ ...input, ...TEXT_STYLES.address }}
          onUploading={onUploading}
          onUploaded={({ url, durationSec }) => {
            onChange(url);
            if (!field.durationField) return;
            const length = durationSec === null ? "" : duration.write(Math.round(durationSec));
            form.setValue(field.durationField, length, { shouldValidate: true });
          }}
        />
      );
  }
}

const styles = StyleSheet.create({
  start: { alignItems: "flex-start" },
  // Undoes the row's own padding, to line it up with the fields.
  flush: { marginHorizontal: -14 },
});
