import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { estimateContribution } from "@shared/contribution";
import { formatDollars } from "@shared/numbers";
import type { ContributionRate, Period } from "@shared/schemas/contribution";
import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { GAP } from "@/theme";

interface Props {
  income: number | undefined;
  period: Period;
  rate: ContributionRate;
}

function Figure({
  label,
  dollars,
  large,
}: {
  label: string;
  dollars: number | undefined;
  large: boolean;
}): ReactElement {
  return (
    <View accessible style={styles.figure}>
      <AppText variant="label" colour="textMuted">
        {label}
      </AppText>
      <AppText
        variant={large ? "display" : "section"}
        colour={dollars === undefined ? "textMuted" : "greenText"}
      >
        {dollars === undefined ? "–" : formatDollars(dollars)}
      </AppText>
    </View>
  );
}

export function EstimateResult({ income, period, rate }: Props): ReactElement {
  const estimate = income === undefined ? undefined : estimateContribution(income, period, rate);
  // A long figure is set smaller, or large text would break it across lines.
  const large = (estimate?.annual ?? 0) < 1000;
  const published =
    rate.percent === null
      ? `a fixed ${formatDollars(rate.fixedAnnual ?? 0)} a year`
      : `${rate.percent}% of income`;
  return (
    <Card highlighted>
      <View testID="estimate" aria-live="polite" style={styles.figures}>
        <Figure label="Per month" dollars={estimate?.monthly} large={large} />
        <Figure label="Per year" dollars={estimate?.annual} large={large} />
      </View>
      <AppText variant="detail" colour="textMuted">
        This is an estimate only. The published rate is {published}.
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: "row", flexWrap: "wrap", gap: GAP },
  figure: { flexGrow: 1, flexShrink: 1, minWidth: "45%" },
});
