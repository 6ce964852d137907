import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { IconTile } from "@/components/IconTile";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import type { ScreenProps } from "@/navigation/types";
import { useOfficer } from "@/queries/officers";
import { useUser } from "@/stores/session";

export function OfficerScreen({ route, navigation }: ScreenProps<"Officer">): ReactElement {
  const user = useUser();
  const query = useOfficer(route.params.id);
  return (
    <Screen title="Office" updatedAt={query.dataUpdatedAt}>
      <QueryView query={query}>
        {({ id, officeTitle, holderName }) => (
          <>
            <Card style={styles.card}>
              <IconTile name="person-outline" size={80} round />
              <AppText variant="title" heading={2} centred style={styles.text}>
                {officeTitle}
              </AppText>
              <AppText colour="textMuted" centred style={styles.text}>
                {holderName}
              </AppText>
            </Card>
            <Button
              label="Send message"
              icon="mail-outline"
              onPress={() =>
                user ? navigation.navigate("Compose", { officerId: id }) : navigation.navigate("SignIn")
              }
            />
            <AppText variant="detail" colour="textMuted" centred>
              It is sent as a letter, through the organisation’s admins.
            </AppText>
          </>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: "center", paddingVertical: 28 },
  text: { alignSelf: "stretch" },
});
