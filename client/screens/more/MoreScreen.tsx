import type { ReactElement } from "react";
import { ListRow } from "@/components/ListRow";
import { RowGroup } from "@/components/RowGroup";
import { Screen } from "@/components/Screen";
import type { ScreenProps } from "@/navigation/types";
import { useOrganisation } from "@/queries/organisation";
import { useUser } from "@/stores/session";

export function MoreScreen({ navigation: { navigate } }: ScreenProps<"More">): ReactElement {
  const user = useUser();
  const organisation = useOrganisation().data?.name;
  return (
    <Screen title="More">
      <RowGroup>
        <ListRow
          icon="person-outline"
          title="Profile"
          detail={user?.displayName ?? "Home state, reminders and appearance"}
          onPress={() => navigate("Profile")}
        />
        {!user && (
          <ListRow
            icon="log-in-outline"
            title="Sign in"
            detail="To register for events and send letters"
            onPress={() => navigate("SignIn")}
          />
        )}
        {user?.role === "admin" && (
          <ListRow
            icon="construct-outline"
            tone="gold"
            title="Admin console"
            detail="Publish content and read letters"
            onPress={() => navigate("Admin")}
          />
        )}
      </RowGroup>
      <RowGroup label="Read, listen and watch">
        <ListRow icon="newspaper-outline" title="News" onPress={() => navigate("News")} />
        <ListRow icon="book-outline" title="Magazines" onPress={() => navigate("Magazines")} />
        <ListRow icon="headset-outline" title="Podcasts" onPress={() => navigate("Podcasts")} />
        <ListRow icon="tv-outline" title="Live TV" onPress={() => navigate("Live")} />
        <ListRow icon="ribbon-outline" title="Pledges" onPress={() => navigate("Pledges")} />
      </RowGroup>
      <RowGroup label={organisation ?? "The organisation"}>
        <ListRow
          icon="calculator-outline"
          title="Contribution calculator"
          onPress={() => navigate("Calculator")}
        />
        <ListRow icon="people-outline" title="Leadership directory" onPress={() => navigate("Directory")} />
        <ListRow icon="mail-outline" title="Letters" onPress={() => navigate("Letters")} />
        <ListRow icon="information-circle-outline" title="About" onPress={() => navigate("About")} />
      </RowGroup>
    </Screen>
  );
}
