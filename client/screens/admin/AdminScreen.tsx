import type { ReactElement } from "react";
import { ListRow } from "@/components/ListRow";
import { RowGroup } from "@/components/RowGroup";
import { Screen } from "@/components/Screen";
import type { ResourceName } from "@/navigation/adminTypes";
import type { ScreenProps } from "@/navigation/types";
import { ORGANISATION_ID } from "@/queries/adminContent";
import { AdminOnly } from "./AdminOnly";
import { Columns } from "./components/Columns";
import { Outcome } from "./components/Outcome";
import { RESOURCES } from "./resources";

export function AdminScreen({ navigation }: ScreenProps<"Admin">): ReactElement {
  function row(collection: ResourceName): ReactElement {
    const { icon, title, summary } = RESOURCES[collection];
    const open = (): void =>
      collection === "organisation"
        ? navigation.navigate("AdminEdit", { collection, id: ORGANISATION_ID })
        : navigation.navigate("AdminList", { collection });
    return <ListRow icon={icon} title={title} detail={summary} onPress={open} />;
  }

  return (
    <AdminOnly>
      <Screen title="Admin console" width="wide">
        <Columns>
          <>
            <RowGroup label="Publish">
              {row("events")}
              {row("news")}
              {row("magazines")}
              {row("podcasts")}
            </RowGroup>
            <RowGroup label="Prayer times and centres">
              <ListRow
                icon="cloud-upload-outline"
                tone="gold"
                title="Import a timetable"
                detail="A month or a year, from a spreadsheet"
                onPress={() => navigation.navigate("ImportTimetable")}
              />
              {row("prayer-days")}
              <ListRow
                icon="cloud-upload-outline"
                tone="gold"
                title="Import centres"
                detail="Many at once, from a spreadsheet"
                onPress={() => navigation.navigate("ImportCentres")}
              />
              {row("centres")}
            </RowGroup>
          </>
          <>
            <RowGroup label="Members">
              <ListRow
                icon="mail-outline"
                title="Letters inbox"
                detail="Read letters and set their status"
                onPress={() => navigation.navigate("AdminLetters")}
              />
              <ListRow
                icon="key-outline"
                title="People"
                detail="Admin roles and password reset codes"
                onPress={() => navigation.navigate("AdminPeople")}
              />
            </RowGroup>
            <RowGroup label="The organisation">
              {row("officers")}
              {row("pledges")}
              {row("rates")}
              {row("organisation")}
            </RowGroup>
          </>
        </Columns>
      </Screen>
      <Outcome page="organisation" />
    </AdminOnly>
  );
}
