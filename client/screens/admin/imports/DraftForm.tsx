import { type ReactElement, useState } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { z } from "zod/v3";
import { PRAYER_NAMES, PRAYERS } from "@shared/prayers";
import { adjustment, type Draft, type Method, METHOD_NAMES, METHODS } from "@shared/schemas/calculation";
import { type State, STATES } from "@shared/states";
import { plainText } from "@shared/typed/plainText";
import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { FormField } from "@/components/FormField";
import { useApiForm } from "@/hooks/useApiForm";
import { Choice, Wrapping } from "./parts";
import { StatesAndYear, useStatesAndYear } from "./StatesAndYear";

const METHOD_OPTIONS = METHODS.map((value) => ({ value, label: METHOD_NAMES[value] }));
const ASR_OPTIONS = [
  { value: "standard", label: "Standard", detail: "When a shadow has grown by its object's length" },
  { value: "hanafi", label: "Hanafi", detail: "By twice its length" },
] as const;

const typedMinutes = z.record(
  z
    .string()
    .transform((text) => Number(plainText(text)))
    .pipe(adjustment),
);
const NO_MINUTES = Object.fromEntries(PRAYERS.map((prayer) => [prayer, "0"]));

export function DraftForm({ busy, onDraft }: { busy: boolean; onDraft(draft: Draft): void }): ReactElement {
  const range = useStatesAndYear();
  const [method, setMethod] = useState<Method>("MuslimWorldLeague");
  const [asr, setAsr] = useState<Draft["asr"]>("standard");
  const states: State[] = range.state ? [range.state] : [...STATES];
  const form = useApiForm(typedMinutes, NO_MINUTES, async (adjustments) =>
    onDraft({ states, year: range.year, method, asr, adjustments }),
  );

  return (
    <>
      <AppText variant="detail" colour="textMuted">
        A year of times for each state’s capital. Members see none of it until you publish.
      </AppText>
      <StatesAndYear purpose="Draft" {...range} />
      <Wrapping>
        <Choice label="Method" options={METHOD_OPTIONS} value={method} onChange={setMethod} />
        <Choice label="Asr" options={ASR_OPTIONS} value={asr} onChange={setAsr} />
      </Wrapping>
      <AppText variant="detail" colour="textMuted">
        Minutes to add to each time. Use a minus sign to make one earlier.
      </AppText>
      <Wrapping>
        {PRAYERS.map((prayer) => (
          <View key={prayer} style={styles.minutes}>
            {/* iOS's number pads have no minus sign. */}
            <FormField
              control={form.control}
              name={prayer}
              label={`${PRAYER_NAMES[prayer].name} minutes`}
              keyboardType={Platform.select({ ios: "numbers-and-punctuation", android: "numeric" })}
              selectTextOnFocus
            />
          </View>
        ))}
      </Wrapping>
      <Button label="Preview the draft" busy={busy} onPress={form.submit} />
    </>
  );
}

const styles = StyleSheet.create({ minutes: { flexGrow: 1, flexBasis: "40%" } });
