import { zodResolver } from "@hookform/resolvers/zod";
import {
  type DefaultValues,
  type FieldValues,
  type Path,
  useForm,
  type UseFormReturn,
} from "react-hook-form";
import type { z } from "zod/v3";
import { ApiError } from "@shared/apiClient";

export interface ApiForm<Values extends FieldValues, Output> extends UseFormReturn<Values, unknown, Output> {
  submit(): void;
  submitting: boolean;
  /** Why the last submit failed, when no one field is to blame. */
  failure: string | undefined;
}

/** A form checked by the server's own schema. A failed submit keeps what was typed, and shows why beside it. */
export function useApiForm<Values extends FieldValues, Output>(
  schema: z.ZodType<Output, z.ZodTypeDef, Values>,
  defaultValues: DefaultValues<NoInfer<Values>>,
  send: (values: Output) => Promise<unknown>,
): ApiForm<Values, Output> {
  "use no memo"; // formState is a proxy that changes inside a stable object.
  const form = useForm<Values, unknown, Output>({ resolver: zodResolver(schema), defaultValues });
  const { isSubmitting, errors } = form.formState;

  const submit = form.handleSubmit(async (values) => {
    try {
      await send(values);
    } catch (error) {
      const blamed = Object.entries(error instanceof ApiError ? error.fields : {}).filter(
        ([name]) => name in form.getValues(),
      );
      for (const [name, message] of blamed)
        form.setError(name as Path<Values>, { message }, { shouldFocus: true });
      if (blamed.length === 0) form.setError("root", { message: (error as Error).message });
    }
  });

  return {
    ...form,
    submit: () => void (isSubmitting || submit()),
    submitting: isSubmitting,
    failure: errors.root?.message,
  };
}
