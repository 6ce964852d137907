import type { ReactElement } from "react";
import { Screen } from "@/components/Screen";
import { StateMessage } from "@/components/StateMessage";
import type { ScreenProps } from "@/navigation/types";

export function NotFoundScreen({ navigation }: ScreenProps<"NotFound">): ReactElement {
  return (
    <Screen title="Not found">
      <StateMessage
        icon="compass-outline"
        message="There is no page at this link"
        action={{ label: "Go to Home", onPress: () => navigation.popTo("Tabs", { screen: "Home" }) }}
      />
    </Screen>
  );
}
