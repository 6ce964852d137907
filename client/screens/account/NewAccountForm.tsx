import type { ComponentProps, ReactElement } from "react";
import type { z } from "zod/v3";
import { LIMITS } from "@shared/limits";
import { signUpInput } from "@shared/schemas/account";
import { EMAIL_INPUT, FormField, NEW_PASSWORD_INPUT } from "@/components/FormField";
import { useApiForm } from "@/hooks/useApiForm";
import { useHomeState } from "@/stores/settings";
import { AccountForm } from "./AccountForm";

interface Props extends Omit<ComponentProps<typeof AccountForm>, "form" | "children"> {
  create(account: z.output<typeof signUpInput>): Promise<void>;
}

export function NewAccountForm({ create, ...frame }: Props): ReactElement {
  const form = useApiForm(
    signUpInput,
    { displayName: "", email: "", password: "", homeState: useHomeState() },
    create,
  );
  return (
    <AccountForm {...frame} form={form}>
      <FormField
        control={form.control}
        name="displayName"
        label="Display name"
        autoComplete="name"
        autoCapitalize="words"
        onSubmitEditing={() => form.setFocus("email")}
      />
      <FormField
        control={form.control}
        name="email"
        label="E-mail"
        {...EMAIL_INPUT}
        onSubmitEditing={() => form.setFocus("password")}
      />
      <FormField
        control={form.control}
        name="password"
        label="Password"
        hint={`At least ${LIMITS.passwordMin} characters`}
        {...NEW_PASSWORD_INPUT}
        onSubmitEditing={form.submit}
      />
    </AccountForm>
  );
}
