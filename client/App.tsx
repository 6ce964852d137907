import { QueryClientProvider } from "@tanstack/react-query";
import { StatusBar } from "expo-status-bar";
import { type ReactElement, useEffect, useLayoutEffect, useState } from "react";
import { useColorScheme } from "react-native";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { CrashBoundary, CrashMessage } from "@/components/CrashBoundary";
import { AppNavigation } from "@/navigation/AppNavigation";
import { reportCrash } from "@/platform/crashReports";
import { DeviceProviders, hideSplash, matchSystemChrome } from "@/platform/shell";
import { queryClient } from "@/queries/client";
import { loadDeviceData, watchData } from "@/queries/lifecycle";
import { useSettings } from "@/stores/settings";
import { SchemeContext } from "@/theme";
import { PALETTES } from "@/theme/colours";

/** A failed read is not taken for an empty device, whose defaults would be saved over the member's drafts. */
function useLaunch(): { phase: "loading" | "ready" | "failed"; retry(): void } {
  const [phase, setPhase] = useState<"loading" | "ready" | "failed">("loading");
  // With the first screen's own frame: the web's splash has a countdown too, and one must take over from the other.
  useLayoutEffect(() => {
    if (phase !== "loading") hideSplash();
  }, [phase]);
  useEffect(() => {
    if (phase === "ready") return watchData();
    if (phase === "failed") return;
    loadDeviceData().then(
      () => setPhase("ready"),
      (error: unknown) => {
        reportCrash(error);
        setPhase("failed");
      },
    );
  }, [phase]);
  return { phase, retry: () => setPhase("loading") };
}

export function App(): ReactElement {
  const { phase, retry } = useLaunch();
  const deviceScheme = useColorScheme() === "dark" ? "dark" : "light";
  const forced = useSettings(({ appearance }) => (appearance === "auto" ? null : appearance));
  const scheme = forced ?? deviceScheme;
  useEffect(() => matchSystemChrome(forced, PALETTES[scheme].page), [forced, scheme]);

  return (
    <SchemeContext value={scheme}>
      <CrashBoundary>
        <QueryClientProvider client={queryClient}>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <DeviceProviders>
              <StatusBar style="light" />
              {phase === "ready" && <AppNavigation />}
              {phase === "failed" && <CrashMessage resetErrorBoundary={retry} />}
            </DeviceProviders>
          </SafeAreaProvider>
        </QueryClientProvider>
      </CrashBoundary>
    </SchemeContext>
  );
}
