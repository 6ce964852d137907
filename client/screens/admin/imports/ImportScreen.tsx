import { type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { Preview, SheetChoices } from "@shared/schemas/importPreview";
import { Button } from "@/components/Button";
import { InlineMessage } from "@/components/InlineMessage";
import { Spinner } from "@/components/Loading";
import { Screen } from "@/components/Screen";
import { StateMessage } from "@/components/StateMessage";
import { useIsWide } from "@/hooks/useIsWide";
import type { PickedFile } from "@/platform/pickFile";
import { GAP, GUTTER } from "@/theme";
import { ChangeList } from "./ChangeList";
import { ColumnChoices } from "./ColumnChoices";
import { Choice } from "./parts";
import { PreviewCard } from "./PreviewCard";
import { PublishControls } from "./PublishControls";
import { SourceCard } from "./SourceCard";
import type { Subject } from "./subjects";
import type { PreviewSession } from "./usePreview";

interface Props<Item> {
  title: string;
  hint: string;
  subject: Subject<Item>;
  session: Omit<PreviewSession<SheetChoices, Preview<Item>>, "open">;
  onFile(name: string, file: PickedFile): void;
  draft?: ReactNode;
  questions?: ReactNode;
  /** A warning that the questions already show. */
  asked?: string | null;
  /** What the admin must decide before publishing. */
  undecided?: string;
  downloads: ReactNode;
}

/** Both imports: a source, its preview, and publishing. */
export function ImportScreen<Item>(props: Props<Item>): ReactElement {
  const { title, hint, subject, session, onFile, draft, questions, asked, undecided, downloads } = props;
  const { shown, choices, busy, failure, published, choose } = session;
  const isWide = useIsWide();
  const layout = shown?.preview.layout;

  const sheetChoice = layout && layout.sheets.length > 0 && (
    <Choice
      label="Sheet"
      options={[
        { value: undefined, label: "All sheets" },
        ...layout.sheets.map((sheet) => ({ value: sheet, label: sheet })),
      ]}
      value={choices.sheet}
      onChange={(sheet) => choose({ sheet, columns: undefined })}
    />
  );

  return (
    <Screen title={title} width="wide">
      <View style={isWide ? styles.sideBySide : styles.stack}>
        <View style={[styles.stack, isWide && styles.side]}>
          <SourceCard hint={hint} draft={draft} published={published !== undefined} onFile={onFile} />
          {isWide && downloads}
        </View>
        <View style={[styles.stack, isWide && styles.main]}>
          <InlineMessage tone="green" text={published} />
          <InlineMessage text={failure}>
            {session.retry && <Button label="Retry" small variant="secondary" onPress={session.retry} />}
          </InlineMessage>
          {!shown && busy && <Spinner />}
          {!shown && !busy && !failure && !published && (
            <StateMessage
              compact
              icon="eye-outline"
              message="The preview appears here"
              hint="Nothing is saved until you publish."
            />
          )}
          {shown && (
            <PreviewCard
              subject={subject}
              name={shown.name}
              preview={shown.preview}
              asked={asked}
              questions={
                <>
                  {sheetChoice}
                  {questions}
                </>
              }
              publishControls={
                <PublishControls
                  key={shown.serial}
                  subject={subject}
                  preview={shown.preview}
                  stale={busy}
                  undecided={undecided}
                  onPublished={session.finish}
                  onReadAgain={() => choose({})}
                />
              }
            />
          )}
          {layout && (
            <ColumnChoices
              fields={subject.fields}
              layout={layout}
              chosen={choices.columns}
              onChange={(columns) => choose({ columns })}
            />
          )}
          {shown && <ChangeList subject={subject} preview={shown.preview} />}
          {!isWide && downloads}
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  stack: { gap: GAP },
  sideBySide: { flexDirection: "row", alignItems: "flex-start", gap: GUTTER },
  side: { flex: 1 },
  main: { flex: 2 },
});
