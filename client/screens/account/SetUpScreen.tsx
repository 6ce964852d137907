import type { ReactElement } from "react";
import { Screen } from "@/components/Screen";
import { StateMessage } from "@/components/StateMessage";
import type { ScreenProps } from "@/navigation/types";
import { setUpFirstAdmin } from "@/queries/account";
import { NewAccountForm } from "./NewAccountForm";

export function SetUpScreen({ route, navigation }: ScreenProps<"SetUp">): ReactElement {
  const code = route.params?.code;
  if (!code) {
    return (
      <Screen title="Set up">
        <StateMessage
          icon="key-outline"
          message="This set-up link is incomplete"
          hint="Open the whole link that the server printed."
        />
      </Screen>
    );
  }
  return (
    <NewAccountForm
      title="Set up"
      intro="Create the first admin. Admins publish everything that members see, and read their letters."
      submitLabel="Create admin"
      create={async (account) => {
        await setUpFirstAdmin({ ...account, code });
        navigation.goBack();
      }}
    />
  );
}
