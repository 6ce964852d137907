import type { ReactElement, ReactNode } from "react";
import { ErrorBoundary, type FallbackProps } from "react-error-boundary";
import { View } from "react-native";
import { reportCrash } from "@/platform/crashReports";
import { themedStyles } from "@/theme";
import { StateMessage } from "./StateMessage";

export function CrashMessage({
  resetErrorBoundary,
}: Pick<FallbackProps, "resetErrorBoundary">): ReactElement {
  return (
    <View role="main" style={useStyles().page}>
      <StateMessage
        icon="alert-circle-outline"
        tone="danger"
        message="Something went wrong"
        hint="Nothing that you saved has been lost."
        action={{ label: "Retry", onPress: () => resetErrorBoundary() }}
      />
    </View>
  );
}

export function CrashBoundary({ children }: { children: ReactNode }): ReactElement {
  return (
    <ErrorBoundary FallbackComponent={CrashMessage} onError={(error) => reportCrash(error)}>
      {children}
    </ErrorBoundary>
  );
}

const useStyles = themedStyles((colours) => ({
  page: { flex: 1, justifyContent: "center", backgroundColor: colours.page },
}));
