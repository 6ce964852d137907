import type { ReactElement } from "react";
import { View } from "react-native";
import { clockState } from "@shared/geo/clockState";
import { fridayTimeText } from "@shared/geo/fridayTime";
import { MINUTE } from "@shared/time/wallClock";
import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { Touchable } from "@/components/Touchable";
import { useClock } from "@/hooks/useClock";
import { useCentres } from "@/queries/centres";
import { useTimetable } from "@/queries/timetable";
import { useSavedCentres } from "@/stores/savedCentres";
import { useHomeState, useStateInUse } from "@/stores/settings";
import { RADIUS, themedStyles } from "@/theme";
import { useHomeNavigation } from "../navigation";

/** Leads to the centres' Friday times, and gives that of the member's saved centre. */
export function FridayRow(): ReactElement {
  const styles = useStyles();
  const navigation = useHomeNavigation();
  const state = useStateInUse();
  const atHome = useHomeState() === state;
  const ids = useSavedCentres((saved) => saved.ids);
  const centres = useCentres({ enabled: ids.length > 0 }).data ?? [];
  const saved = ids.flatMap((id) => centres.filter((centre) => centre.id === id && centre.fridayTime));
  // At home the saved centre may be just over a border; on a journey it is of no use.
  const centre = saved.find((each) => each.state === state) ?? (atHome ? saved[0] : undefined);
  const clocks = centre && clockState(centre);
  const timetable = useTimetable(clocks ?? state).data;
  const time = useClock(MINUTE, (now) =>
    centre?.fridayTime ? fridayTimeText(centre.fridayTime, clocks ? timetable : undefined, now) : null,
  );
  return (
    <Touchable onPress={() => navigation.navigate("Centres", { show: "friday" })} style={styles.row}>
      <Icon name="people-outline" colour="goldText" />
      <View style={styles.words}>
        <AppText variant="label" colour="goldText">
          {time ? `Friday prayer at ${time}` : "Jumu'ah today"}
        </AppText>
        <AppText variant="caption" colour="goldText" numberOfLines={2}>
          {centre ? `${centre.name}, ${centre.state}` : "See the centres' Friday times"}
        </AppText>
      </View>
      <Icon name="chevron-forward" size={16} colour="goldText" />
    </Touchable>
  );
}

const useStyles = themedStyles((colours) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    marginTop: 8,
    marginHorizontal: -8,
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: RADIUS.chip,
    backgroundColor: colours.goldTint,
  },
  words: { flex: 1 },
}));
