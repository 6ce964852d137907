import { type ReactElement, useState } from "react";
import type { State } from "@shared/states";
import { STATE_OPTIONS } from "@/components/stateOptions";
import { Choice, Wrapping } from "./parts";
import { useYears } from "./useYears";

const OPTIONS = [{ value: undefined, label: "All states" }, ...STATE_OPTIONS];

interface Range {
  /** Undefined for all of them. */
  state: State | undefined;
  year: number;
  setState(state: State | undefined): void;
  setYear(year: number): void;
}

export function useStatesAndYear(): Range {
  const [state, setState] = useState<State>();
  const [year, setYear] = useState(useYears().thisYear);
  return { state, year, setState, setYear };
}

export function StatesAndYear({
  purpose,
  state,
  year,
  setState,
  setYear,
}: Range & { purpose: string }): ReactElement {
  const { yearOptions } = useYears();
  return (
    <Wrapping>
      <Choice label={`${purpose} for`} options={OPTIONS} value={state} onChange={setState} />
      <Choice label={`${purpose} year`} options={yearOptions} value={year} onChange={setYear} />
    </Wrapping>
  );
}
