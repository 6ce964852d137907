import type { ReactElement } from "react";
import { Screen } from "@/components/Screen";

export function ImportTimetableScreen(): ReactElement {
  return <Screen title="Import a timetable">{null}</Screen>;
}
