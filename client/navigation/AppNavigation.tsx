import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from "@react-navigation/native";
import { type ReactElement, useEffect, useEffectEvent, useState } from "react";
import { Platform } from "react-native";
import { enableScreens } from "react-native-screens";
import { useFreshAccount } from "@/queries/account";
import { OnboardingScreen } from "@/screens/onboarding/OnboardingScreen";
import { useSession } from "@/stores/session";
import { useSettings } from "@/stores/settings";
import { useColours, useScheme } from "@/theme";
import { BackgroundWork } from "./BackgroundWork";
import { linking } from "./linking";
import { StackNavigator } from "./StackNavigator";
import type { StackParams } from "./types";

// Without this, a browser's Tab key still reaches the tabs that are hidden.
if (Platform.OS === "web") enableScreens();

const ACCOUNT_SCREENS: (string | undefined)[] = ["SignIn", "SignUp", "SetUp", "ResetPassword"];

export function AppNavigation(): ReactElement {
  const navigation = useNavigationContainerRef<StackParams>();
  const colours = useColours();
  const base = useScheme() === "dark" ? DarkTheme : DefaultTheme;
  const onboarded = useSettings((settings) => settings.homeState !== null);
  const expired = useSession((state) => state.expired);
  const [choseSignIn, setChoseSignIn] = useState(false);
  const [ready, setReady] = useState(false);
  useFreshAccount();

  // Sign in opens over the current screen, which is how it comes back to it.
  const openSignIn = useEffectEvent(() => {
    if (!ACCOUNT_SCREENS.includes(navigation.getCurrentRoute()?.name)) navigation.navigate("SignIn");
  });
  useEffect(() => {
    if (ready && choseSignIn) openSignIn();
  }, [ready, choseSignIn]);
  useEffect(() => {
    if (ready && expired) openSignIn();
  }, [ready, expired]);

  // The navigator starts after onboarding, and only then reads the link that opened the app.
  if (!onboarded) return <OnboardingScreen onChooseSignIn={() => setChoseSignIn(true)} />;

  return (
    <NavigationContainer
      ref={navigation}
      linking={linking}
      theme={{
        ...base,
        colors: { ...base.colors, background: colours.page, card: colours.card, primary: colours.green },
      }}
      documentTitle={{
        formatter: (options) => [options?.title, "Youth Companion"].filter(Boolean).join(" · "),
      }}
      onReady={() => setReady(true)}
    >
      <StackNavigator />
      {ready && <BackgroundWork />}
    </NavigationContainer>
  );
}
