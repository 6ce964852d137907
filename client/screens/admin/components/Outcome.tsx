import { useFocusEffect } from "@react-navigation/native";
import type { ReactElement } from "react";
import { create } from "zustand";
import { InlineMessage } from "@/components/InlineMessage";
import type { Tone } from "@/components/tones";

const useOutcome = create<{ text?: string; tone?: Tone; page?: string }>(() => ({}));

/** Says how a write went on the console's page of this name, until that page is left. */
export function report(page: string, text: string, tone: Tone = "green"): void {
  useOutcome.setState({ page, text, tone });
}

function clearOnLeaving(): () => void {
  return () => useOutcome.setState({}, true);
}

export function Outcome({ page }: { page: string }): ReactElement {
  const outcome = useOutcome();
  useFocusEffect(clearOnLeaving);
  return <InlineMessage text={outcome.page === page ? outcome.text : null} tone={outcome.tone} />;
}
