import type { ReactElement } from "react";
import type { TimetableChoices, TimetablePreview } from "@shared/schemas/importPreview";
import { draftTimetable, exportTimetable, previewTimetable, saveTimetableTemplate } from "@/queries/imports";
import { AdminOnly } from "../AdminOnly";
import { Downloads } from "./Downloads";
import { DraftForm } from "./DraftForm";
import { ImportScreen } from "./ImportScreen";
import { StatesAndYear, useStatesAndYear } from "./StatesAndYear";
import { TIMETABLE } from "./subjects";
import { TimetableQuestions } from "./TimetableQuestions";
import { usePreview } from "./usePreview";

const TITLE = "Import a timetable";

export function ImportTimetableScreen(): ReactElement {
  const session = usePreview<TimetableChoices, TimetablePreview>();
  const exported = useStatesAndYear();
  const preview = session.shown?.preview;
  const mustDecide = preview?.conversion && session.choices.convert === undefined;
  return (
    <AdminOnly title={TITLE}>
      <ImportScreen
        title={TITLE}
        hint="CSV, TSV or Excel (.xlsx), with a row for each day: its date and the six start times. For several states, add a State column."
        subject={TIMETABLE}
        session={session}
        onFile={(name, file) => session.open(name, (choices) => previewTimetable(file, choices))}
        draft={
          <DraftForm
            busy={session.busy}
            onDraft={(draft) => session.open("the draft", () => draftTimetable(draft))}
          />
        }
        questions={
          preview && (
            <TimetableQuestions preview={preview} choices={session.choices} onChoose={session.choose} />
          )
        }
        asked={preview?.conversion}
        undecided={mustDecide ? "Choose whether to convert to the wall clock." : undefined}
        downloads={
          <Downloads
            onExport={() => exportTimetable(exported.year, exported.state)}
            onTemplate={saveTimetableTemplate}
          >
            <StatesAndYear purpose="Export" {...exported} />
          </Downloads>
        }
      />
    </AdminOnly>
  );
}
