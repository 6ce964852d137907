import { type ReactElement, useState } from "react";
import { PRAYER_NAMES, PRAYERS } from "@shared/prayers";
import { STATE_FACTS } from "@shared/states";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { ChipGroup, type Option } from "@/components/Chip";
import { ListRow } from "@/components/ListRow";
import { OptionSheet } from "@/components/OptionSheet";
import { PermissionNote } from "@/components/PermissionNote";
import { ReminderNote } from "@/components/ReminderNote";
import { RowGroup } from "@/components/RowGroup";
import { Screen } from "@/components/Screen";
import { STATE_OPTIONS } from "@/components/stateOptions";
import { SwitchRow } from "@/components/SwitchRow";
import type { ScreenProps } from "@/navigation/types";
import { signOut } from "@/queries/profile";
import { setPushEnabled, setReminder, useNotificationSettings } from "@/stores/notifications";
import { useUser } from "@/stores/session";
import { type Appearance, setAppearance, setHomeState, useHomeState, useSettings } from "@/stores/settings";
import { NameSheet } from "./NameSheet";

const APPEARANCES: Option<Appearance>[] = [
  { value: "auto", label: "Auto" },
  { value: "light", label: "Light" },
  { value: "dark", label: "Dark" },
];

export function ProfileScreen({ navigation: { navigate } }: ScreenProps<"Profile">): ReactElement {
  const user = useUser();
  const homeState = useHomeState();
  const appearance = useSettings((settings) => settings.appearance);
  const { prayerReminders, pushEnabled } = useNotificationSettings();
  const [sheet, setSheet] = useState<"name" | "state" | null>(null);
  const close = (): void => setSheet(null);
  const wantsNotifications = (user !== null && pushEnabled) || Object.values(prayerReminders).includes(true);

  return (
    <Screen title="Profile">
      <RowGroup>
        {user ? (
          <ListRow
            icon="person-outline"
            title="Name"
            detail={user.displayName}
            onPress={() => setSheet("name")}
          />
        ) : (
          <ListRow
            icon="log-in-outline"
            title="Sign in"
            detail="To register for events and send letters"
            onPress={() => navigate("SignIn")}
          />
        )}
        <ListRow
          icon="location-outline"
          title="Home state"
          detail={`${homeState} · ${STATE_FACTS[homeState].name}`}
          onPress={() => setSheet("state")}
        />
      </RowGroup>

      <RowGroup label="Appearance">
        <Card>
          <ChipGroup label="Appearance" options={APPEARANCES} value={appearance} onChange={setAppearance} />
        </Card>
      </RowGroup>

      <RowGroup label="Notifications">
        <SwitchRow
          title="Event notices"
          detail="A place from the waitlist, or a cancelled event. They arrive when you open the app."
          value={pushEnabled}
          onChange={setPushEnabled}
        />
        {PRAYERS.map((prayer) => (
          <SwitchRow
            key={prayer}
            title={`${PRAYER_NAMES[prayer].name} reminder`}
            value={prayerReminders[prayer] ?? false}
            onChange={(on) => setReminder(prayer, on)}
          />
        ))}
      </RowGroup>
      {wantsNotifications && <PermissionNote />}
      <ReminderNote />

      {user && (
        <RowGroup label="Account">
          <ListRow icon="mail-outline" title="E-mail" detail={user.email} />
          <ListRow icon="key-outline" title="Change password" onPress={() => navigate("ChangePassword")} />
          <ListRow
            icon="trash-outline"
            tone="danger"
            title="Delete account"
            onPress={() => navigate("DeleteAccount")}
          />
        </RowGroup>
      )}
      <RowGroup>
        <ListRow
          icon="information-circle-outline"
          title="About"
          detail="Privacy and credits"
          onPress={() => navigate("About")}
        />
      </RowGroup>
      {user && (
        <Button
          label="Sign out"
          icon="log-out-outline"
          variant="secondary"
          onPress={() => void signOut().catch(console.error)}
        />
      )}

      {sheet === "name" && user && <NameSheet displayName={user.displayName} onClose={close} />}
      {sheet === "state" && (
        <OptionSheet
          title="Home state"
          options={STATE_OPTIONS}
          value={homeState}
          onChange={setHomeState}
          onClose={close}
        />
      )}
    </Screen>
  );
}
