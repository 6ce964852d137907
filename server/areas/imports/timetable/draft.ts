import type { Draft } from "@shared/schemas/calculation";
import type { TimetablePreview } from "@shared/schemas/importPreview";
import { STATE_FACTS, STATES } from "@shared/states";
import { formatFullDay } from "@shared/time/format";
import type { Db } from "../../../db/database";
import { invalid } from "../../../http/errors";
import { calculatedTimetable } from "../../../services/calculatedTimetable";
import { changesOf } from "./published";
import { orderProblem } from "./times";

export async function draftTimetable(
  db: Db,
  { states, year, ...calculation }: Draft,
): Promise<TimetablePreview> {
  const chosen = STATES.filter((state) => states.includes(state));
  const items = chosen.flatMap((state) =>
    calculatedTimetable(state, `${year}-01-01`, `${year}-12-31`, calculation),
  );
  for (const day of items) {
    const problem = orderProblem(day);
    if (problem)
      throw invalid(
        "adjustments",
        `These adjustments put the times out of order in ${day.state} on ${formatFullDay(day.date)}. ${problem}`,
      );
  }
  const capitals = chosen.map((state) => STATE_FACTS[state].capital.name).join(", ");
  return {
    items,
    changes: await changesOf(db, items),
    problems: [],
    warnings: [],
    notes: [`Calculated for ${capitals}, on the wall clock.`],
    needs: [],
    layout: null,
    dateOrder: null,
    conversion: null,
  };
}
