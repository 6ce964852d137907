import type { ReactElement, ReactNode } from "react";
import { formatCount, formatNumber } from "@shared/numbers";
import type { Preview } from "@shared/schemas/importPreview";
import { AppText } from "@/components/AppText";
import { Badge } from "@/components/Badge";
import { InlineMessage } from "@/components/InlineMessage";
import { Paged } from "./Paged";
import { Section, Wrapping } from "./parts";
import type { Subject } from "./subjects";

interface Props<Item> {
  subject: Subject<Item>;
  name: string;
  preview: Preview<Item>;
  /** What the admin is asked about the source as a whole. */
  questions: ReactNode;
  /** A warning that the questions already show. */
  asked?: string | null;
  publishControls: ReactNode;
}

export function PreviewCard<Item>(props: Props<Item>): ReactElement {
  const { subject, name, preview, questions, asked, publishControls } = props;
  const { items, changes, problems, warnings, notes, needs } = preview;
  const added = changes.filter(({ before }) => !before).length;

  if (needs.length > 0)
    return (
      <Section title={`Preview of ${name}`}>
        <InlineMessage tone="gold" text={problems.map(({ message }) => message).join("\n")} />
        {questions}
      </Section>
    );

  return (
    <Section title={`Preview of ${name}`}>
      {items.length > 0 && <AppText role="status">{subject.span(items)}</AppText>}
      <Wrapping>
        <Badge label={`${formatCount(added, subject.noun)} added`} />
        <Badge label={`${formatNumber(changes.length - added)} changed`} tone="gold" />
        <Badge label={`${formatNumber(items.length - changes.length)} unchanged`} />
        {problems.length > 0 && <Badge label={formatCount(problems.length, "problem")} tone="danger" />}
      </Wrapping>
      {questions}
      {notes.map((note) => (
        <AppText key={note} variant="detail" colour="textMuted">
          {note}
        </AppText>
      ))}
      {warnings.map((text) => text !== asked && <InlineMessage key={text} tone="gold" text={text} />)}
      <Paged
        what="problems"
        list={problems}
        size={10}
        render={({ row, sheet, message }, index) => (
          <AppText key={index} variant="detail" colour="danger">
            <AppText variant="label" colour="danger">
              {sheet ? `${sheet}, row ${row}` : `Row ${row}`}:
            </AppText>{" "}
            {message}
          </AppText>
        )}
      />
      {changes.length > 0 ? (
        publishControls
      ) : (
        <InlineMessage
          tone={problems.length > 0 ? "gold" : "green"}
          text={
            problems.length > 0
              ? "There is nothing to publish. Correct the rows above, then choose the file or paste the cells again."
              : "There is nothing to publish: all of this is published already."
          }
        />
      )}
    </Section>
  );
}
