import { PRAYER_NAMES, PRAYERS } from "@shared/prayers";
import { type Calculation, type Draft, METHOD_NAMES } from "@shared/schemas/calculation";
import type { TimetablePreview } from "@shared/schemas/importPreview";
import { orderProblems } from "@shared/schemas/prayerDay";
import { type State, STATE_FACTS, STATES } from "@shared/states";
import { formatFullDay } from "@shared/time/format";
import type { Db } from "../../../db/database";
import { invalid } from "../../../http/errors";
import { calculatedTimetable } from "../../../services/calculatedTimetable";
import { changesOf } from "./published";

/** The form may be changed after its preview is made, so the preview says what it was made from. */
function describe(states: State[], { method, asr = "standard", adjustments }: Calculation): string {
  const capitals = states.map((state) => STATE_FACTS[state].capital.name).join(", ");
  const adjusted = PRAYERS.flatMap((prayer) => {
    const minutes = adjustments?.[prayer];
    return minutes ? `${PRAYER_NAMES[prayer].name} ${minutes > 0 ? "+" : ""}${minutes}` : [];
  });
  return `Calculated for ${capitals}. Method: ${METHOD_NAMES[method]}. Asr: ${asr === "hanafi" ? "Hanafi" : "Standard"}. Minutes added: ${adjusted.join(", ") || "none"}.`;
}

export async function draftTimetable(
  db: Db,
  { states, year, ...calculation }: Draft,
): Promise<TimetablePreview> {
  const chosen = STATES.filter((state) => states.includes(state));
  const items = chosen.flatMap((state) =>
    calculatedTimetable(state, `${year}-01-01`, `${year}-12-31`, calculation),
  );
  for (const day of items) {
    const [problem] = orderProblems(day);
    if (problem)
      throw invalid(
        "adjustments",
        `These adjustments put the times out of order in ${day.state} on ${formatFullDay(day.date)}. ${problem.message}.`,
      );
  }
  return {
    items,
    changes: await changesOf(db, items),
    problems: [],
    warnings: [],
    notes: [describe(chosen, calculation)],
    needs: [],
    layout: null,
    dateOrder: null,
    conversion: null,
  };
}
