import type { ReactElement } from "react";
import type { Need, TimetableChoices, TimetablePreview } from "@shared/schemas/importPreview";
import { offlineRange } from "@shared/time/offlineRange";
import { MINUTE } from "@shared/time/wallClock";
import { DATE_ORDER_NAMES, DATE_ORDERS, MONTH_NAMES } from "@shared/typed/date";
import { ChipGroup, type Option } from "@/components/Chip";
import { InlineMessage } from "@/components/InlineMessage";
import { STATE_OPTIONS } from "@/components/stateOptions";
import { useClock } from "@/hooks/useClock";
import { Choice, Wrapping } from "./parts";
import { useYears } from "./useYears";

const MONTH_OPTIONS = MONTH_NAMES.map((label, index) => ({ value: index + 1, label }));
const ORDER_OPTIONS = DATE_ORDERS.map((value) => ({ value, label: DATE_ORDER_NAMES[value] }));
const CONVERT_OPTIONS = [
  { value: "true", label: "Convert to the wall clock" },
  { value: "false", label: "Keep as written" },
] as const;

interface Props {
  preview: TimetablePreview;
  choices: TimetableChoices;
  onChoose(change: TimetableChoices): void;
}

/** What the file leaves open. Each question stays once answered, so that the answer can be changed. */
export function TimetableQuestions({ preview, choices, onChoose }: Props): ReactElement {
  const { yearOptions } = useYears();
  const firstInUse = useClock(MINUTE, (now) => offlineRange(now).from);
  const allPast = preview.items.length > 0 && preview.items.every(({ date }) => date < firstInUse);
  const answers = { ...choices, dateOrder: choices.dateOrder ?? preview.dateOrder ?? undefined };

  function question<K extends Need & keyof TimetableChoices>(
    name: K,
    label: string,
    options: Option<TimetableChoices[K]>[],
  ): ReactElement[] {
    const value: TimetableChoices[K] = answers[name];
    if (value === undefined && !preview.needs.includes(name)) return [];
    return [
      <Choice
        key={name}
        label={label}
        options={options}
        value={value}
        onChange={(next) => onChoose({ [name]: next })}
      />,
    ];
  }

  const questions = [
    ...question("state", "State", STATE_OPTIONS),
    ...question("month", "Month", MONTH_OPTIONS),
    ...question("year", "Year", yearOptions),
    ...question("dateOrder", "Date order", ORDER_OPTIONS),
  ];
  return (
    <>
      {questions.length > 0 && <Wrapping>{questions}</Wrapping>}
      {allPast && (
        <InlineMessage
          tone="gold"
          text="All of these days have passed, so they will start no countdown. Check the year."
        />
      )}
      <InlineMessage tone="gold" icon="time-outline" text={preview.conversion}>
        <ChipGroup
          label="Daylight saving"
          options={CONVERT_OPTIONS}
          value={choices.convert}
          onChange={(convert) => onChoose({ convert })}
        />
      </InlineMessage>
    </>
  );
}
