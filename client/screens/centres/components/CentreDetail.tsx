import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { clockState } from "@shared/geo/clockState";
import { describeWay } from "@shared/geo/distance";
import { fridayTimeText } from "@shared/geo/fridayTime";
import { dialable } from "@shared/phoneNumber";
import { type Centre, CENTRE_KIND_NAMES } from "@shared/schemas/centre";
import { MINUTE } from "@shared/time/wallClock";
import { AppText } from "@/components/AppText";
import { Badge } from "@/components/Badge";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { IconButton } from "@/components/IconButton";
import { InlineMessage } from "@/components/InlineMessage";
import { ListRow } from "@/components/ListRow";
import { LazyMap } from "@/components/map";
import { RowGroup } from "@/components/RowGroup";
import type { Tone } from "@/components/tones";
import { useClock } from "@/hooks/useClock";
import { dial } from "@/platform/dialler";
import { openDirections } from "@/platform/directions";
import { hasMap } from "@/platform/maps";
import { copyText, sharePage } from "@/platform/sharing";
import { useTimetable } from "@/queries/timetable";
import { toggleSavedCentre, useSavedCentres } from "@/stores/savedCentres";
import { GAP } from "@/theme";
import { useBasis } from "../basis";
import { NoFridayRow } from "./NoFridayRow";

function useFridayTime(centre: Centre): string | null {
  const state = clockState(centre);
  const { data } = useTimetable(state ?? centre.state);
  return useClock(
    MINUTE,
    (now) => centre.fridayTime && fridayTimeText(centre.fridayTime, state ? data : undefined, now),
  );
}

export function CentreDetail({ centre }: { centre: Centre }): ReactElement {
  const { id, name, kind, suburb, state, addressText, phone, lat, lng } = centre;
  const { origin: listed, fix, fromWhere } = useBasis();
  const origin = listed ?? fix;
  const friday = useFridayTime(centre);
  const saved = useSavedCentres(({ ids }) => ids.includes(id));
  const number = phone && dialable(phone);
  const [note, setNote] = useState<{ text: string; tone: Tone }>();
  const pins = [{ id, name, lat, lng }];

  function attempt(action: Promise<string | void>, failure: string): void {
    action.then(
      (done) => setNote(done ? { text: done, tone: "green" } : undefined),
      () => setNote({ text: failure, tone: "danger" }),
    );
  }

  async function share(): Promise<string | void> {
    const words = [name, addressText, ...(friday ? [`Friday prayer ${friday}`] : [])].join("\n");
    if ((await sharePage(words, `/centres/${id}`)) === "copied") return "Details and link copied";
  }

  const copy = (): Promise<string> => copyText(addressText).then(() => "Address copied");

  return (
    <View testID="centre-detail" style={styles.stack}>
      {hasMap() && (
        <View style={styles.map}>
          <LazyMap still label={`Map of ${suburb}`} pins={pins} framed={pins} chosenId={id} origin={origin} />
        </View>
      )}
      <Card highlighted style={styles.title}>
        <AppText variant="title" heading={2}>
          {name}
        </AppText>
        <View style={styles.line}>
          <Badge label={CENTRE_KIND_NAMES[kind]} />
          <AppText variant="detail" colour="textMuted" style={styles.shrinking}>
            {suburb} {state}
          </AppText>
        </View>
        {origin && (
          <AppText colour="textMuted">
            <AppText variant="strong" colour="greenText">
              {describeWay(origin, centre)}
            </AppText>{" "}
            {fromWhere}
          </AppText>
        )}
      </Card>
      <RowGroup>
        <ListRow
          icon="location-outline"
          title={addressText}
          detail="Address"
          action={
            <IconButton
              icon="copy-outline"
              label="Copy address"
              onPress={() => attempt(copy(), "The address could not be copied.")}
            />
          }
        />
        {friday ? (
          <ListRow icon="time-outline" tone="gold" title={friday} detail="Friday prayer" />
        ) : (
          <NoFridayRow from={origin ?? centre} />
        )}
        {phone ? <ListRow icon="call-outline" title={phone} detail="Contact number" /> : null}
      </RowGroup>
      <Button
        label="Directions"
        icon="navigate"
        onPress={() => attempt(openDirections(centre), "No maps app could be opened.")}
      />
      <View style={styles.actions}>
        {number ? (
          <Button
            {...ACTION}
            label="Call"
            icon="call-outline"
            onPress={() => attempt(dial(number), "This device cannot make calls.")}
          />
        ) : null}
        <Button
          {...ACTION}
          label="Share"
          icon="share-social-outline"
          onPress={() => attempt(share(), "This centre could not be shared.")}
        />
        <Button
          {...ACTION}
          label={saved ? "Saved" : "Save"}
          icon={saved ? "bookmark" : "bookmark-outline"}
          onPress={() => toggleSavedCentre(id)}
        />
      </View>
      <InlineMessage text={note?.text} tone={note?.tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: GAP },
  map: { height: 190 },
  title: { gap: 4, paddingVertical: 12 },
  line: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: 8 },
  shrinking: { flexShrink: 1 },
  actions: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  action: { flexGrow: 1 },
});

const ACTION = { small: true, variant: "secondary", style: styles.action } as const;
