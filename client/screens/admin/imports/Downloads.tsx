import { useMutation } from "@tanstack/react-query";
import type { ReactElement, ReactNode } from "react";
import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { InlineMessage } from "@/components/InlineMessage";
import { Section, Wrapping } from "./parts";

interface Props {
  onExport(): Promise<void>;
  onTemplate(): Promise<void>;
  /** Pickers that narrow the export. */
  children?: ReactNode;
}

export function Downloads({ onExport, onTemplate, children }: Props): ReactElement {
  const saving = useMutation({
    mutationFn: (what: "export" | "template") => (what === "export" ? onExport() : onTemplate()),
  });
  const button = (what: "export" | "template", label: string): ReactElement => (
    <Button
      label={label}
      icon="download-outline"
      variant="secondary"
      small
      busy={saving.isPending && saving.variables === what}
      onPress={() => saving.mutate(what)}
    />
  );
  return (
    <Section title="Export and template">
      <AppText variant="detail" colour="textMuted">
        Export what is published, edit it in a spreadsheet and import it again, or start from the empty
        template.
      </AppText>
      {children}
      <Wrapping>
        {button("export", "Export CSV")}
        {button("template", "Template")}
      </Wrapping>
      <InlineMessage text={saving.error?.message} />
    </Section>
  );
}
