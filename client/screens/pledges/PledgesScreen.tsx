import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import type { Pledge } from "@shared/schemas/organisation";
import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { ChipGroup, type Option } from "@/components/Chip";
import { Icon } from "@/components/Icon";
import { IconButton } from "@/components/IconButton";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { StateMessage } from "@/components/StateMessage";
import { deviceStore } from "@/lib/deviceStore";
import { usePledges } from "@/queries/organisation";
import { arabicFont, font, GAP } from "@/theme";

const TABS: Option<Pledge["id"]>[] = [
  { value: "youth", label: "Youth" },
  { value: "children", label: "Children" },
];

const SIZE = { smallest: 14, largest: 32, step: 2 };
/** Amiri's letters are small for their size. */
const ORIGINAL_SCALE = 1.4;

const usePledgeText = deviceStore("pledgeText", { size: 18 });

export function PledgesScreen(): ReactElement {
  const query = usePledges();
  const [tab, setTab] = useState<Pledge["id"]>("youth");
  const { size } = usePledgeText();
  const pledge = query.data?.find(({ id }) => id === tab);
  const resize = (steps: number): void => usePledgeText.setState({ size: size + steps * SIZE.step });
  return (
    <Screen title="Pledges" updatedAt={query.dataUpdatedAt}>
      <View style={styles.tools}>
        <ChipGroup tabs label="Pledge" options={TABS} value={tab} onChange={setTab} />
        <View style={styles.sizes}>
          <IconButton
            icon="remove"
            label="Decrease font size"
            variant="card"
            disabled={size <= SIZE.smallest}
            onPress={() => resize(-1)}
          />
          <Icon name="text" size={20} colour="textMuted" />
          <IconButton
            icon="add"
            label="Increase font size"
            variant="card"
            disabled={size >= SIZE.largest}
            onPress={() => resize(1)}
          />
        </View>
      </View>
      <QueryView query={query}>
        {() =>
          pledge ? (
            <>
              <Card highlighted>
                <AppText variant="label" colour="goldText" heading={2}>
                  Original
                </AppText>
                <AppText selectable centred style={arabicFont(size * ORIGINAL_SCALE)}>
                  {pledge.originalText}
                </AppText>
              </Card>
              <Card>
                <AppText variant="label" colour="greenText" heading={2}>
                  English
                </AppText>
                <AppText selectable style={font(size, "400", 1.7)}>
                  {pledge.englishText}
                </AppText>
              </Card>
            </>
          ) : (
            <StateMessage
              icon="ribbon-outline"
              message="Pledge not yet published"
              hint="It will appear here, in the original and in English."
            />
          )
        }
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  tools: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: GAP,
  },
  sizes: { flexDirection: "row", alignItems: "center", gap: 6 },
});
