import { StackActions, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { byDistance } from "@shared/geo/distance";
import type { Point } from "@shared/geo/point";
import { ListRow } from "@/components/ListRow";
import { useCentres } from "@/queries/centres";

/** Nearest ignores the Friday filter, so a centre with no Friday prayer leads on to one that has. */
export function NoFridayRow({ from }: { from: Point }): ReactElement {
  const navigation = useNavigation();
  const withFriday = useCentres().data?.filter(({ fridayTime }) => fridayTime) ?? [];
  const [closest] = byDistance(withFriday, from);
  return (
    <ListRow
      icon="time-outline"
      tone="gold"
      title="No Friday time listed"
      detail={closest && "See the closest centre that has one"}
      onPress={closest && (() => navigation.dispatch(StackActions.push("Centre", { id: closest.id })))}
    />
  );
}
