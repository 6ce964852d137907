import { useMutation } from "@tanstack/react-query";
import { type ReactElement, type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { LIMITS } from "@shared/limits";
import { IMPORT_TOO_LARGE } from "@shared/schemas/importPreview";
import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { ChipGroup } from "@/components/Chip";
import { InlineMessage } from "@/components/InlineMessage";
import { LeaveGuard } from "@/components/LeaveGuard";
import { TextField } from "@/components/TextField";
import { type PickedFile, pickFile } from "@/platform/pickFile";
import { textAsFile } from "@/platform/saveFile";
import { GAP } from "@/theme";
import { Section } from "./parts";

const WAYS = [
  { value: "file", label: "File" },
  { value: "paste", label: "Paste cells" },
  { value: "draft", label: "Draft by calculation" },
] as const;

interface Props {
  /** What the table should hold. */
  hint: string;
  /** The form of the third way, where there is one. */
  draft?: ReactNode;
  /** What was last previewed has been published, so leaving loses nothing. */
  published: boolean;
  onFile(name: string, file: PickedFile): void;
}

export function SourceCard({ hint, draft, published, onFile }: Props): ReactElement {
  const [way, setWay] = useState<(typeof WAYS)[number]["value"]>("file");
  const [pasted, setPasted] = useState("");
  const [previewed, setPreviewed] = useState("");

  const taking = useMutation({
    async mutationFn(text?: string) {
      if (text?.trim() === "") throw new Error("Paste the cells first, with their headings.");
      // Any type may be chosen: Windows and Android give CSV files many, and the server goes by the content.
      const file = text === undefined ? await pickFile() : textAsFile("pasted-cells.txt", text);
      if (!file) return;
      if ((file.size ?? 0) > LIMITS.importBytes) throw new Error(IMPORT_TOO_LARGE);
      setPreviewed(text ?? "");
      onFile(text === undefined ? file.name : "Pasted cells", file);
    },
  });

  return (
    <Section title="Start from">
      <ChipGroup
        label="Start from"
        options={draft ? WAYS : WAYS.slice(0, 2)}
        value={way}
        onChange={(next) => {
          taking.reset();
          setWay(next);
        }}
      />
      {way !== "draft" && (
        <AppText variant="detail" colour="textMuted">
          {hint}
        </AppText>
      )}
      {way === "file" && (
        <Button label="Choose a file" icon="document-outline" onPress={() => taking.mutate(undefined)} />
      )}
      {way === "paste" && (
        <>
          <TextField
            label="Cells, with their headings"
            multiline
            autoCapitalize="none"
            autoCorrect={false}
            spellCheck={false}
            value={pasted}
            onChangeText={setPasted}
            style={styles.cells}
          />
          <Button label="Preview" onPress={() => taking.mutate(pasted)} />
        </>
      )}
      {/* Hidden, not removed, so that it keeps what was typed. */}
      <View style={way === "draft" ? styles.draft : styles.hidden}>{draft}</View>
      <InlineMessage text={taking.error?.message} />
      <LeaveGuard unsaved={pasted.trim() !== "" && !(published && pasted === previewed)} />
    </Section>
  );
}

const styles = StyleSheet.create({
  cells: { height: 170 },
  draft: { gap: GAP },
  hidden: { display: "none" },
});
