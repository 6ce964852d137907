import { useFocusEffect } from "@react-navigation/native";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { create } from "zustand";
import { Button } from "@/components/Button";
import { columnStyle } from "@/components/column";
import { InlineMessage } from "@/components/InlineMessage";
import type { Tone } from "@/components/tones";
import { GAP, useColours } from "@/theme";

const useOutcome = create<{ text?: string; tone?: Tone; page?: string }>(() => ({}));

/** Says how a write went on the console's page of this name, until that page is left. */
export function report(page: string, text: string, tone: Tone = "green"): void {
  useOutcome.setState({ page, text, tone });
}

const clear = (): void => useOutcome.setState({}, true);
const clearOnLeaving = (): (() => void) => clear;

/** Goes after a screen, as a bar along its foot, so that it is seen however far the list has been scrolled. */
export function Outcome({ page }: { page: string }): ReactElement | null {
  const outcome = useOutcome();
  const backgroundColor = useColours().page;
  const paddingBottom = useSafeAreaInsets().bottom + GAP;
  useFocusEffect(clearOnLeaving);
  if (outcome.page !== page) return null;
  return (
    <View role="region" aria-label="Last change" style={{ backgroundColor }}>
      <View style={[columnStyle(), { paddingTop: GAP, paddingBottom }]}>
        <InlineMessage text={outcome.text} tone={outcome.tone}>
          <Button label="Dismiss" variant="plain" small onPress={clear} />
        </InlineMessage>
      </View>
    </View>
  );
}
