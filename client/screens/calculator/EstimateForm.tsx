import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { readIncome } from "@shared/contribution";
import {
  AGE_GROUPS,
  type AgeGroup,
  type ContributionRate,
  type Period,
  PERIODS,
} from "@shared/schemas/contribution";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { ChipGroup } from "@/components/Chip";
import { InlineMessage } from "@/components/InlineMessage";
import { FieldFrame, TextField } from "@/components/TextField";
import { useSaveEstimate } from "@/queries/contributions";
import { useUser } from "@/stores/session";
import { EstimateResult } from "./EstimateResult";
import { AGE_GROUP_NAMES, PERIOD_NAMES } from "./names";

const PERIOD_OPTIONS = PERIODS.map((value) => ({ value, label: PERIOD_NAMES[value] }));
const AGE_OPTIONS = AGE_GROUPS.map((value) => ({ value, label: AGE_GROUP_NAMES[value] }));

/** "1,0" is no mistake while it is on its way to "1,000". */
function isUnfinished(text: string): boolean {
  return ["0", "00", "000"].some((rest) => readIncome(text + rest).problem === undefined);
}

export function EstimateForm({ rates }: { rates: ContributionRate[] }): ReactElement {
  const navigation = useNavigation();
  const user = useUser();
  const save = useSaveEstimate();
  const [typed, setTyped] = useState("");
  const [typing, setTyping] = useState(false);
  const [period, setPeriod] = useState<Period>("weekly");
  const [ageGroup, setAgeGroup] = useState<AgeGroup>("youth");

  const rate = rates.find((each) => each.ageGroup === ageGroup);
  const { value: income, problem } = readIncome(typed);
  const quiet = typed.trim() === "" || (typing && isUnfinished(typed));
  const sent = save.variables;
  const isSent =
    sent !== undefined && sent.income === income && sent.period === period && sent.ageGroup === ageGroup;

  function saveEstimate(): void {
    if (!user) navigation.navigate("SignIn");
    else if (income !== undefined) save.mutate({ income, period, ageGroup });
  }

  return (
    <>
      {!rate && (
        <InlineMessage
          tone="gold"
          text={`No contribution rate has been published${rates.length > 0 ? " for this age group" : ""} yet, so the calculator is disabled.`}
        />
      )}
      <Card>
        <TextField
          label="Income amount"
          placeholder="$0.00"
          inputMode="decimal"
          maxLength={40}
          value={typed}
          readOnly={!rate}
          {...(!rate && { disabled: true, "aria-disabled": true })}
          onChangeText={setTyped}
          onFocus={() => setTyping(true)}
          onBlur={() => setTyping(false)}
          hint="In AUD. It is sent nowhere unless you save."
          error={quiet ? undefined : problem}
        />
        <FieldFrame label="Period">
          <ChipGroup
            label="Period"
            options={PERIOD_OPTIONS}
            value={period}
            onChange={setPeriod}
            disabled={!rate}
          />
        </FieldFrame>
        <FieldFrame label="Age group">
          <ChipGroup
            label="Age group"
            options={AGE_OPTIONS}
            value={ageGroup}
            onChange={setAgeGroup}
            disabled={rates.length === 0}
          />
        </FieldFrame>
      </Card>
      {rate && <EstimateResult income={income} period={period} rate={rate} />}
      <InlineMessage text={isSent ? save.error?.message : null} />
      <InlineMessage tone="green" text={isSent && save.isSuccess ? "Estimate saved." : null} />
      <Button
        label="Save estimate"
        disabled={!rate || income === undefined}
        busy={save.isPending}
        onPress={saveEstimate}
      />
    </>
  );
}
