import type { ReactElement } from "react";
import { type Control, Controller, type FieldValues, type Path } from "react-hook-form";
import { TextField, type TextFieldProps } from "./TextField";

interface Props<Values extends FieldValues, Output> extends Omit<TextFieldProps, "value" | "error"> {
  control: Control<Values, unknown, Output>;
  name: Path<Values>;
}

/** A text field bound to a form, with its error beside it. */
export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Props<Values, Output>): ReactElement {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <TextField
          {...props}
          ref={field.ref}
          value={field.value ?? ""}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
          error={fieldState.error?.message}
        />
      )}
    />
  );
}

export const EMAIL_INPUT = {
  inputMode: "email",
  autoComplete: "email",
  autoCapitalize: "none",
  autoCorrect: false,
} as const;
export const PASSWORD_INPUT = {
  secureTextEntry: true,
  autoComplete: "current-password",
  autoCapitalize: "none",
} as const;
export const NEW_PASSWORD_INPUT = { ...PASSWORD_INPUT, autoComplete: "new-password" } as const;
