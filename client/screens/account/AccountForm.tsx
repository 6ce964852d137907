import type { ReactElement, ReactNode } from "react";
import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { InlineMessage } from "@/components/InlineMessage";
import { Screen } from "@/components/Screen";

interface Props {
  title: string;
  intro: string;
  submitLabel: string;
  form: { submit(): void; submitting: boolean; failure: string | undefined };
  /** The fields. */
  children: ReactNode;
  /** Ways to the other account screens. */
  footer?: ReactNode;
}

export function AccountForm({ title, intro, submitLabel, form, children, footer }: Props): ReactElement {
  return (
    <Screen title={title}>
      <Card>
        <AppText colour="textMuted">{intro}</AppText>
        {children}
        <InlineMessage text={form.failure} />
        <Button label={submitLabel} busy={form.submitting} onPress={form.submit} />
      </Card>
      {footer}
    </Screen>
  );
}
