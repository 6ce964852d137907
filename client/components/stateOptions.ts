import { type State, STATE_FACTS, STATES } from "@shared/states";
import type { Option } from "./Chip";

export const STATE_OPTIONS: Option<State>[] = STATES.map((state) => ({
  value: state,
  label: state,
  detail: STATE_FACTS[state].name,
}));
