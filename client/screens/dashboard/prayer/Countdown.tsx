import { Fragment, type ReactElement } from "react";
import { View } from "react-native";
import { countdownParts } from "@shared/time/format";
import { COUNTDOWN_UNITS, spokenCountdown } from "@shared/time/prayerWords";
import { SECOND } from "@shared/time/wallClock";
import { AppText } from "@/components/AppText";
import { useNow } from "@/hooks/useClock";
import { font, themedStyles } from "@/theme";

function Digits({ until }: { until: number }): ReactElement {
  const styles = useStyles();
  const parts = countdownParts(until, useNow(SECOND));
  return (
    <View testID="countdown" accessible role="timer" aria-label={spokenCountdown(parts)} style={styles.row}>
      {parts.map((digits, index) => (
        <Fragment key={COUNTDOWN_UNITS[index]}>
          {index > 0 && (
            <AppText variant="strong" colour="textMuted" centred style={styles.colon}>
              :
            </AppText>
          )}
          <View style={styles.box}>
            <AppText centred style={styles.digits}>
              {digits}
            </AppText>
          </View>
        </Fragment>
      ))}
    </View>
  );
}

/** It fills its parent's width, so the boxes stay still as the digits change. */
export function Countdown({ until }: { until: number }): ReactElement {
  const styles = useStyles();
  return (
    <View>
      <Digits until={until} />
      <View aria-hidden style={[styles.row, styles.units]}>
        {COUNTDOWN_UNITS.map((unit) => (
          <AppText key={unit} variant="caption" colour="textMuted" centred style={styles.unit}>
            {unit}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const COLON = 14;

const useStyles = themedStyles((colours) => ({
  row: { flexDirection: "row", alignItems: "center" },
  box: { flex: 1, paddingVertical: 3, borderRadius: 10, backgroundColor: colours.greenTint },
  digits: { ...font(24, "700"), fontVariant: ["tabular-nums"] },
  colon: { width: COLON },
  units: { gap: COLON },
  unit: { flex: 1 },
}));
