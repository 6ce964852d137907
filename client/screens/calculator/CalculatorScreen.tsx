import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";
import { formatDollars } from "@shared/numbers";
import type { SavedEstimate } from "@shared/schemas/contribution";
import { formatAge } from "@shared/time/format";
import { MINUTE } from "@shared/time/wallClock";
import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { ConfirmSheet } from "@/components/ConfirmSheet";
import { IconButton } from "@/components/IconButton";
import { ListRow } from "@/components/ListRow";
import { ListScreen } from "@/components/ListScreen";
import { QueryView } from "@/components/QueryView";
import { useClock } from "@/hooks/useClock";
import { useDeleteEstimate, useEstimates, useRates } from "@/queries/contributions";
import { useUser } from "@/stores/session";
import { GAP } from "@/theme";
import { EstimateForm } from "./EstimateForm";
import { AGE_GROUP_NAMES, PERIOD_NAMES } from "./names";

function EstimateRow({ estimate }: { estimate: SavedEstimate }): ReactElement {
  const [deleting, setDeleting] = useState(false);
  const remove = useDeleteEstimate(estimate.id);
  const age = useClock(MINUTE, (now) => formatAge(Date.parse(estimate.createdAt), now));
  const result = `${formatDollars(estimate.monthly)} a month, ${formatDollars(estimate.annual)} a year`;
  const close = (): void => {
    setDeleting(false);
    remove.reset();
  };
  return (
    <Card flush>
      <ListRow
        title={result}
        detail={`${PERIOD_NAMES[estimate.period]} income of ${formatDollars(estimate.income)} · ${AGE_GROUP_NAMES[estimate.ageGroup]} · ${age}`}
        action={
          <IconButton
            icon="trash-outline"
            label={`Delete estimate of ${result}`}
            onPress={() => setDeleting(true)}
          />
        }
      />
      {deleting && (
        <ConfirmSheet
          title="Delete this estimate?"
          message={result}
          confirmLabel="Delete"
          destructive
          busy={remove.isPending}
          failure={remove.error?.message}
          onConfirm={() => remove.mutate(undefined, { onSuccess: close })}
          onClose={close}
        />
      )}
    </Card>
  );
}

export function CalculatorScreen(): ReactElement {
  const user = useUser();
  const rates = useRates();
  const estimates = useEstimates();
  // One failure is enough on a screen, and its Retry is the form's.
  const listed = user !== null && (rates.data !== undefined || estimates.data !== undefined);
  return (
    <ListScreen
      title="Contribution calculator"
      query={listed ? estimates : { ...rates, data: [] }}
      empty={listed ? { icon: "calculator-outline", message: "No saved estimates", compact: true } : null}
      renderItem={(estimate) => <EstimateRow estimate={estimate} />}
    >
      <QueryView query={rates}>{(published) => <EstimateForm rates={published} />}</QueryView>
      {listed && (
        <AppText variant="section" heading={2} style={styles.heading}>
          Saved estimates
        </AppText>
      )}
    </ListScreen>
  );
}

const styles = StyleSheet.create({ heading: { marginTop: GAP, marginLeft: 4 } });
