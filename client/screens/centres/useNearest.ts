import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { byDistance } from "@shared/geo/distance";
import type { Point } from "@shared/geo/point";
import { loadCentres } from "@/queries/centres";
import { askForPosition, recentFix } from "@/stores/position";
import { chooseLocation, useChoice } from "./basis";

/** An old position is not used unasked: a traveller's is in the city that they left. */
async function findMember(): Promise<Point | null> {
  if (!recentFix()) await askForPosition();
  const fix = recentFix();
  if (fix) chooseLocation();
  return fix;
}

interface Nearest {
  /** From this point, or the chosen place, or the device. Across all states, whatever is searched or filtered. */
  open(from?: Point): void;
  busy: boolean;
}

export function useNearest(askForSuburb: () => void): Nearest {
  const navigation = useNavigation();
  const [busy, setBusy] = useState(false);

  async function open(from?: Point): Promise<void> {
    // The list itself says when there are none, or why they could not be loaded.
    const centres = await loadCentres().catch(() => []);
    if (centres.length === 0) return;
    const origin = from ?? useChoice.getState().place ?? (await findMember());
    if (!navigation.isFocused()) return;
    const [nearest] = origin ? byDistance(centres, origin) : [];
    if (nearest) navigation.navigate("Centre", { id: nearest.id });
    else askForSuburb();
  }

  return {
    busy,
    open(from) {
      setBusy(true);
      void open(from).finally(() => setBusy(false));
    },
  };
}
