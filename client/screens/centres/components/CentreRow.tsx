import { memo, type ReactElement, type Ref } from "react";
import { View } from "react-native";
import { describeWay } from "@shared/geo/distance";
import type { Point } from "@shared/geo/point";
import { type Centre, CENTRE_KIND_NAMES } from "@shared/schemas/centre";
import { formatClock } from "@shared/time/format";
import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { IconButton } from "@/components/IconButton";
import { Touchable } from "@/components/Touchable";
import { openDirections } from "@/platform/directions";
import { useSavedCentres } from "@/stores/savedCentres";
import { GAP, RADIUS, themedStyles, TOUCH } from "@/theme";

interface Props {
  ref?: Ref<View>;
  centre: Centre;
  rank: number;
  origin: Point | null;
  chosen: boolean;
  onOpen(id: string): void;
  /** Left out where there is no map. */
  onShowPin?(centre: Centre): void;
}

function Row({ ref, centre, rank, origin, chosen, onOpen, onShowPin }: Props): ReactElement {
  const styles = useStyles();
  const { id, name, suburb, state, kind, fridayTime } = centre;
  const saved = useSavedCentres(({ ids }) => ids.includes(id));
  const badge = (
    <View style={[styles.badge, chosen && styles.chosenBadge]}>
      <AppText variant="label" colour={chosen ? "onGreen" : "greenText"}>
        {rank}
      </AppText>
    </View>
  );

  return (
    <View
      ref={ref}
      testID="centre-row"
      aria-current={chosen}
      style={[styles.row, chosen && styles.chosenRow]}
    >
      {onShowPin ? (
        <Touchable
          aria-label={`Show pin ${rank} on the map`}
          onPress={() => onShowPin(centre)}
          style={styles.rank}
        >
          {badge}
        </Touchable>
      ) : (
        <View style={styles.rank}>{badge}</View>
      )}
      <Touchable onPress={() => onOpen(id)} style={styles.body}>
        <AppText variant="strong">{name}</AppText>
        <AppText variant="detail" colour="textMuted">
          {suburb} {state} · {CENTRE_KIND_NAMES[kind]}
        </AppText>
        <View style={styles.facts}>
          {origin && (
            <AppText variant="label" colour="greenText" style={styles.fact}>
              {describeWay(origin, centre)}
            </AppText>
          )}
          {fridayTime && (
            <AppText variant="detail" colour="goldText" style={styles.fact}>
              Friday {formatClock(fridayTime)}
            </AppText>
          )}
          {saved && (
            <View role="img" aria-label="Saved">
              <Icon name="bookmark" size={13} colour="goldText" />
            </View>
          )}
        </View>
      </Touchable>
      <IconButton
        icon="navigate"
        label={`Directions to ${name}`}
        onPress={() => void openDirections(centre)}
      />
    </View>
  );
}

export const CentreRow = memo(Row);

const useStyles = themedStyles((colours) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: 4,
    marginBottom: GAP - 2,
    paddingLeft: 4,
    paddingRight: 8,
    borderRadius: RADIUS.card,
    borderWidth: 2,
    borderColor: colours.card,
    backgroundColor: colours.card,
  },
  chosenRow: { borderColor: colours.green },
  rank: { minWidth: TOUCH, alignItems: "center", justifyContent: "center" },
  badge: {
    minWidth: 32,
    minHeight: 32,
    paddingHorizontal: 5,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 10,
    backgroundColor: colours.greenTint,
  },
  chosenBadge: { backgroundColor: colours.green },
  body: { flex: 1, justifyContent: "center", paddingVertical: 8 },
  facts: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: 8 },
  fact: { flexShrink: 1 },
}));
