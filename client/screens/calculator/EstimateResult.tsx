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

function Figure({ label, dollars }: { label: string; dollars: number | undefined }): ReactElement {
  return (
    <View accessible style={styles.figure}>
      <AppText variant="label" colour="textMuted">
        {label}
      </AppText>
      <AppText variant="display" colour={dollars === undefined ? "textMuted" : "greenText"}>
        {dollars === undefined ? "–" : formatDollars(dollars)}
      </AppText>
    </View>
  );
}

export function EstimateResult({ income, period, rate }: Props): ReactElement {
  const estimate = income === undefined ? undefined : estimateContribution(income, period, rate);
  const published =
    rate.percent === null
      ? `a fixed ${formatDollars(rate.fixedAnnual ?? 0)} a year`
      : `${rate.percent}% of income`;
  return (
    <Card highlighted>
      <View testID="estimate" aria-live="polite" style={styles.figures}>
        <Figure label="Per month" dollars={estimate?.monthly} />
        <Figure label="Per year" dollars={estimate?.annual} />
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
