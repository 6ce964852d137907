import { useIsFocused } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import type { Readiness } from "@shared/routes/dashboard";
import { formatDay } from "@shared/time/format";
import { Button } from "@/components/Button";
import type { IconName } from "@/components/Icon";
import { InlineMessage } from "@/components/InlineMessage";
import { ListRow } from "@/components/ListRow";
import { RowGroup } from "@/components/RowGroup";
import { useReadiness } from "@/queries/dashboard";
import { type HomeNavigation, useHomeNavigation } from "./navigation";

const WARNING_DAYS = 30;

interface Step {
  title: string;
  detail: string;
  icon: IconName;
  isDone(readiness: Readiness): boolean;
  open(navigation: HomeNavigation): void;
}

const STEPS: Step[] = [
  {
    title: "Publish a prayer timetable",
    detail: "It starts the countdown and the reminders",
    icon: "moon-outline",
    isDone: ({ timetables }) => timetables.some(({ everPublished }) => everPublished),
    open: (to) => to.navigate("ImportTimetable"),
  },
  {
    title: "Add mosques and centres",
    detail: "Import them from a spreadsheet",
    icon: "location-outline",
    isDone: ({ centres }) => centres,
    open: (to) => to.navigate("ImportCentres"),
  },
  {
    title: "Publish an event",
    detail: "Members can register straight away",
    icon: "calendar-outline",
    isDone: ({ events }) => events,
    open: (to) => to.navigate("AdminList", { collection: "events" }),
  },
  {
    title: "Publish a news article",
    detail: "Mark it as featured to put it in the carousel",
    icon: "newspaper-outline",
    isDone: ({ news }) => news,
    open: (to) => to.navigate("AdminList", { collection: "news" }),
  },
];

/** A state that has never had a timetable is not warned of: the organisation may have no members there. */
function timetableWarning({ timetables }: Readiness): string {
  return timetables
    .filter(({ everPublished, daysLeft }) => everPublished && daysLeft <= WARNING_DAYS)
    .map(({ state, lastDay }) =>
      lastDay
        ? `The ${state} timetable ends on ${formatDay(lastDay)}.`
        : `The ${state} timetable has no times for today.`,
    )
    .join("\n");
}

function Notes({ readiness }: { readiness: Readiness }): ReactElement {
  const navigation = useHomeNavigation();
  const done = STEPS.filter((step) => step.isDone(readiness));
  return (
    <>
      <InlineMessage tone="gold" icon="warning-outline" text={timetableWarning(readiness)}>
        <Button
          label="Import timetable"
          variant="secondary"
          small
          onPress={() => navigation.navigate("ImportTimetable")}
        />
      </InlineMessage>
      {done.length < STEPS.length && (
        <RowGroup label={`Publish these first · ${done.length} of ${STEPS.length} done`}>
          {STEPS.map((step) => (
            <ListRow
              key={step.title}
              title={step.title}
              {...(done.includes(step)
                ? { detail: "Done", icon: "checkmark" }
                : { detail: step.detail, icon: step.icon, tone: "gold" })}
              onPress={() => step.open(navigation)}
            />
          ))}
        </RowGroup>
      )}
    </>
  );
}

/** What an admin has yet to publish, above the children. These wait for the first answer, so as not to jump. */
export function AdminNotes({ children }: { children: ReactNode }): ReactElement | null {
  const { data, isFetched } = useReadiness(useIsFocused());
  if (!data && !isFetched) return null;
  return (
    <>
      {data && <Notes readiness={data} />}
      {children}
    </>
  );
}
