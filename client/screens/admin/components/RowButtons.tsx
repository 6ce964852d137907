import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import type { CommunityEvent } from "@shared/schemas/event";
import type { Officer } from "@shared/schemas/organisation";
import { Button } from "@/components/Button";
import { IconButton } from "@/components/IconButton";
import { useIsWide } from "@/hooks/useIsWide";
import { moveOfficer } from "@/queries/adminContent";
import { report } from "./Outcome";

export function RegistrationsButton({ event }: { event: CommunityEvent }): ReactElement {
  const navigation = useNavigation();
  const spoken = `Registrations for ${event.title}`;
  const open = (): void => navigation.navigate("AdminRegistrations", { id: event.id });
  return useIsWide() ? (
    <Button
      label="Registrations"
      spokenLabel={spoken}
      icon="people-outline"
      variant="secondary"
      small
      onPress={open}
    />
  ) : (
    <IconButton icon="people-outline" label={spoken} onPress={open} />
  );
}

interface MoveProps {
  officer: Officer;
  first: boolean;
  last: boolean;
}

export function MoveButtons({ officer, first, last }: MoveProps): ReactElement {
  const move = (direction: "up" | "down"): void =>
    void moveOfficer(officer.id, direction).catch((error: Error) =>
      report("officers", error.message, "danger"),
    );
  return (
    <>
      <IconButton
        icon="arrow-up"
        label={`Move ${officer.officeTitle} up`}
        disabled={first}
        onPress={() => move("up")}
      />
      <IconButton
        icon="arrow-down"
        label={`Move ${officer.officeTitle} down`}
        disabled={last}
        onPress={() => move("down")}
      />
    </>
  );
}
