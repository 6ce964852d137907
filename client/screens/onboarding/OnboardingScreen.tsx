import { type ReactElement, useState } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { type State, STATE_FACTS, STATES } from "@shared/states";
import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { columnStyle } from "@/components/column";
import { Emblem } from "@/components/Emblem";
import { InlineMessage } from "@/components/InlineMessage";
import { Touchable } from "@/components/Touchable";
import { setHomeState } from "@/stores/settings";
import { GAP, GUTTER, RADIUS, themedStyles } from "@/theme";

interface Props {
  onChooseSignIn(): void;
}

export function OnboardingScreen({ onChooseSignIn }: Props): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [chosen, setChosen] = useState<State | null>(null);
  const [tried, setTried] = useState(false);

  function finish(next?: () => void): void {
    setTried(true);
    if (!chosen) return;
    next?.();
    setHomeState(chosen);
  }

  return (
    <View role="main" style={styles.page}>
      <View style={[styles.statusBar, { height: insets.top }]} />
      <ScrollView contentContainerStyle={{ paddingBottom: insets.bottom }}>
        <View style={styles.hero}>
          <Emblem size={64} />
          <AppText variant="title" colour="onHeader" heading={1} centred>
            Youth Companion
          </AppText>
          <AppText variant="detail" colour="onHeaderMuted" centred>
            Prayer times, gatherings and your nearest mosque
          </AppText>
        </View>
        <View style={columnStyle()}>
          <View>
            <AppText variant="section" heading={2}>
              Choose your home state
            </AppText>
            <AppText variant="detail" colour="textMuted">
              It sets your prayer times. You can change it in Profile.
            </AppText>
          </View>
          <View role="radiogroup" aria-label="Home state" style={styles.states}>
            {STATES.map((state) => (
              <Touchable
                key={state}
                role="radio"
                aria-checked={state === chosen}
                onPress={() => setChosen(state)}
                style={[styles.state, state === chosen && styles.chosen]}
              >
                <AppText variant="strong" colour={state === chosen ? "onGreen" : "text"}>
                  {state}
                </AppText>
                <AppText variant="caption" colour={state === chosen ? "onGreen" : "textMuted"}>
                  {STATE_FACTS[state].name}
                </AppText>
              </Touchable>
            ))}
          </View>
          <InlineMessage text={tried && !chosen ? "Choose your home state first." : null} />
          <Button label="Sign in" onPress={() => finish(onChooseSignIn)} />
          <Button label="Continue as guest" variant="secondary" onPress={() => finish()} />
        </View>
      </ScrollView>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  page: { flex: 1, backgroundColor: colours.page },
  statusBar: { backgroundColor: colours.header },
  hero: {
    alignItems: "center",
    gap: 4,
    paddingHorizontal: GUTTER,
    paddingVertical: 28,
    backgroundColor: colours.header,
    borderBottomLeftRadius: RADIUS.header,
    borderBottomRightRadius: RADIUS.header,
  },
  states: { flexDirection: "row", flexWrap: "wrap", gap: GAP, marginBottom: 6 },
  state: {
    flexGrow: 1,
    flexBasis: "45%",
    justifyContent: "center",
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: RADIUS.tile,
    backgroundColor: colours.card,
  },
  chosen: { backgroundColor: colours.green },
}));
