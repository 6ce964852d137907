import { type State, STATE_FACTS, STATES } from "@shared/states";
import { plainText } from "@shared/typed/plainText";

const letters = (text: string): string => plainText(text).replace(/[ .]/g, "");

const SPELLINGS = new Map(
  STATES.flatMap((state) => {
    const { name, capital } = STATE_FACTS[state];
    return [state, name, capital.name].map((spelling) => [letters(spelling), state] as const);
  }),
);

export const A_STATE = "a state, such as NSW or Victoria";

/** From its code, its name or its capital. */
export function readState(cell: string): State | undefined {
  return SPELLINGS.get(letters(cell));
}
