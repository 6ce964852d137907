import type { ReactElement } from "react";
import { Card } from "@/components/Card";
import { ListRow } from "@/components/ListRow";
import { ListScreen } from "@/components/ListScreen";
import type { ScreenProps } from "@/navigation/types";
import { useOfficers } from "@/queries/officers";

export function DirectoryScreen({ navigation }: ScreenProps<"Directory">): ReactElement {
  return (
    <ListScreen
      title="Leadership directory"
      query={useOfficers()}
      empty={{ icon: "people-outline", message: "No directory entries yet" }}
      renderItem={({ id, officeTitle, holderName }) => (
        <Card flush>
          <ListRow
            icon="person-outline"
            title={officeTitle}
            detail={holderName}
            onPress={() => navigation.navigate("Officer", { id })}
          />
        </Card>
      )}
    />
  );
}
